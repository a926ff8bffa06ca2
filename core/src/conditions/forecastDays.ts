import { range } from 'es-toolkit';

import { getWallClock, parseAsUtc } from '../events/wallClock';
import { DAY_MS, MINUTE_MS } from '../time/durations';

/** Today and the five days after it. */
export const FORECAST_DAY_COUNT = 6;

/** A calendar day at a site. It lasts 23 or 25 hours when the clocks change. `endTime` is exclusive. */
export interface ForecastDay {
  startTime: number;
  endTime: number;
}

/** Returns the offset of `timeZone` at `time`, positive east of UTC. */
export function getUtcOffsetMs(time: number, timeZone: string): number {
  return parseAsUtc(getWallClock(time, timeZone)) - (time - (time % MINUTE_MS));
}

/** Returns the first instant in `timeZone` of the calendar date that starts at `utcMidnight` in UTC. */
function getDayStartTime(utcMidnight: number, timeZone: string): number {
  // The offsets of the adjacent days differ around a clock change, and some zones skip midnight itself.
  const candidates = [utcMidnight - DAY_MS, utcMidnight + DAY_MS]
    .map((adjacentTime) => utcMidnight - getUtcOffsetMs(adjacentTime, timeZone))
    .filter((time) => time + getUtcOffsetMs(time, timeZone) >= utcMidnight);
  return Math.min(...candidates);
}

/** Returns the calendar day in `timeZone` that is `dayOffset` days after the one that contains `time`. */
export function getForecastDay(time: number, timeZone: string, dayOffset = 0): ForecastDay {
  const utcMidnight = (Math.floor((time + getUtcOffsetMs(time, timeZone)) / DAY_MS) + dayOffset) * DAY_MS;
  return {
    startTime: getDayStartTime(utcMidnight, timeZone),
    endTime: getDayStartTime(utcMidnight + DAY_MS, timeZone),
  };
}

export function getForecastDays(time: number, timeZone: string): ForecastDay[] {
  return range(FORECAST_DAY_COUNT).map((dayOffset) => getForecastDay(time, timeZone, dayOffset));
}

export function isWithinDay(time: number, day: ForecastDay): boolean {
  return day.startTime <= time && time < day.endTime;
}

export function getMiddayTime(day: ForecastDay): number {
  return day.endTime - DAY_MS / 2;
}
