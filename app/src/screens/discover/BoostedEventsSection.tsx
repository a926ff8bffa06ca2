import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EventRow } from '../../components/events/EventRow';
import { ResourceView } from '../../components/ui/ResourceView';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useBoostedEvents } from '../../hooks/useEvents';

/** Renders nothing when no event is Boosted. */
export function BoostedEventsSection(): ReactElement | null {
  const { navigate } = useNavigation();
  const events = useBoostedEvents();
  if (events.data?.length === 0) return null;

  return (
    <Section
      title="Boosted events"
      action={{ label: 'All events', onPress: () => navigate('Tabs', { screen: 'Events' }) }}
    >
      <ResourceView compact resource={events} skeleton={<SkeletonList count={1} cardHeight={84} />}>
        {(items) => (
          <RowGroup>
            {items.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
          </RowGroup>
        )}
      </ResourceView>
    </Section>
  );
}
