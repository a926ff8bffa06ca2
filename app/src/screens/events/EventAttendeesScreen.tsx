import type { ReactElement } from 'react';

import { formatAttendance } from '../../components/events/eventText';
import { EmptyState } from '../../components/ui/EmptyState';
import { ResourceList } from '../../components/ui/ResourceList';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackScreen } from '../../components/ui/StackScreen';
import { UserRow } from '../../components/UserRow';
import { useAttendees } from '../../hooks/useAttendees';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useEvent } from '../../hooks/useEvents';
import type { StackScreenProps } from '../../navigation/routeTypes';

export function EventAttendeesScreen({
  route,
  navigation,
}: StackScreenProps<'EventAttendees'>): ReactElement {
  const { eventId } = route.params;
  const { data: event } = useEvent(eventId);
  const attendees = useAttendees(eventId);
  const now = useCurrentTime();
  return (
    <StackScreen title="Attendees">
      <ResourceList
        resource={attendees}
        header={event && <SectionHeader title={event.title} detail={formatAttendance(event, now)} />}
        renderItem={({ userId }) => (
          <UserRow userId={userId} subtitle={userId === event?.organiserId ? 'Organiser' : undefined} />
        )}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            accent="event"
            title="Nobody here yet"
            message="Divers who join appear here."
            action={{ label: 'Back to the event', onPress: navigation.goBack }}
          />
        }
      />
    </StackScreen>
  );
}
