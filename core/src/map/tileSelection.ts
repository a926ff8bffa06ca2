import { range, uniq } from 'es-toolkit';

import { getGeohash, type Position } from '../geo/position';
import type { SiteTile } from './siteTile';

/** The tiles that the phone holds, by cell. */
export type LoadedTiles = ReadonlyMap<string, SiteTile>;
export type TileContents = Pick<SiteTile, 'sites' | 'clusters'>;

/** Returns the loaded tiles whose cell contains or equals `cell`, coarsest first. */
function getEnclosingTiles(cell: string, tiles: LoadedTiles): SiteTile[] {
  return range(cell.length + 1).flatMap((precision) => tiles.get(cell.slice(0, precision)) ?? []);
}

/** Returns the coarsest loaded tile that has as much detail for `cell` as the tile of `cell` itself. */
function findSufficientTile(cell: string, tiles: LoadedTiles): SiteTile | undefined {
  return getEnclosingTiles(cell, tiles).find(
    (tile) => !tile.clusters.some((cluster) => cell.startsWith(cluster.cell)),
  );
}

/**
 * Returns the cells whose tiles to listen to: at most one for each of `cells`. A loaded ancestor that lists
 * a cell's sites, or shows that it has none, replaces that cell, so zooming into it costs no read.
 */
export function selectTileCells(cells: string[], tiles: LoadedTiles): string[] {
  return uniq(cells.map((cell) => findSufficientTile(cell, tiles)?.cell ?? cell));
}

/** Returns the tiles to draw while the tile of `cell` is loading or unreachable. */
function getFallbackTiles(cell: string, tiles: LoadedTiles): SiteTile[] {
  const nearestAncestor = getEnclosingTiles(cell, tiles).at(-1);
  if (nearestAncestor) return [nearestAncestor];
  const descendants = [...tiles.values()].filter((tile) => tile.cell.startsWith(cell));
  return descendants.filter((tile) => getEnclosingTiles(tile.cell, tiles).length === 1);
}

function getCellContents(cell: string, tiles: LoadedTiles): TileContents {
  const sufficientTile = findSufficientTile(cell, tiles);
  const sourceTiles = sufficientTile ? [sufficientTile] : getFallbackTiles(cell, tiles);
  const isInCell = (position: Position): boolean => getGeohash(position).startsWith(cell);
  return {
    sites: sourceTiles.flatMap((tile) => tile.sites).filter(isInCell),
    clusters: sourceTiles.flatMap((tile) => tile.clusters).filter(isInCell),
  };
}

/** Returns what to draw in `cells`. Once the selected tiles are loaded, it counts each site exactly once. */
export function getTileContents(cells: string[], tiles: LoadedTiles): TileContents {
  const contents = cells.map((cell) => getCellContents(cell, tiles));
  return {
    sites: contents.flatMap(({ sites }) => sites),
    clusters: contents.flatMap(({ clusters }) => clusters),
  };
}
