import { getMoonIllumination, getTimes } from 'suncalc';

import type { Site } from '../sites/site';
import { MINUTE_MS } from '../time/durations';
import { getMiddayTime, getUtcOffsetMs, type ForecastDay } from './forecastDays';

export interface Daylight {
  /** Null in polar night and under the midnight sun, like `sunsetTime`. */
  sunriseTime: number | null;
  sunsetTime: number | null;
  isPolarNight: boolean;
}

export function getDaylight(site: Pick<Site, 'lat' | 'lng' | 'timeZone'>, day: ForecastDay): Daylight {
  const middayTime = getMiddayTime(day);
  const utcOffsetMinutes = getUtcOffsetMs(middayTime, site.timeZone) / MINUTE_MS;
  const { sunrise, sunset, alwaysDown } = getTimes(
    new Date(middayTime),
    site.lat,
    site.lng,
    0,
    utcOffsetMinutes,
  );
  return {
    sunriseTime: sunrise?.getTime() ?? null,
    sunsetTime: sunset?.getTime() ?? null,
    isPolarNight: alwaysDown === true,
  };
}

/** Each quarter of the lunar cycle: the phase at its start, and the phase during it. */
const LUNAR_QUARTERS = [
  { start: 'new', during: 'waxing_crescent' },
  { start: 'first_quarter', during: 'waxing_gibbous' },
  { start: 'full', during: 'waning_gibbous' },
  { start: 'last_quarter', during: 'waning_crescent' },
] as const;
type LunarQuarter = (typeof LUNAR_QUARTERS)[number];

export type MoonPhase = LunarQuarter['start' | 'during'];

export interface Moon {
  phase: MoonPhase;
  /** From 0 at new moon to 1 at full moon. */
  illuminatedFraction: number;
  isWaxing: boolean;
}

function getLunarQuarter(time: number): LunarQuarter {
  const { phase } = getMoonIllumination(new Date(time));
  return LUNAR_QUARTERS[Math.floor(phase * LUNAR_QUARTERS.length)] ?? LUNAR_QUARTERS[0];
}

/** Returns the moon on `day`. As in an almanac, a phase such as `full` names only the day on which it occurs. */
export function getMoon(day: ForecastDay): Moon {
  const startQuarter = getLunarQuarter(day.startTime);
  const endQuarter = getLunarQuarter(day.endTime);
  const { fraction, waxing } = getMoonIllumination(new Date(getMiddayTime(day)));
  return {
    phase: startQuarter === endQuarter ? endQuarter.during : endQuarter.start,
    illuminatedFraction: fraction,
    isWaxing: waxing,
  };
}
