import { buildParentTile, replaceChildTile } from '@reefcall/core/map/buildMapTiles';
import { getChildCells, getLeafCell, getParentCell, ROOT_CELL } from '@reefcall/core/map/cells';
import type { MapTile } from '@reefcall/core/map/mapTile';
import { differenceWith, isEqual, range, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ProjectServices } from '../services';
import { computeLeafTile, readTiles, writeTile } from './tileTransaction';

/** Twice Firestore's default, because concurrent calls contend for the root tile. */
const MAX_ATTEMPT_COUNT = 10;

function getAncestorCells(cell: string): string[] {
  return range(cell.length).map((precision) => cell.slice(0, precision));
}

async function updateBranches(
  services: ProjectServices,
  transaction: Transaction,
  leafCells: string[],
): Promise<void> {
  const { collections } = services;
  const ancestors = await readTiles(collections, transaction, uniq(leafCells.flatMap(getAncestorCells)));
  const tiles = new Map(ancestors.map((tile) => [tile.cell, tile]));

  async function computeFromChildren(cell: string): Promise<MapTile> {
    const storedChildren = await readTiles(collections, transaction, getChildCells(cell));
    return buildParentTile(
      cell,
      storedChildren.map((child) => tiles.get(child.cell) ?? child),
    );
  }

  async function updateBranch(tile: MapTile): Promise<void> {
    tiles.set(tile.cell, tile);
    if (tile.cell === ROOT_CELL) return;
    const parent = tiles.get(getParentCell(tile.cell)) as MapTile;
    await updateBranch(replaceChildTile(parent, tile) ?? (await computeFromChildren(parent.cell)));
  }

  for (const cell of leafCells) await updateBranch(await computeLeafTile(services, transaction, cell));
  for (const tile of differenceWith([...tiles.values()], ancestors, isEqual))
    writeTile(collections, transaction, tile);
}

/**
 * Updates every tile that contains one of `geohashes`. Call it after a document's change is committed, with
 * the document's old and new geohash.
 *
 * One transaction recomputes each leaf from its documents and replaces that branch in its ancestors, so calls
 * can repeat, overlap and arrive in any order.
 */
export async function rebuildMapTiles(services: ProjectServices, geohashes: string[]): Promise<void> {
  const leafCells = uniq(geohashes.map(getLeafCell));
  if (leafCells.length === 0) return;

  await services.firestore.runTransaction((transaction) => updateBranches(services, transaction, leafCells), {
    maxAttempts: MAX_ATTEMPT_COUNT,
  });
}
