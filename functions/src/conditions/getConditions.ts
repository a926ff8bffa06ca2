import type { SiteRequest } from '@reefcall/core/conditions/contracts';
import type { Forecast } from '@reefcall/core/conditions/forecast';
import { AppError } from '@reefcall/core/errors';

import type { Caller } from '../platform/authorization';
import { requireVisibleDocument } from '../platform/documents';
import type { ServerServices } from '../services';
import { loadForecasts } from './loadForecasts';

export async function getConditions(
  services: ServerServices,
  _caller: Caller | null,
  { siteId }: SiteRequest,
): Promise<Forecast> {
  const site = requireVisibleDocument(await services.collections.sites.doc(siteId).get());
  const [forecast] = await loadForecasts(services, [site]);
  if (forecast === undefined)
    throw new AppError('conditions_unavailable', `No forecast for siteId=${siteId}`);
  return forecast;
}
