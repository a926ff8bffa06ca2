import { range, uniq } from 'es-toolkit';

import { getGeohash } from '../geo/position';
import { getParentCell } from './cells';
import { type ItemCluster, type MapTile, mergeContents, type TileContents } from './mapTile';

/** The tiles that the phone holds, by cell. */
export type LoadedTiles = ReadonlyMap<string, MapTile>;

/** Returns the loaded tiles whose cell contains or equals `cell`, coarsest first. */
function getEnclosingTiles(cell: string, tiles: LoadedTiles): MapTile[] {
  return range(cell.length + 1).flatMap((precision) => tiles.get(cell.slice(0, precision)) ?? []);
}

/** Returns the coarsest loaded tile that has as much detail for `cell` as the tile of `cell` itself. */
function findSufficientTile(cell: string, tiles: LoadedTiles): MapTile | undefined {
  return getEnclosingTiles(cell, tiles).find(
    (tile) => !tile.clusters.some((cluster) => cell.startsWith(cluster.cell)),
  );
}

function selectTileCell(cell: string, tiles: LoadedTiles): string {
  const parentCell = getParentCell(cell);
  return findSufficientTile(cell, tiles)?.cell ?? (tiles.has(parentCell) ? cell : parentCell);
}

/**
 * Returns the cells whose tiles to listen to: at most one for each of `cells`. A loaded ancestor that lists
 * a cell's items, or shows that it has none, replaces that cell. The parent often does, so it loads first.
 */
export function selectTileCells(cells: string[], tiles: LoadedTiles): string[] {
  return uniq(cells.map((cell) => selectTileCell(cell, tiles)));
}

/** Returns the tiles to draw while the tile of `cell` is loading or unreachable. */
function getFallbackTiles(cell: string, tiles: LoadedTiles): MapTile[] {
  const nearestAncestor = getEnclosingTiles(cell, tiles).at(-1);
  if (nearestAncestor) return [nearestAncestor];
  const descendants = [...tiles.values()].filter((tile) => tile.cell.startsWith(cell));
  return descendants.filter((tile) => getEnclosingTiles(tile.cell, tiles).length === 1);
}

function getCellContents(cell: string, tiles: LoadedTiles): TileContents {
  const sufficientTile = findSufficientTile(cell, tiles);
  const { items, clusters } = sufficientTile ?? mergeContents(getFallbackTiles(cell, tiles));
  // An ancestor's cluster spans several cells, and belongs to the one that contains its centroid.
  const isInCell = (cluster: ItemCluster): boolean =>
    (cell.startsWith(cluster.cell) ? getGeohash(cluster) : cluster.cell).startsWith(cell);
  return { items: items.filter((item) => item.cell.startsWith(cell)), clusters: clusters.filter(isInCell) };
}

/** Returns what is in `cells`. Once the selected tiles are loaded, it counts each item exactly once. */
export function getTileContents(cells: string[], tiles: LoadedTiles): TileContents {
  return mergeContents(cells.map((cell) => getCellContents(cell, tiles)));
}
