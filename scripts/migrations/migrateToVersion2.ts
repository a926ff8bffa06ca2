import { rebuildAllMapTiles } from '@reefcall/functions/mapTiles/rebuildAllMapTiles';
import type { ProjectServices } from '@reefcall/functions/services';

/** Replaces `siteTiles` with `mapTiles`. Both are derived from other documents, so it can run again. */
export async function migrateToVersion2(services: ProjectServices): Promise<void> {
  await rebuildAllMapTiles(services);
  await services.firestore.recursiveDelete(services.firestore.collection('siteTiles'));
}
