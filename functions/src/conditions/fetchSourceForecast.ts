import { readingSchema, type Forecast } from '@reefcall/core/conditions/forecast';
import { FORECAST_DAY_COUNT, getForecastDays } from '@reefcall/core/conditions/forecastDays';
import type { Site } from '@reefcall/core/sites/site';
import { SECOND_MS } from '@reefcall/core/time/durations';
import { withTimeout } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { ConditionsSource } from './conditionsSource';

/** Below the app's request timeout, so a slow site does not fail a request for several sites. */
export const SOURCE_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_HOURS_PER_DAY = 25;

const sourceForecastSchema = z.object({
  hours: z
    .array(readingSchema)
    .min(1)
    .max(FORECAST_DAY_COUNT * MAX_HOURS_PER_DAY),
  daily: z.array(readingSchema).max(FORECAST_DAY_COUNT - 1),
});

/** Returns the forecast for `site`, or null when `source` fails, times out or returns invalid data. */
export async function fetchSourceForecast(
  source: ConditionsSource,
  site: Pick<Site, 'id' | 'lat' | 'lng' | 'timeZone'>,
  currentTime: number,
): Promise<Forecast | null> {
  const request = {
    position: { lat: site.lat, lng: site.lng },
    days: getForecastDays(currentTime, site.timeZone),
    signal: AbortSignal.timeout(SOURCE_TIMEOUT_MS),
  };
  try {
    const response = await withTimeout(() => source.fetchForecast(request), SOURCE_TIMEOUT_MS);
    return { siteId: site.id, fetchedAt: currentTime, ...sourceForecastSchema.parse(response) };
  } catch (error) {
    logger.warn(`ConditionsSource.fetchForecast failed for siteId=${site.id}`, error);
    return null;
  }
}
