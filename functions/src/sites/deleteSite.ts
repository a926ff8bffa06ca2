import type { DeleteSiteInput } from '@reefcall/core/sites/contracts';
import type { UserAccount } from '@reefcall/core/users/user';
import { compact } from 'es-toolkit';

import { assertEditable } from '../platform/authorization';
import type { ProjectServices } from '../services';
import { rebuildMapTiles } from '../mapTiles/rebuildMapTiles';

/**
 * Deletes a site that `user` created. A repeated call succeeds. Events, Beacons, sightings and reviews at
 * the site remain, with their own copy of its name and position.
 */
export async function deleteSite(
  services: ProjectServices,
  user: UserAccount,
  input: DeleteSiteInput,
): Promise<void> {
  const reference = services.collections.sites.doc(input.siteId);

  const storedGeohash = await services.firestore.runTransaction(async (transaction) => {
    const site = (await transaction.get(reference)).data();
    if (!site) return null;
    assertEditable(site, site.createdBy, user);
    transaction.delete(reference);
    return site.geohash;
  });

  await rebuildMapTiles(services, compact([storedGeohash, input.previousGeohash]));
}
