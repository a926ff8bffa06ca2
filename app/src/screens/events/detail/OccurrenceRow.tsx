import type { DiveEvent } from '@reefcall/core/events/event';
import { isEventActive, isBoosted, isFull } from '@reefcall/core/events/eventState';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoostedBadge } from '../../../components/events/EventBadges';
import { EventStatusBadge } from '../../../components/events/EventStatusBadge';
import { formatAttendance } from '../../../components/events/eventText';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Touchable } from '../../../components/ui/Touchable';
import { joinDetails } from '../../../format/text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRsvp } from '../../../hooks/useRsvp';
import { SPACING } from '../../../theme/spacing';

interface OccurrenceRowProps {
  event: DiveEvent;
  now: number;
  /** True for the date that the screen shows. */
  isSelected: boolean;
  onSelect: () => void;
}

export function OccurrenceRow({ event, now, isSelected, onSelect }: OccurrenceRowProps): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  const { isGoing, isPending, joinEvent, leaveEvent } = useRsvp(event);
  const date = formatDate(event.startAt, 'short', event.timeZone);
  const actionLabel = isGoing ? 'Leave' : 'Join';
  return (
    <View testID={`occurrence-${event.id}`} style={styles.row}>
      <Touchable aria-selected={isSelected} disabled={isSelected} onPress={onSelect} style={styles.summary}>
        <View style={styles.title}>
          <AppText variant="rowTitle" color={isSelected ? 'event' : undefined}>
            {date}
          </AppText>
          <EventStatusBadge event={event} now={now} />
          {isBoosted(event, now) && <BoostedBadge />}
        </View>
        <AppText variant="secondary">
          {joinDetails([formatTime(event.startAt, event.timeZone), formatAttendance(event, now)])}
        </AppText>
      </Touchable>
      {isEventActive(event, now) && (isGoing || !isFull(event)) && (
        <Button
          requiresConnection
          size="small"
          variant={isGoing ? 'text' : 'outline'}
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${date}`}
          loading={isPending}
          onPress={isGoing ? leaveEvent : joinEvent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1, gap: 2, paddingVertical: SPACING.md },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
