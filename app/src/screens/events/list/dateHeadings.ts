import { getEndOfWeek } from '@reefcall/core/events/datePresets';
import type { DiveEvent } from '@reefcall/core/events/event';
import { DAYS_PER_WEEK } from '@reefcall/core/events/schedule';
import { addCalendarDays, getCalendarDate, type CalendarDate } from '@reefcall/core/time/calendarDate';

import type { DateFormatters } from '../../../format/dateFormatters';

export interface EventListItem {
  id: string;
  event: DiveEvent;
  /** Set on the first event of each period. */
  heading: string | null;
}

function formatPeriod(date: CalendarDate, today: CalendarDate, { formatDate }: DateFormatters): string {
  const endOfWeek = getEndOfWeek(today);
  if (date <= endOfWeek) return 'This week';
  if (date <= addCalendarDays(endOfWeek, DAYS_PER_WEEK)) return 'Next week';
  const month = formatDate(Date.parse(date), 'monthYear', 'UTC');
  const isCurrentMonth = month === formatDate(Date.parse(today), 'monthYear', 'UTC');
  return isCurrentMonth ? 'Later this month' : month;
}

/** Adds a heading to the first event of each period. `events` must be sorted by `startAt`. */
export function addDateHeadings(
  events: DiveEvent[],
  now: number,
  formatters: DateFormatters,
): EventListItem[] {
  const today = getCalendarDate(now, formatters.deviceTimeZone);
  let latestDate = '';
  let period: string | null = null;
  return events.map((event) => {
    const previousPeriod = period;
    const date = getCalendarDate(event.startAt, event.timeZone);
    if (event.startAt <= now) {
      period = 'Under way';
    } else if (date > latestDate) {
      // A later event in a western time zone can have an earlier date. It must not repeat a heading.
      latestDate = date;
      period = formatPeriod(date, today, formatters);
    }
    return { id: event.id, event, heading: period === previousPeriod ? null : period };
  });
}
