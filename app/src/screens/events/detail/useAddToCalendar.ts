import { getContentUrl } from '@reefcall/core/contentLink';
import type { DiveEvent } from '@reefcall/core/events/event';
import { useMutation } from '@tanstack/react-query';
import { compact, pick, uniq } from 'es-toolkit';

import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../services/appServices';
import type { CalendarEntry } from '../../../services/calendar/calendarService';

function createCalendarEntry(event: DiveEvent): CalendarEntry {
  return {
    ...pick(event, ['title', 'startAt', 'endAt', 'timeZone']),
    location: uniq(compact([event.locationName, event.region])).join(', '),
    notes: compact([event.description, getContentUrl({ type: 'event', id: event.id })]).join('\n\n'),
  };
}

/** Returns a function that opens the system's calendar editor, filled in with an event. */
export function useAddToCalendar(): (event: DiveEvent) => void {
  const { calendar, openSettings } = useServices();
  const { showSuccess, showMessage, showError } = useFeedback();
  const { mutate, isPending } = useMutation({
    mutationFn: (event: DiveEvent) => calendar.addEntry(createCalendarEntry(event)),
    onError: showError,
    onSuccess: (result) => {
      if (result === 'saved') showSuccess('Added to your calendar');
      if (result === 'permission_denied') {
        showMessage('Allow calendar access to add this event.', {
          label: 'Settings',
          onPress: () => void openSettings(),
        });
      }
    },
  });
  return (event) => {
    if (!isPending) mutate(event);
  };
}
