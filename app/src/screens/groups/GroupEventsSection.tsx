import type { DiveEvent } from '@reefcall/core/events/event';
import type { Group } from '@reefcall/core/groups/group';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventCard } from '../../components/events/EventCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceView } from '../../components/ui/ResourceView';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonList } from '../../components/ui/SkeletonList';
import type { Resource } from '../../hooks/query/resource';
import { useOpenEventForm } from '../../hooks/useOpenEventForm';
import { SPACING } from '../../theme/spacing';
import { useCanManageGroup } from './useCanManageGroup';

interface GroupEventsSectionProps {
  group: Group;
  events: Resource<DiveEvent[]>;
}

export function GroupEventsSection({ group, events }: GroupEventsSectionProps): ReactElement {
  const openEventForm = useOpenEventForm(group.id);
  const canManage = useCanManageGroup(group);

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Upcoming events"
        action={canManage ? { label: 'Create event', onPress: openEventForm } : undefined}
      />
      <ResourceView resource={events} compact skeleton={<SkeletonList count={1} />}>
        {(items) => items.map((event) => <EventCard key={event.id} event={event} />)}
      </ResourceView>
      {events.data?.length === 0 && (
        <EmptyState
          compact
          icon="calendar-blank"
          accent="event"
          title="Nothing planned yet"
          message={
            canManage ? 'Create an event and it will show here.' : 'Suggest a dive in the group’s chat.'
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
