import { memoize } from 'es-toolkit';

import { addCalendarDays, getDayDifference, type CalendarDate } from '../time/calendarDate';

/** A date and a time of day with no time zone, as `yyyy-MM-ddTHH:mm`. It sorts as text. */
export type WallClock = string;

const LOCAL_DATE_LENGTH = 'yyyy-MM-dd'.length;
const WALL_CLOCK_LENGTH = 'yyyy-MM-ddTHH:mm'.length;

const getNumericFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Returns what a clock in `timeZone` shows at `time`. */
export function getWallClock(time: number, timeZone: string): WallClock {
  const [day, month, year, hour, minute] = getNumericFormat(timeZone).format(time).split(/\D+/);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** Reads `wallClock` as UTC, where every day has 24 hours, for calendar arithmetic and date pickers. */
export function parseAsUtc(wallClock: WallClock): number {
  return Date.parse(`${wallClock}:00Z`);
}

/** The inverse of `parseAsUtc`. */
export function formatAsUtc(time: number): WallClock {
  return new Date(time).toISOString().slice(0, WALL_CLOCK_LENGTH);
}

export function getLocalDate(wallClock: WallClock): CalendarDate {
  return wallClock.slice(0, LOCAL_DATE_LENGTH);
}

/** Returns the `HH:mm` part of `wallClock`. */
export function getTimeOfDay(wallClock: WallClock): string {
  return wallClock.slice(LOCAL_DATE_LENGTH + 1);
}

/** Moves `wallClock` by `dayCount` days and keeps its time of day. */
export function shiftWallClock(wallClock: WallClock, dayCount: number): WallClock {
  return `${addCalendarDays(getLocalDate(wallClock), dayCount)}T${getTimeOfDay(wallClock)}`;
}

/** Returns the number of midnights from `from` to `to`. It is negative when `to` is on an earlier date. */
export function countMidnights(from: WallClock, to: WallClock): number {
  return getDayDifference(getLocalDate(from), getLocalDate(to));
}
