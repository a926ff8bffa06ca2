import type { EventSummary } from '@reefcall/core/events/event';
import { isBoosted } from '@reefcall/core/events/eventState';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../ui/Badge';
import { EVENT_TYPE_LABELS } from './eventTypes';

interface EventBadgesProps {
  event: EventSummary;
  now: number;
  /** Further badges. */
  children?: ReactNode;
}

export function BoostedBadge(): ReactElement {
  return <Badge label="Boosted" accent="warning" icon="lightning-bolt" />;
}

/** The labels above an event's title. */
export function EventBadges({ event, now, children }: EventBadgesProps): ReactElement {
  return (
    <View style={styles.badges}>
      <Badge label={EVENT_TYPE_LABELS[event.type]} accent="event" />
      {isBoosted(event, now) && <BoostedBadge />}
      {event.seriesId !== null && <Badge label="Weekly" accent="neutral" icon="repeat" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
