import type { DiveEvent, EventSummary } from '@reefcall/core/events/event';
import {
  getRemainingCapacity,
  hasEnded,
  isEventActive,
  isInProgress,
} from '@reefcall/core/events/eventState';
import { DAYS_PER_WEEK, getDayCount, getSchedule } from '@reefcall/core/events/schedule';
import { DAY_MS } from '@reefcall/core/time/durations';

import type { DateFormatters } from '../../format/dateFormatters';
import { formatCount } from '../../format/text';

/** An evening that runs past midnight is not a multi-day event. */
export function isMultiDay(event: DiveEvent): boolean {
  return event.endAt - event.startAt >= DAY_MS;
}

/** "Tue 19:00", "Fri–Sun" or "10 days". It complements a date tile. */
export function formatShortSchedule(event: DiveEvent, { formatDate, formatTime }: DateFormatters): string {
  const { startAt, endAt, timeZone } = event;
  const firstWeekday = formatDate(startAt, 'weekday', timeZone);
  if (!isMultiDay(event)) return `${firstWeekday} ${formatTime(startAt, timeZone)}`;
  const dayCount = getDayCount(getSchedule(event));
  return dayCount > DAYS_PER_WEEK
    ? `${dayCount} days`
    : `${firstWeekday}–${formatDate(endAt, 'weekday', timeZone)}`;
}

/** "Under way", "Tomorrow 19:00" or "Fri 12 Mar 07:00". */
export function formatRelativeStart(event: EventSummary, now: number, formatters: DateFormatters): string {
  const { startAt, timeZone } = event;
  if (isInProgress(event, now)) return 'Under way';
  return `${formatters.formatRelativeDay(startAt, now, timeZone)} ${formatters.formatTime(startAt, timeZone)}`;
}

/** "4 places left", or null when `event` is unlimited, full, cancelled or ended. */
export function formatRemainingCapacity(event: EventSummary, now: number): string | null {
  const remainingCapacity = getRemainingCapacity(event);
  return remainingCapacity && isEventActive(event, now)
    ? `${formatCount(remainingCapacity, 'place')} left`
    : null;
}

/** "21 going", "21 went" or "21 had joined". */
export function formatAttendeeCount(event: DiveEvent, now: number): string {
  if (event.status === 'cancelled') return `${event.attendeeCount} had joined`;
  return `${event.attendeeCount} ${hasEnded(event, now) ? 'went' : 'going'}`;
}

/** "8 of 12 going" while a capacity applies, and otherwise the attendee count. */
export function formatAttendance(event: DiveEvent, now: number): string {
  if (event.capacity === null || !isEventActive(event, now)) return formatAttendeeCount(event, now);
  return `${event.attendeeCount} of ${event.capacity} going`;
}
