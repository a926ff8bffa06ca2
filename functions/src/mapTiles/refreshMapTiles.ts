import { getLeafCell } from '@reefcall/core/map/cells';
import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { iteratePages } from '../platform/paging';
import type { ProjectServices } from '../services';
import { rebuildMapTiles } from './rebuildMapTiles';
import { readTiles } from './tileTransaction';

/**
 * Makes the leaf tiles of `geohashes` due, in case the caller fails between its commit and its own rebuild.
 * It reads and then writes, so it goes after the transaction's other reads and before its other writes.
 */
export async function scheduleTileRefresh(
  { collections, getCurrentTime }: ProjectServices,
  transaction: Transaction,
  geohashes: string[],
): Promise<void> {
  for (const tile of await readTiles(collections, transaction, uniq(geohashes.map(getLeafCell)))) {
    transaction.set(collections.mapTiles.doc(tile.id), { ...tile, refreshAt: getCurrentTime() });
  }
}

/** Rebuilds each due leaf tile. Ended items leave the cluster counts, and a series moves to its next date. */
export async function refreshMapTiles(services: ProjectServices): Promise<void> {
  const now = new Date(services.getCurrentTime());
  for await (const page of iteratePages(services.collections.mapTiles.where('refreshAt', '<=', now))) {
    for (const snapshot of page) await rebuildMapTiles(services, [snapshot.data().cell]);
  }
}
