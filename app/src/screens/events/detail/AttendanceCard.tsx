import { useNavigation } from '@react-navigation/native';
import type { DiveEvent } from '@reefcall/core/events/event';
import { isEventActive } from '@reefcall/core/events/eventState';
import type { Rsvp } from '@reefcall/core/events/rsvp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAttendance } from '../../../components/events/eventText';
import { AppText } from '../../../components/ui/AppText';
import { AvatarStack, STACKED_AVATAR_SIZE } from '../../../components/ui/AvatarStack';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { TextLink } from '../../../components/ui/TextLink';
import { UserAvatar } from '../../../components/UserAvatar';
import { SPACING } from '../../../theme/spacing';

interface AttendanceCardProps {
  event: DiveEvent;
  firstAttendees: Rsvp[];
  now: number;
}

export function AttendanceCard({ event, firstAttendees, now }: AttendanceCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {firstAttendees.length > 0 ? (
          <AvatarStack>
            {firstAttendees.map(({ userId }) => (
              <UserAvatar key={userId} userId={userId} size={STACKED_AVATAR_SIZE} />
            ))}
          </AvatarStack>
        ) : (
          <Icon name="account-multiple-outline" color="onSurfaceVariant" />
        )}
        <AppText variant="rowTitle" style={styles.count}>
          {formatAttendance(event, now)}
        </AppText>
        {event.attendeeCount > 0 && (
          <TextLink
            label="See all"
            accessibilityLabel="See all attendees"
            onPress={() => navigation.navigate('EventAttendees', { eventId: event.id })}
          />
        )}
      </View>
      {event.capacity !== null && isEventActive(event, now) && (
        <ProgressBar
          accent="event"
          accessibilityLabel="Places taken"
          progress={event.attendeeCount / event.capacity}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  count: { flex: 1 },
});
