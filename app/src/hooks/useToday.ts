import { getCalendarDate, type CalendarDate } from '@reefcall/core/time/calendarDate';

import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

/** Returns the current date in the phone's time zone. */
export function useToday(): CalendarDate {
  return getCalendarDate(useCurrentTime(), useFormatters().deviceTimeZone);
}
