import { getDistanceKm } from '@reefcall/core/geo/position';
import type { Site } from '@reefcall/core/sites/site';
import { createSearchKey } from '@reefcall/core/text/searchKey';

import type { ImportedSite } from './parseRecord';

/** Sources disagree on the position of one reef or wreck by up to this distance. */
const SAME_SITE_DISTANCE_KM = 2;

/**
 * Returns the stored site for each id in `importedSites` that has one: the site with that id, or else one
 * with the same name nearby. A stored site matches at most one imported site.
 */
export function matchStoredSites(importedSites: ImportedSite[], storedSites: Site[]): Map<string, Site> {
  const importedIds = new Set(importedSites.map(({ id }) => id));
  const matches = new Map<string, Site>();
  const unmatchedSitesByName = new Map<string, Set<Site>>();

  for (const site of storedSites) {
    if (importedIds.has(site.id)) {
      matches.set(site.id, site);
    } else {
      const nameKey = createSearchKey(site.name);
      unmatchedSitesByName.set(nameKey, (unmatchedSitesByName.get(nameKey) ?? new Set<Site>()).add(site));
    }
  }

  for (const site of importedSites.filter(({ id }) => !matches.has(id))) {
    const candidates = unmatchedSitesByName.get(createSearchKey(site.name)) ?? new Set<Site>();
    const match = [...candidates].find(
      (candidate) => getDistanceKm(candidate, site) <= SAME_SITE_DISTANCE_KM,
    );
    if (match) {
      matches.set(site.id, match);
      candidates.delete(match);
    }
  }
  return matches;
}
