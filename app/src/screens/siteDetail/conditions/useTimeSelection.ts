import {
  getForecastDay,
  getForecastDays,
  isWithinDay,
  type ForecastDay,
} from '@reefcall/core/conditions/forecastDays';
import { useMemo, useState } from 'react';

/** The day and time that every card of the conditions section shows. */
export interface TimeSelection {
  timeZone: string;
  /** Today and the next five days in `timeZone`. */
  days: ForecastDay[];
  day: ForecastDay;
  /** The hour that the user selected. Without one it is the current time today, and null on a later day. */
  time: number | null;
  selectDay: (day: ForecastDay) => void;
  selectHour: (time: number) => void;
}

export function useTimeSelection(timeZone: string, currentTime: number): TimeSelection {
  const today = useMemo(() => getForecastDay(currentTime, timeZone), [currentTime, timeZone]);
  const days = useMemo(() => getForecastDays(today.startTime, timeZone), [today.startTime, timeZone]);
  const [dayStartTime, setDayStartTime] = useState<number | null>(null);
  const [hourTime, setHourTime] = useState<number | null>(null);

  // A selection on a day that has ended reverts to now.
  const day = days.find(({ startTime }) => startTime === dayStartTime) ?? today;
  const time =
    [hourTime, currentTime].find((candidate) => candidate !== null && isWithinDay(candidate, day)) ?? null;

  function selectDay({ startTime }: ForecastDay): void {
    setDayStartTime(startTime);
    setHourTime(null);
  }

  return { timeZone, days, day, time, selectDay, selectHour: setHourTime };
}
