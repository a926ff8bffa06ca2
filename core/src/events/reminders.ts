import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS } from '../time/durations';
import type { DiveEvent } from './event';
import { getLocalDate, getTimeOfDay, getWallClock } from './wallClock';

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

/** Returns the start for a notification, such as "Tue 9 Mar, 19:00", in the time zone of `event`. */
export function describeStart(event: DiveEvent): string {
  const start = getWallClock(event.startAt, event.timeZone);
  return `${format(parseISO(getLocalDate(start)), 'EEE d MMM')}, ${getTimeOfDay(start)}`;
}

export function createReminder(event: DiveEvent): Reminder {
  return {
    key: `${REMINDER_KEY_PREFIX}${event.id}_${event.startAt}`,
    title: `Coming up: ${event.title}`,
    body: `Starts ${describeStart(event)} local time at ${event.locationName}.`,
  };
}
