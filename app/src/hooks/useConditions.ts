import {
  getConditionsContract,
  getCurrentConditionsContract,
  getTidesContract,
  MAX_SITES_PER_CONDITIONS_REQUEST,
} from '@reefcall/core/conditions/contracts';
import { findHourAt, type Forecast, type Reading } from '@reefcall/core/conditions/forecast';
import type { TidePrediction } from '@reefcall/core/conditions/tides';
import type { Site } from '@reefcall/core/sites/site';
import { HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { useIsFetching } from '@tanstack/react-query';

import { callFunction } from '../api/callFunction';
import { joinDetails } from '../format/text';
import type { UnitFormatters } from '../format/unitFormatters';
import { useServices } from '../services/appServices';
import type { Resource } from './query/resource';
import { useRequest } from './query/useRequest';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

const FORECAST_STALE_TIME_MS = 10 * MINUTE_MS;

/** `geohash` is part of each query key, so moving a site refetches its forecast and tides. */
type SiteKey = Pick<Site, 'id' | 'geohash'>;

/** A cached forecast that has no hour at `currentTime` counts as absent. */
export function useForecast({ id, geohash }: SiteKey, currentTime: number): Resource<Forecast> {
  const { firebase } = useServices();
  const queryKey = ['conditions', 'forecast', id, geohash];
  const isFetching = useIsFetching({ queryKey }) > 0;
  const forecast = useRequest({
    queryKey,
    fetchData: () => callFunction(firebase, getConditionsContract, { siteId: id }),
    staleTimeMs: FORECAST_STALE_TIME_MS,
  });

  const hasEnded = forecast.data !== undefined && findHourAt(forecast.data.hours, currentTime) === null;
  return hasEnded ? { ...forecast, data: undefined, status: isFetching ? 'loading' : 'error' } : forecast;
}

/** The data is null when no tide station is in range. */
export function useTides({ id, geohash }: SiteKey): Resource<TidePrediction | null> {
  const { firebase } = useServices();
  return useRequest({
    queryKey: ['conditions', 'tides', id, geohash],
    fetchData: () => callFunction(firebase, getTidesContract, { siteId: id }),
    staleTimeMs: HOUR_MS,
  });
}

function formatSummary({ waterTempC, waveHeightM }: Reading, formatters: UnitFormatters): string {
  return joinDetails([
    waterTempC !== null && formatters.formatTemperature(waterTempC),
    waveHeightM !== null && `waves ${formatters.formatLength(waveHeightM)}`,
  ]);
}

/**
 * Returns text such as "24 °C · waves 0.4 m" by site id, from one request for the first ten of `siteIds`.
 * A site with no reading for the current hour has no entry.
 */
export function useConditionsSummaries(siteIds: string[]): Partial<Record<string, string>> {
  const { firebase } = useServices();
  const formatters = useFormatters();
  const currentTime = useCurrentTime();
  const requestedIds = siteIds.slice(0, MAX_SITES_PER_CONDITIONS_REQUEST).sort();
  const { data: conditions = [] } = useRequest({
    queryKey: ['conditions', 'current', requestedIds],
    fetchData: () => callFunction(firebase, getCurrentConditionsContract, { siteIds: requestedIds }),
    enabled: requestedIds.length > 0,
    staleTimeMs: FORECAST_STALE_TIME_MS,
    keepsPreviousData: true,
  });

  return Object.fromEntries(
    conditions.flatMap(({ siteId, hours }) => {
      const reading = findHourAt(hours, currentTime);
      return reading ? [[siteId, formatSummary(reading, formatters)]] : [];
    }),
  );
}
