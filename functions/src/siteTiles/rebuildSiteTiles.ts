import {
  buildLeafTile,
  buildParentTile,
  countSites,
  MAX_LEAF_SITE_COUNT,
} from '@reefcall/core/map/buildSiteTiles';
import { getChildCells, MAX_CELL_PRECISION } from '@reefcall/core/map/cells';
import { getCellRange } from '@reefcall/core/map/geohashRanges';
import type { SiteTile } from '@reefcall/core/map/siteTile';
import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Collections } from '../platform/collections';
import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';

async function computeTile(
  collections: Collections,
  transaction: Transaction,
  cell: string,
): Promise<SiteTile> {
  if (cell.length < MAX_CELL_PRECISION) {
    // Reading by id locks only the children, so transactions on different tiles cannot deadlock.
    const references = getChildCells(cell).map((childCell) => collections.siteTiles.doc(childCell));
    const snapshots = await transaction.getAll(...references);
    const childTiles = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
    return buildParentTile(cell, childTiles);
  }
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

function rebuildTile({ firestore, collections }: ProjectServices, cell: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const tile = await computeTile(collections, transaction, cell);
    const reference = collections.siteTiles.doc(tile.id);
    if (countSites(tile) === 0) transaction.delete(reference);
    else transaction.set(reference, tile);
  });
}

/**
 * Recomputes every tile that contains one of `geohashes`. Call it after a site's change is committed, with
 * the site's old and new geohash.
 *
 * Each tile has its own transaction, from the leaf up. The last transaction on a tile therefore reads the
 * final state of its children, whatever the order of concurrent calls.
 */
export async function rebuildSiteTiles(services: ProjectServices, geohashes: string[]): Promise<void> {
  for (let precision = MAX_CELL_PRECISION; precision >= 0; precision -= 1) {
    const cells = geohashes
      .filter(({ length }) => length >= precision)
      .map((hash) => hash.slice(0, precision));
    for (const cell of uniq(cells)) await rebuildTile(services, cell);
  }
}
