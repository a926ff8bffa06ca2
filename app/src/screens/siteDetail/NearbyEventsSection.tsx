import { useNavigation } from '@react-navigation/native';
import type { Site } from '@reefcall/core/sites/site';
import type { ReactElement } from 'react';

import { EventCard } from '../../components/events/EventCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceView } from '../../components/ui/ResourceView';
import { useNearbyEvents } from '../../hooks/useEvents';
import { useFormatters } from '../../hooks/useFormatters';
import { Section } from '../../components/ui/Section';

interface NearbyEventsSectionProps {
  site: Site;
}

const RADIUS_KM = 50;
const MAX_EVENT_COUNT = 3;

export function NearbyEventsSection({ site }: NearbyEventsSectionProps): ReactElement {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const events = useNearbyEvents({ lat: site.lat, lng: site.lng }, RADIUS_KM);
  const openEventsTab = (): void => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true });

  return (
    <Section title="Nearby events" action={{ label: 'All events', onPress: openEventsTab }}>
      <ResourceView compact resource={events}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              compact
              icon="calendar-blank"
              accent="event"
              title="Nothing planned nearby"
              message={`No upcoming events within ${formatDistance(RADIUS_KM)}.`}
            />
          ) : (
            items
              .slice(0, MAX_EVENT_COUNT)
              .map((event) => (
                <EventCard key={event.id} event={event} origin={event.siteId === site.id ? null : site} />
              ))
          )
        }
      </ResourceView>
    </Section>
  );
}
