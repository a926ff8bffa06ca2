import type { DiveEvent } from '@reefcall/core/events/event';
import { isActive } from '@reefcall/core/events/eventState';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventBadges } from '../../../components/events/EventBadges';
import { EventStatusBadge } from '../../../components/events/EventStatusBadge';
import { AppText } from '../../../components/ui/AppText';
import { useIsGoing } from '../../../hooks/useMyEvents';
import { SPACING } from '../../../theme/spacing';

interface EventHeroProps {
  event: DiveEvent;
  now: number;
}

/** A longer title takes the smaller heading, so that the cover leaves room for the dates. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function EventHero({ event, now }: EventHeroProps): ReactElement {
  const isGoing = useIsGoing(event.id);
  return (
    <View style={styles.hero}>
      <EventBadges event={event} now={now}>
        {isGoing && isActive(event, now) && <EventStatusBadge event={event} now={now} />}
      </EventBadges>
      <AppText role="heading" variant={event.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
        {event.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm },
});
