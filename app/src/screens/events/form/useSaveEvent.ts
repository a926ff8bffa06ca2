import { StackActions, useNavigation } from '@react-navigation/native';
import { createEventContract, updateEventContract } from '@reefcall/core/events/contracts';
import { hasItineraryText, type ItineraryText } from '@reefcall/core/events/schedule';

import { formatCount } from '../../../format/text';
import { useCallable } from '../../../hooks/query/useCallable';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRequestId } from '../../../hooks/useRequestId';
import type { EventFormOutput } from './eventFormValues';

/** `writtenDays` is the form's whole itinerary, including days that the current dates exclude. */
type SaveEvent = (output: EventFormOutput, writtenDays: ItineraryText[]) => Promise<void>;

/** Returns a function that updates `eventId`, or creates an event when it is null, and then closes the form. */
export function useSaveEvent(eventId: string | null): SaveEvent {
  const navigation = useNavigation();
  const requestId = useRequestId();
  const { requestConfirmation, showSuccess } = useFeedback();
  const { mutateAsync: createEvent } = useCallable(createEventContract, ['events']);
  const { mutateAsync: updateEvent } = useCallable(updateEventContract, ['events']);

  function confirmDroppedDays(dayCount: number, droppedDayCount: number): Promise<boolean> {
    return requestConfirmation({
      title: `Drop ${formatCount(droppedDayCount, 'itinerary day')}?`,
      message: `The event now lasts ${formatCount(dayCount, 'day')}. What you wrote for the days after that will be deleted.`,
      confirmLabel: 'Drop and save',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  return async ({ occurrenceCount, scope, ...details }, writtenDays) => {
    const dayCount = details.itinerary.length;
    const droppedDayCount = writtenDays.slice(dayCount).filter(hasItineraryText).length;
    if (droppedDayCount > 0 && !(await confirmDroppedDays(dayCount, droppedDayCount))) return;

    if (eventId === null) {
      const createdEvent = await createEvent({ requestId, details, occurrenceCount });
      showSuccess(occurrenceCount > 1 ? `Created ${occurrenceCount} weekly dates` : 'Event created');
      navigation.dispatch(StackActions.replace('EventDetail', { eventId: createdEvent.eventId }));
    } else {
      await updateEvent({ eventId, scope, details });
      showSuccess('Changes saved');
      navigation.goBack();
    }
  };
}
