import type { ReactElement } from 'react';

import { FormFallbackScreen } from '../../components/ui/FormFallbackScreen';
import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { useEvent } from '../../hooks/useEvents';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { EventForm } from './form/EventForm';

export function EventFormScreen({ route }: StackScreenProps<'EventForm'>): ReactElement {
  const { eventId, groupId } = route.params ?? {};
  const event = useEvent(eventId);
  if (eventId === undefined) return <EventForm event={null} groupId={groupId} />;
  if (event.data) return <EventForm event={event.data} />;
  return (
    <FormFallbackScreen title="Edit event">
      <ResourceFallback resource={event} />
    </FormFallbackScreen>
  );
}
