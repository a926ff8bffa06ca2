import type { DiveEvent } from '@reefcall/core/events/event';
import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCountryName } from '../../format/regionText';
import { joinDetails } from '../../format/text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { EventBadges } from './EventBadges';
import { EventDateTile } from './EventDateTile';
import { EventStatusBadge } from './EventStatusBadge';
import { formatAttendeeCount, formatRemainingCapacity, formatShortSchedule } from './eventText';

interface EventCardProps {
  event: DiveEvent;
  /** The card shows the distance from this position. Without one it shows the event's country. */
  origin?: Position | null;
}

/** The typical height, for skeletons. */
export const EVENT_CARD_HEIGHT = 132;

export const EventCard = memo(function EventCard({ event, origin }: EventCardProps): ReactElement {
  const formatters = useFormatters();
  const openContent = useOpenContent();
  const now = useCurrentTime([event.boostedUntil]);
  const area = origin
    ? formatters.formatDistance(getDistanceKm(origin, event))
    : getCountryName(event.region);
  return (
    <Card
      testID={`event-card-${event.id}`}
      onPress={() => openContent({ type: 'event', id: event.id })}
      style={styles.card}
    >
      <View style={styles.summary}>
        <EventDateTile event={event} />
        <View style={styles.text}>
          <EventBadges event={event} now={now} />
          <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
            {event.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {joinDetails([
              formatShortSchedule(event, formatters),
              event.locationName,
              area !== event.locationName && area,
            ])}
          </AppText>
        </View>
      </View>
      <View style={styles.footer}>
        <Icon name="account-multiple-outline" size={17} color="onSurfaceVariant" />
        <AppText variant="secondary" style={styles.text}>
          {formatAttendeeCount(event, now)}
        </AppText>
        <EventStatusBadge
          event={event}
          now={now}
          fallback={<AppText variant="secondary">{formatRemainingCapacity(event, now)}</AppText>}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 3 },
  title: { fontSize: 17, lineHeight: 22 },
  footer: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
