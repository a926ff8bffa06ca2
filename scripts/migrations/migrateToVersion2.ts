import { rebuildAllMapTiles } from '@reefcall/functions/mapTiles/rebuildAllMapTiles';
import { moveHiddenAvatar, moveHiddenSightingPhotos } from '@reefcall/functions/moderation/moveHiddenPhotos';
import { updateSiteNameCopies } from '@reefcall/functions/moderation/updateSiteNameCopies';
import { iteratePages } from '@reefcall/functions/platform/paging';
import type { ProjectServices } from '@reefcall/functions/services';

/** What version 2 does when a document is hidden, and version 1 does not. */
const HIDING_STEPS = {
  profiles: moveHiddenAvatar,
  sightings: moveHiddenSightingPhotos,
  sites: updateSiteNameCopies,
};

/** Replaces `siteTiles` with `mapTiles`, and applies `HIDING_STEPS` to the hidden documents. It can run again. */
export async function migrateToVersion2(services: ProjectServices): Promise<void> {
  const { firestore } = services;
  await rebuildAllMapTiles(services);
  await firestore.recursiveDelete(firestore.collection('siteTiles'));

  for (const [collectionName, applyStep] of Object.entries(HIDING_STEPS)) {
    for await (const page of iteratePages(firestore.collection(collectionName).where('hidden', '==', true))) {
      for (const { id } of page) await applyStep(services, id);
    }
  }
}
