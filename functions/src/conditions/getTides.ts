import type { SiteRequest } from '@reefcall/core/conditions/contracts';
import type { TidePrediction } from '@reefcall/core/conditions/tides';

import type { Caller } from '../platform/authorization';
import { requireVisibleDocument } from '../platform/documents';
import type { ServerServices } from '../services';

export async function getTides(
  services: ServerServices,
  _caller: Caller | null,
  { siteId }: SiteRequest,
): Promise<TidePrediction | null> {
  const site = requireVisibleDocument(await services.collections.sites.doc(siteId).get());
  // All functions share one bundle, so a static import would load the tide database on every cold start.
  const { predictTides } = await import('./predictTides');
  return predictTides(site, services.getCurrentTime());
}
