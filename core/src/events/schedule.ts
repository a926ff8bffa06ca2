import { range } from 'es-toolkit';

import { addCalendarDays } from '../time/calendarDate';
import type { DiveEvent, ItineraryDay } from './event';
import { countMidnights, getLocalDate, getWallClock, shiftWallClock, type WallClock } from './wallClock';

export const DAYS_PER_WEEK = 7;

/** The start and end of one occurrence, on the clocks at its location. */
export interface Schedule {
  start: WallClock;
  end: WallClock;
}

export type ItineraryText = Pick<ItineraryDay, 'title' | 'notes'>;

export function getSchedule(event: Pick<DiveEvent, 'startAt' | 'endAt' | 'timeZone'>): Schedule {
  return {
    start: getWallClock(event.startAt, event.timeZone),
    end: getWallClock(event.endAt, event.timeZone),
  };
}

/** Returns the number of calendar days that `schedule` touches. */
export function getDayCount({ start, end }: Schedule): number {
  return countMidnights(start, end) + 1;
}

export function shiftSchedule({ start, end }: Schedule, dayCount: number): Schedule {
  return { start: shiftWallClock(start, dayCount), end: shiftWallClock(end, dayCount) };
}

/** Returns `occurrenceCount` schedules a week apart, all at the wall-clock times of `firstSchedule`. */
export function expandWeeklySeries(firstSchedule: Schedule, occurrenceCount: number): Schedule[] {
  return range(occurrenceCount).map((index) => shiftSchedule(firstSchedule, index * DAYS_PER_WEEK));
}

/** Returns one day per calendar day of `schedule`, with the entry of `texts` at the same index. */
export function createItinerary(schedule: Schedule, texts: ItineraryText[]): ItineraryDay[] {
  return range(getDayCount(schedule)).map((dayIndex) => ({
    dayIndex,
    date: addCalendarDays(getLocalDate(schedule.start), dayIndex),
    title: texts[dayIndex]?.title ?? '',
    notes: texts[dayIndex]?.notes ?? '',
  }));
}

export function hasItineraryText({ title, notes }: ItineraryText): boolean {
  return title.trim() !== '' || notes.trim() !== '';
}
