import { FORECAST_CACHE_MS, type Forecast } from '@reefcall/core/conditions/forecast';
import { hasErrorCode } from '@reefcall/core/errors';
import type { Site } from '@reefcall/core/sites/site';
import { compact } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';

import { getTypedCollection, type TypedCollection } from '../platform/collections';
import { getDocuments } from '../platform/documents';
import { consumeRateLimit } from '../platform/rateLimit';
import type { ServerServices } from '../services';
import { fetchSourceForecast } from './fetchSourceForecast';

/** `conditionsCache/{siteId}_{geohash}`, so a site that moves misses the cache. A TTL policy deletes it. */
interface CacheEntry {
  forecast: Forecast;
  expiresAt: number;
}

function getCacheCollection(services: ServerServices): TypedCollection<CacheEntry> {
  return getTypedCollection(services.firestore, 'conditionsCache');
}

function getCacheId(site: Site): string {
  return `${site.id}_${site.geohash}`;
}

async function readCachedForecasts(services: ServerServices, sites: Site[]): Promise<Forecast[]> {
  if (sites.length === 0) return [];
  const query = getCacheCollection(services).where(FieldPath.documentId(), 'in', sites.map(getCacheId));
  return getDocuments(await query.get())
    .filter((entry) => entry.expiresAt > services.getCurrentTime())
    .map((entry) => entry.forecast);
}

/** Counts `requestCount` source requests against the limit for all users. Returns false past the limit. */
async function reserveSourceRequests(services: ServerServices, requestCount: number): Promise<boolean> {
  try {
    await consumeRateLimit(services, { limitName: 'conditionsSource', userId: null, requestCount });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'rate_limit_conditionsSource')) return false;
    throw error;
  }
}

async function refreshForecasts(services: ServerServices, sites: Site[]): Promise<Forecast[]> {
  const source = services.conditionsSource;
  if (source === null || sites.length === 0) return [];
  if (!(await reserveSourceRequests(services, sites.length))) return [];

  const forecasts = await Promise.all(
    sites.map(async (site) => {
      const forecast = await fetchSourceForecast(source, site, services.getCurrentTime());
      if (forecast !== null) {
        const expiresAt = forecast.fetchedAt + FORECAST_CACHE_MS;
        await getCacheCollection(services).doc(getCacheId(site)).set({ forecast, expiresAt });
      }
      return forecast;
    }),
  );
  return compact(forecasts);
}

/** Returns the forecast of each of `sites` from the cache or the source, and omits those that are unavailable. */
export async function loadForecasts(services: ServerServices, sites: Site[]): Promise<Forecast[]> {
  const cachedForecasts = await readCachedForecasts(services, sites);
  const uncachedSites = sites.filter((site) => !cachedForecasts.some(({ siteId }) => siteId === site.id));
  return [...cachedForecasts, ...(await refreshForecasts(services, uncachedSites))];
}
