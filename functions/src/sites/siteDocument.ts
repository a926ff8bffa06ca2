import type { Site } from '@reefcall/core/sites/site';
import { createSiteSearchTerms } from '@reefcall/core/sites/siteSearch';

import { describeLocation } from '../locations/describeLocation';

export type DerivedSiteFields = Pick<Site, 'geohash' | 'timeZone' | 'region' | 'searchTerms'>;

/** The fields of a new site that only reviews and moderation change. */
export const INITIAL_SITE_STATE: Pick<Site, 'ratingAvg' | 'ratingCount' | 'ratingDistribution' | 'hidden'> = {
  ratingAvg: 0,
  ratingCount: 0,
  ratingDistribution: [0, 0, 0, 0, 0],
  hidden: false,
};

export async function deriveSiteFields(site: Pick<Site, 'name' | 'lat' | 'lng'>): Promise<DerivedSiteFields> {
  return { ...(await describeLocation(site)), searchTerms: createSiteSearchTerms(site.name) };
}
