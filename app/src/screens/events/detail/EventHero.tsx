import type { EventSummary } from '@reefcall/core/events/event';
import { isEventActive } from '@reefcall/core/events/eventState';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventBadges } from '../../../components/events/EventBadges';
import { EventStatusBadge } from '../../../components/events/EventStatusBadge';
import { HeroTitle } from '../../../components/HeroTitle';
import { useIsGoing } from '../../../hooks/useMyEvents';
import { SPACING } from '../../../theme/spacing';

interface EventHeroProps {
  event: EventSummary;
  now: number;
}

export function EventHero({ event, now }: EventHeroProps): ReactElement {
  const isGoing = useIsGoing(event.id);
  return (
    <View style={styles.hero}>
      <EventBadges event={event} now={now}>
        {isGoing && isEventActive(event, now) && <EventStatusBadge event={event} now={now} />}
      </EventBadges>
      <HeroTitle title={event.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm },
});
