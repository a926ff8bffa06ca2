import type { Site } from '@reefcall/core/sites/site';
import { compact } from 'es-toolkit';

import type { DocumentChange } from '../platform/defineTrigger';
import { iteratePages } from '../platform/paging';
import type { ProjectServices } from '../services';
import { rebuildMapTiles } from './rebuildMapTiles';

/** Rebuilds the tiles at the old and new position of a document. */
export function updateMapTiles(
  services: ProjectServices,
  { before, after }: DocumentChange<{ geohash: string }>,
): Promise<void> {
  return rebuildMapTiles(services, compact([before?.geohash, after?.geohash]));
}

/** Skips imported sites, because an import writes thousands and then rebuilds the tiles once. */
export async function updateSiteTiles(
  services: ProjectServices,
  change: DocumentChange<Site>,
): Promise<void> {
  if ((change.after ?? change.before)?.source === 'community') await updateMapTiles(services, change);
}

/** Takes ended Beacons and events out of the cluster counts, and moves each series to its next date. */
export async function refreshMapTiles(services: ProjectServices): Promise<void> {
  const dueTiles = services.collections.mapTiles.where(
    'refreshAt',
    '<=',
    new Date(services.getCurrentTime()),
  );
  for await (const page of iteratePages(dueTiles)) {
    for (const snapshot of page) await rebuildMapTiles(services, [snapshot.data().cell]);
  }
}
