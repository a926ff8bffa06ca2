import type { CurrentConditions, CurrentConditionsRequest } from '@reefcall/core/conditions/contracts';
import { HOUR_MS } from '@reefcall/core/time/durations';
import { FieldPath } from 'firebase-admin/firestore';

import type { Caller } from '../platform/authorization';
import { getDocuments } from '../platform/documents';
import type { ServerServices } from '../services';
import { loadForecasts } from './loadForecasts';

export async function getCurrentConditions(
  services: ServerServices,
  _caller: Caller | null,
  { siteIds }: CurrentConditionsRequest,
): Promise<CurrentConditions[]> {
  if (services.conditionsSource === null) return [];

  const sites = getDocuments(
    await services.collections.sites.where(FieldPath.documentId(), 'in', siteIds).get(),
  );
  const visibleSites = sites.filter((site) => !site.hidden);
  const forecasts = await loadForecasts(services, visibleSites);

  const currentTime = services.getCurrentTime();
  return forecasts.map(({ siteId, hours }) => ({
    siteId,
    hours: hours.filter(({ time }) => time > currentTime - HOUR_MS && time <= currentTime + HOUR_MS),
  }));
}
