import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS } from '../time/durations';
import type { DiveEvent } from './event';
import { getDayCount, getSchedule } from './schedule';
import { getLocalDate, getTimeOfDay, getWallClock, type WallClock } from './wallClock';

export const REMINDER_LEAD_TIME_MS = DAY_MS;
export const REMINDER_KEY_PREFIX = 'event_reminder_';

export interface Reminder {
  /** The same on the server and on the phone. It changes with `startAt`, so a postponed event reminds again. */
  key: string;
  title: string;
  body: string;
}

export function getReminderTime(event: Pick<DiveEvent, 'startAt'>): number {
  return event.startAt - REMINDER_LEAD_TIME_MS;
}

function describeWallClock(wallClock: WallClock): string {
  return `${format(parseISO(getLocalDate(wallClock)), 'EEE d MMM')}, ${getTimeOfDay(wallClock)}`;
}

/** Returns the start for a notification, such as "Tue 9 Mar, 19:00", in the time zone of `event`. */
export function formatEventStart(event: DiveEvent): string {
  return describeWallClock(getWallClock(event.startAt, event.timeZone));
}

/** Like `formatEventStart`, but without the date when `event` ends on the day that it starts. */
export function describeEnd(event: DiveEvent): string {
  const schedule = getSchedule(event);
  return getDayCount(schedule) === 1 ? getTimeOfDay(schedule.end) : describeWallClock(schedule.end);
}

export function createReminder(event: DiveEvent): Reminder {
  return {
    key: `${REMINDER_KEY_PREFIX}${event.id}_${event.startAt}`,
    title: `Coming up: ${event.title}`,
    body: `Starts ${formatEventStart(event)} local time at ${event.locationName}.`,
  };
}
