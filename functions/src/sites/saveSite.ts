import type { SaveSiteInput } from '@reefcall/core/sites/contracts';
import type { Site } from '@reefcall/core/sites/site';
import type { UserAccount } from '@reefcall/core/users/user';

import { rebuildMapTiles } from '../mapTiles/rebuildMapTiles';
import { scheduleTileRefresh } from '../mapTiles/refreshMapTiles';
import { assertEditable } from '../platform/authorization';
import { createDocumentId, requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { deriveSiteFields, INITIAL_SITE_STATE } from './siteDocument';

/** Creates a community site, or edits one that `user` created. A repeated create edits the first result. */
export async function saveSite(
  services: ProjectServices,
  user: UserAccount,
  input: SaveSiteInput,
): Promise<Site> {
  const reference = services.collections.sites.doc(
    input.siteId ?? createDocumentId(user.id, input.requestId),
  );
  const fields = { ...input.fields, ...(await deriveSiteFields(input.fields)) };

  const { site, geohashes } = await services.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (input.siteId === null && !snapshot.exists) {
      const newSite: Site = {
        ...fields,
        ...INITIAL_SITE_STATE,
        id: reference.id,
        source: 'community',
        createdBy: user.id,
        attribution: null,
        createdAt: services.getCurrentTime(),
      };
      await scheduleTileRefresh(services, transaction, [fields.geohash]);
      transaction.create(reference, newSite);
      return { site: newSite, geohashes: [fields.geohash] };
    }

    const storedSite = requireDocument(snapshot);
    assertEditable(storedSite, storedSite.createdBy, user);
    const bothGeohashes = [storedSite.geohash, fields.geohash];
    await scheduleTileRefresh(services, transaction, bothGeohashes);
    transaction.update(reference, fields);
    return { site: { ...storedSite, ...fields }, geohashes: bothGeohashes };
  });

  await rebuildMapTiles(services, geohashes);
  return site;
}
