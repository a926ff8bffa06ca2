import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EVENT_CARD_HEIGHT, EventCard } from '../../components/events/EventCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { RoundIconButton } from '../../components/ui/RoundIconButton';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { TabScreen } from '../../components/ui/TabScreen';
import { mapResource } from '../../hooks/query/resource';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFilteredEvents } from '../../hooks/useEvents';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenEventForm } from '../../hooks/useOpenEventForm';
import { useSearchArea } from '../../hooks/useSearchArea';
import { useToday } from '../../hooks/useToday';
import { useSession } from '../../hooks/useSession';
import type { TabScreenProps } from '../../navigation/routeTypes';
import { INITIAL_EVENT_FILTERS, useEventFiltersStore } from '../../stores/eventFiltersStore';
import { SPACING } from '../../theme/spacing';
import { resolveDateFilter } from './list/dateFilter';
import { addDateHeadings } from './list/dateHeadings';
import { EventFilterBar } from './list/EventFilterBar';

export function EventsScreen({ navigation }: TabScreenProps<'Events'>): ReactElement {
  const { userId } = useSession();
  const filters = useEventFiltersStore();
  const formatters = useFormatters();
  const openEventForm = useOpenEventForm();
  const now = useCurrentTime();
  const today = useToday();
  const area = useSearchArea(filters.area);
  const events = useFilteredEvents({
    area,
    types: filters.types,
    dateRange: resolveDateFilter(filters.dates, today),
  });

  const actions = (
    <>
      {userId !== null && (
        <RoundIconButton
          icon="calendar-check-outline"
          accessibilityLabel="My events"
          onPress={() => navigation.navigate('MyEvents')}
        />
      )}
      <Button requiresConnection size="small" icon="plus" label="Create" onPress={openEventForm} />
    </>
  );

  const emptyState = (
    <>
      <EmptyState
        icon="calendar-blank"
        accent="event"
        title="No events here yet – create one"
        message="A trip, a course or a club night: other divers join with one tap."
        action={{ label: 'Create event', onPress: openEventForm }}
      />
      {!isEqual(filters, INITIAL_EVENT_FILTERS) && (
        <Button
          variant="text"
          label="Clear filters"
          onPress={() => useEventFiltersStore.setState(INITIAL_EVENT_FILTERS)}
        />
      )}
    </>
  );

  return (
    <TabScreen title="Events" actions={actions}>
      <EventFilterBar />
      <ResourceList
        // A new key returns the list to its top when the filters change.
        key={JSON.stringify(filters)}
        resource={mapResource(events, (items) => addDateHeadings(items, now, formatters))}
        separator="gap"
        skeleton={<SkeletonList cardHeight={EVENT_CARD_HEIGHT} />}
        empty={emptyState}
        renderItem={({ event, heading }) => (
          <>
            {heading !== null && (
              <AppText variant="label" role="heading" style={styles.heading}>
                {heading}
              </AppText>
            )}
            <EventCard event={event} origin={area?.center} />
          </>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
