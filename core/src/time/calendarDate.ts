import { memoize } from 'es-toolkit';

import { DAY_MS } from './durations';

/** A day with no time zone, as `yyyy-MM-dd`. Two of them compare as strings. */
export type CalendarDate = string;

// Constructing a DateTimeFormat is slow on Hermes, so there is one for each time zone.
const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

/** Returns the day that contains `time` in `timeZone`. */
export function getCalendarDate(time: number, timeZone: string): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the day that contains `time` in `timeZone` as a `diveDate`, which is midnight UTC. */
export function getDiveDate(time: number, timeZone: string): number {
  return Date.parse(getCalendarDate(time, timeZone));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(Date.parse(date) + dayCount * DAY_MS, 'UTC');
}

/** Returns `to` minus `from`, in days. */
export function getDayDifference(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
