import { sortBy, uniqBy } from 'es-toolkit';

import { getDistanceKm, type SearchArea } from '../geo/position';
import { NUMBER_LIMITS } from '../limits';
import { getCalendarDate, type CalendarDate } from '../time/calendarDate';
import { DAY_MS, HOUR_MS } from '../time/durations';
import type { DiveEvent, EventType } from './event';
import { isEventActive } from './eventState';

/** Local dates begin from 14 hours before UTC to 12 hours after it. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
/** The extra day covers a clock change during the event. */
const MAX_EVENT_DURATION_MS = (NUMBER_LIMITS.eventDayCount.max + 1) * DAY_MS;

/** Inclusive. The dates are compared with an event's dates in the event's own time zone. */
export interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** An empty `types`, a null `dateRange` and a null `area` each match every event. */
export interface EventFilters {
  types: EventType[];
  dateRange: DateRange | null;
  area: SearchArea | null;
}

export const NO_EVENT_FILTERS: EventFilters = { types: [], dateRange: null, area: null };

/** Exclusive bounds for a query. They contain every match, in any time zone. */
export interface TimeBounds {
  endsAfter: number;
  /** Implied by `endsAfter`. It keeps the index scan from starting at the oldest event. */
  startsAfter: number;
  startsBefore: number | null;
}

export function getTimeBounds(dateRange: DateRange | null, now: number): TimeBounds {
  const endsAfter = dateRange ? Math.max(now, Date.parse(dateRange.firstDate) - MAX_UTC_OFFSET_MS - 1) : now;
  return {
    endsAfter,
    startsAfter: endsAfter - MAX_EVENT_DURATION_MS,
    startsBefore: dateRange && Date.parse(dateRange.lastDate) + DAY_MS - MIN_UTC_OFFSET_MS,
  };
}

function overlapsDateRange(event: DiveEvent, { firstDate, lastDate }: DateRange): boolean {
  const { startAt, endAt, timeZone } = event;
  return getCalendarDate(startAt, timeZone) <= lastDate && getCalendarDate(endAt, timeZone) >= firstDate;
}

function matchesFilters(event: DiveEvent, { types, dateRange, area }: EventFilters): boolean {
  return (
    (types.length === 0 || types.includes(event.type)) &&
    (area === null || getDistanceKm(area.center, event) <= area.radiusKm) &&
    (dateRange === null || overlapsDateRange(event, dateRange))
  );
}

/** Sorts in the order of the paged query. */
export function sortSoonestFirst(events: DiveEvent[]): DiveEvent[] {
  return sortBy(events, ['startAt', 'endAt', 'id']);
}

/** Returns the active events that match `filters`, soonest first, with a series once at its next matching date. */
export function selectListedEvents(events: DiveEvent[], filters: EventFilters, now: number): DiveEvent[] {
  const matches = events.filter((event) => isEventActive(event, now) && matchesFilters(event, filters));
  return uniqBy(sortSoonestFirst(matches), (event) => event.seriesId ?? event.id);
}
