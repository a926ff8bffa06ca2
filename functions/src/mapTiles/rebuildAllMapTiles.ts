import { encodeDocument } from '@reefcall/core/documents/encoding';
import { buildParentTile, buildMapTiles } from '@reefcall/core/map/buildMapTiles';
import { getChildCells, MAX_CELL_PRECISION } from '@reefcall/core/map/cells';
import { getChangedCells } from '@reefcall/core/map/mapItem';
import { getTileId, type MapTile } from '@reefcall/core/map/mapTile';
import { isEqual, union } from 'es-toolkit';
import type { BulkWriter, DocumentReference, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { iteratePages } from '../platform/paging';
import type { ProjectServices } from '../services';
import { readMapItems } from './readMapItems';
import { rebuildMapTiles } from './rebuildMapTiles';
import { computeLeafTile, readTiles, writeTile } from './tileTransaction';

type TileSnapshot = QueryDocumentSnapshot<MapTile>;

async function readStoredTiles({ collections }: ProjectServices): Promise<Map<string, TileSnapshot>> {
  const snapshots = new Map<string, TileSnapshot>();
  for await (const page of iteratePages(collections.mapTiles)) {
    for (const snapshot of page) snapshots.set(snapshot.data().cell, snapshot);
  }
  return snapshots;
}

async function readAllPages<Document>(query: Query<Document>): Promise<Document[]> {
  const documents: Document[] = [];
  for await (const page of iteratePages(query)) documents.push(...page.map((snapshot) => snapshot.data()));
  return documents;
}

/** Replaces `stored` with `tile`, and rejects if the document has changed since `stored` was read. */
function replaceTile(
  writer: BulkWriter,
  reference: DocumentReference<MapTile>,
  stored: TileSnapshot | undefined,
  tile: MapTile | undefined,
): Promise<unknown> {
  if (!tile) return writer.delete(reference, { lastUpdateTime: stored?.updateTime });
  if (!stored) return writer.create(reference, tile);
  return writer.update(reference, encodeDocument(tile), { lastUpdateTime: stored.updateTime });
}

/** Recomputes one tile from its documents or from all of its stored children. */
function recomputeTile(services: ProjectServices, cell: string): Promise<void> {
  const { firestore, collections } = services;
  return firestore.runTransaction(async (transaction) => {
    const tile =
      cell.length === MAX_CELL_PRECISION
        ? await computeLeafTile(services, transaction, cell)
        : buildParentTile(cell, await readTiles(collections, transaction, getChildCells(cell)));
    writeTile(collections, transaction, tile);
  });
}

/** Writes the tiles that differ. A tile that changed after it was read is recomputed instead. */
async function replaceTiles(
  services: ProjectServices,
  storedTiles: Map<string, TileSnapshot>,
  tiles: Map<string, MapTile>,
): Promise<void> {
  const changedCells = union([...storedTiles.keys()], [...tiles.keys()]).filter(
    (cell) => !isEqual(storedTiles.get(cell)?.data(), tiles.get(cell)),
  );

  const writer = services.firestore.bulkWriter();
  const failedCells: string[] = [];
  const replaceCell = (cell: string): Promise<unknown> => {
    const reference = services.collections.mapTiles.doc(getTileId(cell));
    return replaceTile(writer, reference, storedTiles.get(cell), tiles.get(cell)).catch(() =>
      failedCells.push(cell),
    );
  };
  for (let precision = MAX_CELL_PRECISION; precision >= 0; precision -= 1) {
    const writes = changedCells.filter((cell) => cell.length === precision).map(replaceCell);
    await Promise.all([...writes, writer.flush()]);
  }
  await writer.close();
  // Children come before their parents.
  for (const cell of failedCells) await recomputeTile(services, cell);
}

/** Rebuilds all tiles from the documents. It is safe while other writes go on. */
export async function rebuildAllMapTiles(services: ProjectServices): Promise<void> {
  const storedTiles = await readStoredTiles(services);
  const items = await readMapItems(services, readAllPages);
  await replaceTiles(services, storedTiles, new Map(buildMapTiles(items).map((tile) => [tile.cell, tile])));

  // A document that left the map before its tiles existed changed no tile, so only a second read finds it.
  const currentItems = await readMapItems(services, readAllPages);
  for (const cell of getChangedCells(items, currentItems)) await rebuildMapTiles(services, [cell]);
}
