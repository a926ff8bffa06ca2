import { getPresetDateRange, type DatePreset } from '@reefcall/core/events/datePresets';
import type { DateRange } from '@reefcall/core/events/eventFilters';
import type { CalendarDate } from '@reefcall/core/time/calendarDate';
import { uniq } from 'es-toolkit';

import type { DateFormatters } from '../../../format/dateFormatters';
import type { DateFilter } from '../../../stores/eventFiltersStore';

const DATE_PRESET_LABELS: Record<DatePreset, string> = {
  today: 'Today',
  this_weekend: 'This weekend',
  this_week: 'This week',
  next_week: 'Next week',
  next_30_days: 'Next 30 days',
};

export function resolveDateFilter(filter: DateFilter, today: CalendarDate): DateRange | null {
  return typeof filter === 'string' ? getPresetDateRange(filter, today) : filter;
}

export function formatDateFilter(filter: DateFilter, { formatDate }: DateFormatters): string {
  if (filter === null) return 'Any date';
  if (typeof filter === 'string') return DATE_PRESET_LABELS[filter];
  return uniq([filter.firstDate, filter.lastDate])
    .map((date) => formatDate(Date.parse(date), 'dayMonth', 'UTC'))
    .join(' – ');
}
