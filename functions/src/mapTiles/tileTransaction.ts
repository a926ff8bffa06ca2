import { buildLeafTile } from '@reefcall/core/map/buildMapTiles';
import { getCellRange } from '@reefcall/core/map/geohashRanges';
import { countItems, createEmptyTile, getTileId, type MapTile } from '@reefcall/core/map/mapTile';
import { zipWith } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Collections } from '../platform/collections';
import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';
import { readMapItems } from './readMapItems';

/** Returns the stored tile of each of `cells`. A cell with no document has an empty tile. */
export async function readTiles(
  collections: Collections,
  transaction: Transaction,
  cells: string[],
): Promise<MapTile[]> {
  const snapshots = await transaction.getAll(
    ...cells.map((cell) => collections.mapTiles.doc(getTileId(cell))),
  );
  return zipWith(cells, snapshots, (cell, snapshot) => snapshot.data() ?? createEmptyTile(cell));
}

export async function computeLeafTile(
  services: ProjectServices,
  transaction: Transaction,
  cell: string,
): Promise<MapTile> {
  const { start, end } = getCellRange(cell);
  const items = await readMapItems(services, async (query) =>
    getDocuments(
      await transaction.get(
        query.where('geohash', '>=', start).where('geohash', '<', end).orderBy('geohash'),
      ),
    ),
  );
  return buildLeafTile(cell, items);
}

export function writeTile(collections: Collections, transaction: Transaction, tile: MapTile): void {
  const reference = collections.mapTiles.doc(tile.id);
  if (countItems(tile) === 0) transaction.delete(reference);
  else transaction.set(reference, tile);
}
