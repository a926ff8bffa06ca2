import { getCalendarDate, getDayDifference } from '@reefcall/core/time/calendarDate';

/** The examples are British English. */
const DATE_STYLES = {
  /** Fri */
  weekday: { weekday: 'short' },
  /** 12 */
  day: { day: 'numeric' },
  /** Mar */
  shortMonth: { month: 'short' },
  /** March */
  month: { month: 'long' },
  /** 2027 */
  year: { year: 'numeric' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** 12 Mar */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Fri 12 Mar */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Fri 12 March */
  long: { weekday: 'short', day: 'numeric', month: 'long' },
  /** 12 Mar 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_LABELS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export type DateStyle = keyof typeof DATE_STYLES;

/** Without a `timeZone`, each function uses `deviceTimeZone`. */
export interface DateFormatters {
  /** Use it in place of `Date`'s local methods, which on Hermes keep the time zone that the app started in. */
  deviceTimeZone: string;
  formatTime: (time: number, timeZone?: string) => string;
  formatDate: (time: number, style: DateStyle, timeZone?: string) => string;
  /** "Yesterday", "Today", "Tomorrow", or the `short` date. */
  formatRelativeDay: (time: number, currentTime: number, timeZone?: string) => string;
}

// Constructing a DateTimeFormat is slow on Hermes, so each one is reused.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format = dateTimeFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateTimeFormats.set(key, format);
  return format;
}

/** A null `uses24HourClock` follows `locale`. */
export function createDateFormatters(
  locale: string,
  uses24HourClock: boolean | null,
  deviceTimeZone: string,
): DateFormatters {
  const is24Hour =
    uses24HourClock ?? !getDateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
  const timeOptions: Intl.DateTimeFormatOptions = is24Hour
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  function formatTime(time: number, timeZone = deviceTimeZone): string {
    return getDateTimeFormat(locale, { ...timeOptions, timeZone }).format(time);
  }

  function formatDate(time: number, style: DateStyle, timeZone = deviceTimeZone): string {
    return getDateTimeFormat(locale, { ...DATE_STYLES[style], timeZone }).format(time);
  }

  function formatRelativeDay(time: number, currentTime: number, timeZone = deviceTimeZone): string {
    const dayDifference = getDayDifference(
      getCalendarDate(currentTime, timeZone),
      getCalendarDate(time, timeZone),
    );
    return RELATIVE_DAY_LABELS[dayDifference] ?? formatDate(time, 'short', timeZone);
  }

  return { deviceTimeZone, formatTime, formatDate, formatRelativeDay };
}
