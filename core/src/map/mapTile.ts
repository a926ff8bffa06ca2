import { sumBy } from 'es-toolkit';

import { ROOT_CELL } from './cells';
import type { Cluster } from './cluster';
import type { MapItem } from './mapItem';

/** The items of one category in one child cell of a tile. */
export interface ItemCluster extends Cluster {
  cell: string;
  /** The item with the lowest rank, which represents the cluster in a list. */
  topItem: MapItem;
  /** When the last item ends. Null for sites. */
  endTime: number | null;
}

export interface TileContents {
  items: MapItem[];
  clusters: ItemCluster[];
}

/** `mapTiles/{id}`: the visible sites and the active Beacons and events of one cell. An empty cell has no document. */
export interface MapTile extends TileContents {
  id: string;
  cell: string;
  /** When the server must rebuild a leaf tile, which is usually when its first item ends. */
  refreshAt: number | null;
}

/** A document id cannot be empty. No geohash contains an "o". */
const ROOT_TILE_ID = 'root';

export function getTileId(cell: string): string {
  return cell === ROOT_CELL ? ROOT_TILE_ID : cell;
}

export function createEmptyTile(cell: string): MapTile {
  return { id: getTileId(cell), cell, items: [], clusters: [], refreshAt: null };
}

export function countItems({ items, clusters }: TileContents): number {
  return items.length + sumBy(clusters, (cluster) => cluster.count);
}

export function mergeContents(contents: TileContents[]): TileContents {
  return {
    items: contents.flatMap(({ items }) => items),
    clusters: contents.flatMap(({ clusters }) => clusters),
  };
}

/** Returns the listed items and the top item of each cluster. */
export function getKnownItems({ items, clusters }: TileContents): MapItem[] {
  return [...items, ...clusters.map(({ topItem }) => topItem)];
}
