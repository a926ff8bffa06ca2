import type { EventSummary } from '@reefcall/core/events/event';
import { isBoosted } from '@reefcall/core/events/eventState';
import { getDistanceKm, type Position } from '@reefcall/core/geo/position';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../format/text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenContent } from '../../hooks/useOpenContent';
import { SPACING } from '../../theme/spacing';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { BoostedBadge } from './EventBadges';
import { EventDateTile } from './EventDateTile';
import { EventStatusBadge } from './EventStatusBadge';
import { formatRelativeStart, formatRemainingCapacity } from './eventText';

interface EventRowProps {
  event: EventSummary;
  /** Adds the distance from this position. */
  origin?: Position | null;
}

/** A compact event with no side padding, like `ListRow`. A `RowGroup` puts it on a card. */
export function EventRow({ event, origin }: EventRowProps): ReactElement {
  const formatters = useFormatters();
  const openContent = useOpenContent();
  const now = useCurrentTime([event.boostedUntil]);
  const hasBoost = isBoosted(event, now);
  const summary =
    (hasBoost && formatRemainingCapacity(event, now)) || formatRelativeStart(event, now, formatters);
  return (
    <Touchable
      testID={`event-row-${event.id}`}
      onPress={() => openContent({ type: 'event', id: event.id })}
      style={styles.row}
    >
      <EventDateTile compact event={event} />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {event.title}
        </AppText>
        <View style={styles.details}>
          {hasBoost && <BoostedBadge />}
          <AppText variant="secondary">
            {joinDetails([summary, origin && formatters.formatDistance(getDistanceKm(origin, event))])}
          </AppText>
        </View>
      </View>
      <EventStatusBadge
        event={event}
        now={now}
        fallback={<Icon name="chevron-right" color="onSurfaceVariant" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 3 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 3 },
});
