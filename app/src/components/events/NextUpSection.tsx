import { useNavigation } from '@react-navigation/native';
import type { DiveEvent } from '@reefcall/core/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoingEvents } from '../../hooks/useMyEvents';
import { SPACING } from '../../theme/spacing';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SkeletonList } from '../ui/SkeletonList';
import { EventRow } from './EventRow';

const CARD_HEIGHT = 84;

/** The next event that the signed-in user is going to, and the way into My events. */
export function NextUpSection(): ReactElement {
  const navigation = useNavigation();
  const goingEvents = useGoingEvents();

  function renderNextEvent(events: DiveEvent[]): ReactElement {
    const nextEvent = events.find((event) => event.status === 'scheduled');
    return nextEvent ? (
      <RowGroup>
        <EventRow event={nextEvent} />
      </RowGroup>
    ) : (
      <EmptyState
        compact
        icon="calendar-blank"
        accent="event"
        title="Nothing planned"
        message="Events you join appear here."
        action={{ label: 'Browse', onPress: () => navigation.navigate('Tabs', { screen: 'Events' }) }}
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Next up"
        action={{ label: 'My events', onPress: () => navigation.navigate('MyEvents') }}
      />
      <ResourceView
        compact
        resource={goingEvents}
        skeleton={<SkeletonList count={1} cardHeight={CARD_HEIGHT} />}
      >
        {renderNextEvent}
      </ResourceView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
