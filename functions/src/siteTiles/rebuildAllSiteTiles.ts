import { buildParentTile, buildSiteTiles, type IndexedSite } from '@reefcall/core/map/buildSiteTiles';
import { getChildCells, MAX_CELL_PRECISION } from '@reefcall/core/map/cells';
import { getTileId, type SiteTile } from '@reefcall/core/map/siteTile';
import { isEqual, pick, union } from 'es-toolkit';
import type { BulkWriter, DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { iteratePages } from '../platform/paging';
import type { ProjectServices } from '../services';
import { computeLeafTile, readTiles, writeTile } from './tileTransaction';

type TileSnapshot = QueryDocumentSnapshot<SiteTile>;

async function readStoredTiles({ collections }: ProjectServices): Promise<Map<string, TileSnapshot>> {
  const snapshots = new Map<string, TileSnapshot>();
  for await (const page of iteratePages(collections.siteTiles)) {
    for (const snapshot of page) snapshots.set(snapshot.data().cell, snapshot);
  }
  return snapshots;
}

async function computeAllTiles({ collections }: ProjectServices): Promise<Map<string, SiteTile>> {
  const sites: IndexedSite[] = [];
  for await (const page of iteratePages(collections.sites.where('hidden', '==', false))) {
    sites.push(...page.map((snapshot) => snapshot.data()));
  }
  return new Map(buildSiteTiles(sites).map((tile) => [tile.cell, tile]));
}

/** Replaces `stored` with `tile`, and rejects if the document has changed since `stored` was read. */
function replaceTile(
  writer: BulkWriter,
  reference: DocumentReference<SiteTile>,
  stored: TileSnapshot | undefined,
  tile: SiteTile | undefined,
): Promise<unknown> {
  if (!tile) return writer.delete(reference, { lastUpdateTime: stored?.updateTime });
  if (!stored) return writer.create(reference, tile);
  return writer.update(reference, pick(tile, ['sites', 'clusters']), { lastUpdateTime: stored.updateTime });
}

/** Recomputes one tile from its sites or from all of its stored children. */
function recomputeTile({ firestore, collections }: ProjectServices, cell: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const tile =
      cell.length === MAX_CELL_PRECISION
        ? await computeLeafTile(collections, transaction, cell)
        : buildParentTile(cell, await readTiles(collections, transaction, getChildCells(cell)));
    writeTile(collections, transaction, tile);
  });
}

/** Rebuilds all tiles. It reads each site and tile once, and writes only the tiles that differ. */
export async function rebuildAllSiteTiles(services: ProjectServices): Promise<void> {
  // Tiles are read before sites, so a site that is saved during the rebuild fails a precondition below.
  const storedTiles = await readStoredTiles(services);
  const tiles = await computeAllTiles(services);
  const changedCells = union([...storedTiles.keys()], [...tiles.keys()]).filter(
    (cell) => !isEqual(storedTiles.get(cell)?.data(), tiles.get(cell)),
  );

  const writer = services.firestore.bulkWriter();
  const failedCells: string[] = [];
  const replaceCell = (cell: string): Promise<unknown> => {
    const reference = services.collections.siteTiles.doc(getTileId(cell));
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
