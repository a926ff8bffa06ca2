import type { DeleteSiteInput } from '@reefcall/core/sites/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import { rebuildMapTiles } from '../mapTiles/rebuildMapTiles';
import { scheduleTileRefresh } from '../mapTiles/refreshMapTiles';
import { assertEditable } from '../platform/authorization';
import type { ProjectServices } from '../services';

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

  const geohashes = await services.firestore.runTransaction(async (transaction) => {
    const site = (await transaction.get(reference)).data();
    if (!site) return [];
    assertEditable(site, site.createdBy, user);
    await scheduleTileRefresh(services, transaction, [site.geohash]);
    transaction.delete(reference);
    return [site.geohash];
  });

  await rebuildMapTiles(services, geohashes);
}
