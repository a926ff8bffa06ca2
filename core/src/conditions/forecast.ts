import { z } from 'zod';

import { HOUR_MS, MINUTE_MS } from '../time/durations';

export const FORECAST_CACHE_MS = 30 * MINUTE_MS;

const directionSchema = z.number().min(0).max(360).nullable();
const magnitudeSchema = z.number().nonnegative().nullable();

/** One hour, or the peaks of one day. A value is null where the source has none, as for waves in a quarry. */
export const readingSchema = z.object({
  /** The start of the hour or day. */
  time: z.int(),
  waterTempC: z.number().nullable(),
  waveHeightM: magnitudeSchema,
  currentSpeedKn: magnitudeSchema,
  /** The bearing that the current flows towards. */
  currentDirDeg: directionSchema,
  windSpeedKn: magnitudeSchema,
  /** The bearing that the wind blows from. */
  windDirDeg: directionSchema,
});
export type Reading = z.infer<typeof readingSchema>;

export interface Forecast {
  siteId: string;
  fetchedAt: number;
  /** Every hour of today and the next five days at the site. */
  hours: Reading[];
  /** The five days after today. */
  daily: Reading[];
}

/** Returns the entry of `hours` that contains `time`, or null, so an old hour is never shown as current. */
export function findHourAt(hours: Reading[], time: number): Reading | null {
  return hours.find((hour) => hour.time <= time && time < hour.time + HOUR_MS) ?? null;
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export function getCompassPoint(bearingDeg: number): string {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearingDeg / sectorDeg)] ?? 'N';
}
