import type { ReactElement } from 'react';

import { ResourceView } from '../../components/ui/ResourceView';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { StackScreen } from '../../components/ui/StackScreen';
import { useEvent } from '../../hooks/useEvents';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { EventForm } from './form/EventForm';

export function EventFormScreen({ route }: StackScreenProps<'EventForm'>): ReactElement {
  const { eventId, groupId } = route.params ?? {};
  const event = useEvent(eventId);
  if (eventId === undefined) return <EventForm event={null} groupId={groupId} />;
  if (event.data) return <EventForm event={event.data} />;
  return (
    <StackScreen title="Edit event" backType="close">
      <ScreenScroll>
        <ResourceView resource={event}>{() => null}</ResourceView>
      </ScreenScroll>
    </StackScreen>
  );
}
