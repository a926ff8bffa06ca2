import { getCalendarDate } from '@reefcall/core/time/calendarDate';

import type { DateFormatters } from './dateFormatters';

/** "05:00 your time", with the weekday when the date differs, or null when the phone is on `timeZone`'s time. */
export function formatViewerTime(
  { deviceTimeZone, formatDate, formatTime }: DateFormatters,
  time: number,
  timeZone: string = deviceTimeZone,
): string | null {
  const viewerTime = formatTime(time);
  if (getCalendarDate(time, deviceTimeZone) !== getCalendarDate(time, timeZone)) {
    return `${formatDate(time, 'weekday')} ${viewerTime} your time`;
  }
  return viewerTime === formatTime(time, timeZone) ? null : `${viewerTime} your time`;
}
