import type { Site } from '@reefcall/core/sites/site';

import { copyToQueryResults } from '../platform/paging';
import type { ProjectServices } from '../services';

/** The field of each collection that holds a copy of a site's name. */
const SITE_NAME_FIELDS = {
  beacons: 'locationName',
  events: 'locationName',
  reviews: 'siteName',
  sightings: 'siteName',
};

function getPublicName(site: Site): string {
  return site.hidden ? site.region : site.name;
}

/** Sets each copy of the name of `siteId` to its region while it is hidden, and to its name otherwise. */
export async function updateSiteNameCopies(services: ProjectServices, siteId: string): Promise<void> {
  for (const [collectionName, field] of Object.entries(SITE_NAME_FIELDS)) {
    await copyToQueryResults(
      services.collections.sites.doc(siteId),
      services.firestore.collection(collectionName).where('siteId', '==', siteId),
      (site) => ({ [field]: getPublicName(site) }),
    );
  }
}
