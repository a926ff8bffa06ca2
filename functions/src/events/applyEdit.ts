import type { DiveEvent } from '@reefcall/core/events/event';
import type { EventDetails } from '@reefcall/core/events/eventSchemas';
import {
  createItinerary,
  getSchedule,
  shiftSchedule,
  type ItineraryText,
} from '@reefcall/core/events/schedule';
import { countMidnights } from '@reefcall/core/events/wallClock';
import { isEqual, pick } from 'es-toolkit';

import { convertSchedule } from './convertSchedule';
import { getEventLocation, type EventLocation } from './eventLocation';

export interface EventEdit {
  /** The stored occurrence that the organiser opened in the form. */
  original: DiveEvent;
  details: EventDetails;
  location: EventLocation;
}

function getItineraryTexts(days: ItineraryText[]): ItineraryText[] {
  return days.map((day) => pick(day, ['title', 'notes']));
}

/**
 * Returns `occurrence` with the values that the organiser changed in `original`. Every other value stays, so
 * editing a series does not undo an earlier edit of one date.
 */
export function applyEdit(occurrence: DiveEvent, { original, details, location }: EventEdit): DiveEvent {
  function mergeValue<Value>(getValue: (event: DiveEvent) => Value, editedValue: Value): Value {
    return isEqual(getValue(original), editedValue) ? getValue(occurrence) : editedValue;
  }

  const originalSchedule = getSchedule(original);
  const currentSchedule = getSchedule(occurrence);
  const schedule = isEqual(originalSchedule, details.schedule)
    ? currentSchedule
    : shiftSchedule(details.schedule, countMidnights(originalSchedule.start, currentSchedule.start));
  const mergedLocation = mergeValue(getEventLocation, location);
  const keepsTimes = schedule === currentSchedule && mergedLocation.timeZone === occurrence.timeZone;
  const itineraryTexts = mergeValue(
    (event) => getItineraryTexts(createItinerary(schedule, event.itinerary)),
    getItineraryTexts(createItinerary(schedule, details.itinerary)),
  );

  return {
    ...occurrence,
    ...mergedLocation,
    ...(!keepsTimes && convertSchedule(schedule, mergedLocation.timeZone)),
    type: mergeValue((event) => event.type, details.type),
    title: mergeValue((event) => event.title, details.title),
    description: mergeValue((event) => event.description, details.description),
    capacity: mergeValue((event) => event.capacity, details.capacity),
    groupId: mergeValue((event) => event.groupId, details.groupId),
    itinerary: createItinerary(schedule, itineraryTexts),
  };
}
