import {
  buildLeafTile,
  countSites,
  createTile,
  MAX_LEAF_SITE_COUNT,
} from '@reefcall/core/map/buildSiteTiles';
import { getCellRange } from '@reefcall/core/map/geohashRanges';
import { getTileId, type SiteTile } from '@reefcall/core/map/siteTile';
import { zipWith } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Collections } from '../platform/collections';
import { getDocuments } from '../platform/documents';

/** Returns the stored tile of each of `cells`. A cell with no document has an empty tile. */
export async function readTiles(
  collections: Collections,
  transaction: Transaction,
  cells: string[],
): Promise<SiteTile[]> {
  const snapshots = await transaction.getAll(
    ...cells.map((cell) => collections.siteTiles.doc(getTileId(cell))),
  );
  return zipWith(cells, snapshots, (cell, snapshot) => snapshot.data() ?? createTile(cell));
}

export async function computeLeafTile(
  collections: Collections,
  transaction: Transaction,
  cell: string,
): Promise<SiteTile> {
  const { start, end } = getCellRange(cell);
  const sites = await transaction.get(
    collections.sites
      .where('hidden', '==', false)
      .where('geohash', '>=', start)
      .where('geohash', '<', end)
      .limit(MAX_LEAF_SITE_COUNT),
  );
  return buildLeafTile(cell, getDocuments(sites));
}

export function writeTile(collections: Collections, transaction: Transaction, tile: SiteTile): void {
  const reference = collections.siteTiles.doc(tile.id);
  if (countSites(tile) === 0) transaction.delete(reference);
  else transaction.set(reference, tile);
}
