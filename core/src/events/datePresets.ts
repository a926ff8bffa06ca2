import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import type { DateRange } from './eventFilters';
import { DAYS_PER_WEEK } from './schedule';

export const DATE_PRESETS = ['today', 'this_weekend', 'this_week', 'next_week', 'next_30_days'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** Returns the Sunday that ends the week of `date`. */
export function getEndOfWeek(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, (DAYS_PER_WEEK - new Date(date).getUTCDay()) % DAYS_PER_WEEK);
}

export function getPresetDateRange(preset: DatePreset, today: CalendarDate): DateRange {
  const sunday = getEndOfWeek(today);
  switch (preset) {
    case 'today':
      return { firstDate: today, lastDate: today };
    case 'this_weekend':
      return { firstDate: addCalendarDays(sunday, -1), lastDate: sunday };
    case 'this_week':
      return { firstDate: today, lastDate: sunday };
    case 'next_week':
      return { firstDate: addCalendarDays(sunday, 1), lastDate: addCalendarDays(sunday, DAYS_PER_WEEK) };
    case 'next_30_days':
      return { firstDate: today, lastDate: addCalendarDays(today, 30) };
  }
}
