import type { Reading } from '@reefcall/core/conditions/forecast';
import type { ForecastDay } from '@reefcall/core/conditions/forecastDays';
import type { Position } from '@reefcall/core/geo/position';
import { DAY_MS, HOUR_MS } from '@reefcall/core/time/durations';
import type { ConditionsSource } from '@reefcall/functions/conditions/conditionsSource';
import { range, round } from 'es-toolkit';

type CompleteReading = Record<keyof Reading, number>;

const YEAR_MS = 365.25 * DAY_MS;
const TIDAL_PERIOD_MS = 12.42 * HOUR_MS;
const WEATHER_PERIOD_MS = 4.7 * DAY_MS;
/** The time of year when northern seas are warmest: late August. */
const WARMEST_SEA_OFFSET_MS = 235 * DAY_MS;
/** The solar time of the strongest sea breeze. */
const SEA_BREEZE_OFFSET_MS = 15.5 * HOUR_MS;

/** Returns a value from -1 to 1 that peaks when `time` is a multiple of `periodMs`. */
function getOscillation(time: number, periodMs: number): number {
  return Math.cos((2 * Math.PI * time) / periodMs);
}

function createHour({ lat, lng }: Position, time: number): CompleteReading {
  const latitudeFactor = Math.sin((lat * Math.PI) / 180);
  const season = getOscillation(time - WARMEST_SEA_OFFSET_MS, YEAR_MS);
  const seaBreeze = getOscillation(time + (lng / 360) * DAY_MS - SEA_BREEZE_OFFSET_MS, DAY_MS);
  const weather = getOscillation(time + (lat + lng) * 5 * HOUR_MS, WEATHER_PERIOD_MS);
  const tidalStream = getOscillation(time + lng * HOUR_MS, TIDAL_PERIOD_MS);
  // From 0.75 to 1.25, so neighbouring sites differ.
  const exposure = 1 + 0.25 * Math.sin(lat * 91 + lng * 57);

  const windSpeedKn = 8 + 5 * Math.abs(latitudeFactor) + 4 * weather + 2.5 * seaBreeze;
  const prevailingWindDeg = Math.abs(lat) < 25 ? 85 : 290;
  const floodDirectionDeg = 160 * (exposure - 0.75);
  return {
    time,
    waterTempC: round(
      Math.max(-1.5, 29.5 - 28 * latitudeFactor ** 2 + 5.5 * latitudeFactor * season + 0.3 * seaBreeze),
      1,
    ),
    waveHeightM: round(exposure * (0.15 + 0.003 * windSpeedKn ** 2), 2),
    currentSpeedKn: round(exposure * (0.1 + 0.9 * Math.abs(tidalStream)), 2),
    currentDirDeg: Math.round(floodDirectionDeg + (tidalStream < 0 ? 180 : 0)),
    windSpeedKn: round(windSpeedKn, 1),
    windDirDeg: Math.round(prevailingWindDeg + 40 * weather + 15 * seaBreeze),
  };
}

function createHours(position: Position, day: ForecastDay): CompleteReading[] {
  return range(day.startTime, day.endTime, HOUR_MS).map((time) => createHour(position, time));
}

function createDailyPeaks(position: Position, day: ForecastDay): CompleteReading {
  const hours = createHours(position, day);
  const findPeakHour = (field: keyof Reading): CompleteReading =>
    hours.reduce((peakHour, hour) => (hour[field] > peakHour[field] ? hour : peakHour));
  const { currentSpeedKn, currentDirDeg } = findPeakHour('currentSpeedKn');
  const { waterTempC } = findPeakHour('waterTempC');
  return { ...findPeakHour('waveHeightM'), time: day.startTime, waterTempC, currentSpeedKn, currentDirDeg };
}

/** Returns a source of invented readings that depend only on the position and the hour. */
export function createFakeConditionsSource(): ConditionsSource {
  return {
    fetchForecast: async ({ position, days }) => ({
      hours: days.flatMap((day) => createHours(position, day)),
      daily: days.slice(1).map((day) => createDailyPeaks(position, day)),
    }),
  };
}
