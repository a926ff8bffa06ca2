import type { DiveEvent, EventType } from '@reefcall/core/events/event';
import {
  eventDetailsSchema,
  occurrenceCountSchema,
  seriesScopeSchema,
  type SeriesScope,
} from '@reefcall/core/events/eventSchemas';
import {
  DAYS_PER_WEEK,
  getDayCount,
  getSchedule,
  type ItineraryText,
  type Schedule,
} from '@reefcall/core/events/schedule';
import { formatAsUtc, parseAsUtc } from '@reefcall/core/events/wallClock';
import type { Position } from '@reefcall/core/geo/position';
import { NUMBER_LIMITS } from '@reefcall/core/limits';
import { addCalendarDays, getCalendarDate, type CalendarDate } from '@reefcall/core/time/calendarDate';
import { mapValues, pick, range } from 'es-toolkit';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const DEFAULT_OCCURRENCE_COUNT = 4;

/** Wall-clock times read as UTC, so the pickers show them unchanged. The server applies the time zone. */
export type ScheduleValues = Record<keyof Schedule, number>;

export interface EventFormValues {
  type: EventType | null;
  title: string;
  description: string;
  /** It holds both a site and a venue, so switching `kind` loses neither. */
  location: {
    kind: 'site' | 'venue';
    siteId: string | null;
    siteName: string | null;
    name: string;
    position: Position | null;
  };
  schedule: ScheduleValues;
  /** One entry for each day of the longest event, so a change of dates loses no text. */
  itinerary: ItineraryText[];
  capacity: string;
  groupId: string | null;
  repeatsWeekly: boolean;
  occurrenceCount: string;
  scope: SeriesScope;
}

export function convertScheduleValues(values: ScheduleValues): Schedule {
  return mapValues(values, formatAsUtc);
}

/** Parses "12", "1000" or "1,000". Returns NaN for any other `text`. */
export function parseCount(text: string): number {
  return /^\d+([,. ]\d{3})?$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** Keeps the field paths of `values`, so that each issue of the shared schema appears at its field. */
function convertFormValues(values: EventFormValues): unknown {
  const { location } = values;
  const schedule = convertScheduleValues(values.schedule);
  return {
    ...pick(values, ['type', 'title', 'description', 'groupId', 'scope']),
    location:
      location.kind === 'site'
        ? pick(location, ['kind', 'siteId'])
        : pick(location, ['kind', 'name', 'position']),
    schedule,
    itinerary: values.itinerary.filter((_day, dayIndex) => dayIndex < getDayCount(schedule)),
    capacity: values.capacity.trim() === '' ? null : parseCount(values.capacity),
    occurrenceCount: values.repeatsWeekly ? parseCount(values.occurrenceCount) : 1,
  };
}

export const eventFormSchema = z
  .custom<EventFormValues>()
  .transform(convertFormValues)
  .pipe(eventDetailsSchema.safeExtend({ occurrenceCount: occurrenceCountSchema, scope: seriesScopeSchema }));

export type EventFormOutput = z.output<typeof eventFormSchema>;

export interface EventFieldProps {
  form: UseFormReturn<EventFormValues, unknown, EventFormOutput>;
}

function padItinerary(days: ItineraryText[]): ItineraryText[] {
  return range(NUMBER_LIMITS.eventDayCount.max).map((dayIndex) => ({
    title: days[dayIndex]?.title ?? '',
    notes: days[dayIndex]?.notes ?? '',
  }));
}

export function createBlankValues(groupId: string | null, today: CalendarDate): EventFormValues {
  const date = addCalendarDays(today, DAYS_PER_WEEK);
  return {
    type: null,
    title: '',
    description: '',
    location: { kind: 'site', siteId: null, siteName: null, name: '', position: null },
    schedule: { start: parseAsUtc(`${date}T09:00`), end: parseAsUtc(`${date}T12:00`) },
    itinerary: padItinerary([]),
    capacity: '',
    groupId,
    repeatsWeekly: false,
    occurrenceCount: String(DEFAULT_OCCURRENCE_COUNT),
    scope: 'occurrence',
  };
}

export function createValuesFromEvent(event: DiveEvent): EventFormValues {
  const { siteId, locationName } = event;
  const position = pick(event, ['lat', 'lng']);
  return {
    ...createBlankValues(event.groupId, getCalendarDate(event.startAt, event.timeZone)),
    ...pick(event, ['type', 'title', 'description']),
    location:
      siteId === null
        ? { kind: 'venue', siteId, siteName: null, name: locationName, position }
        : { kind: 'site', siteId, siteName: locationName, name: '', position },
    schedule: mapValues(getSchedule(event), parseAsUtc),
    itinerary: padItinerary(event.itinerary),
    capacity: event.capacity?.toString() ?? '',
  };
}
