import { compact, groupBy, partition, sortBy } from 'es-toolkit';

import { getParentCell, MAX_CELL_PRECISION } from './cells';
import { createPointCluster, mergeClusters } from './cluster';
import { getItemCategory, getItemEndTime, getItemKey, getItemRank, type MapItem } from './mapItem';
import {
  countItems,
  createEmptyTile,
  getKnownItems,
  type ItemCluster,
  type MapTile,
  mergeContents,
  type TileContents,
} from './mapTile';
import type { PinKind } from './pins';

/** A tile with more items of one category clusters them by child cell, unless it is a leaf. */
const MAX_LISTED_ITEM_COUNT = 32;
/** Keeps a leaf tile under Firestore's limit of 1 MiB per document. */
const MAX_LEAF_ITEM_COUNTS: Record<PinKind, number> = { site: 1000, beacon: 200, event: 300 };

/** Sorts the contents, so that equal contents give equal documents. */
function createTile(cell: string, { items, clusters }: TileContents): MapTile {
  return {
    ...createEmptyTile(cell),
    items: sortBy(items, [getItemKey]),
    clusters: sortBy(clusters, [({ topItem }) => getItemKey(topItem)]),
  };
}

function splitByCategory(contents: TileContents): TileContents[] {
  const categories = new Set(getKnownItems(contents).map(getItemCategory));
  return [...categories].map((category) => ({
    items: contents.items.filter((item) => getItemCategory(item) === category),
    clusters: contents.clusters.filter(({ topItem }) => getItemCategory(topItem) === category),
  }));
}

function createItemCluster(item: MapItem): ItemCluster {
  return {
    ...createPointCluster(item.document),
    cell: item.cell,
    topItem: item,
    endTime: getItemEndTime(item),
  };
}

function mergeItemClusters(first: ItemCluster, second: ItemCluster): ItemCluster {
  return {
    ...mergeClusters([first, second]),
    cell: first.cell,
    topItem: getItemRank(second.topItem) < getItemRank(first.topItem) ? second.topItem : first.topItem,
    endTime: first.endTime && second.endTime && Math.max(first.endTime, second.endTime),
  };
}

/** Merges one category's contents by child cell of `cell`. The only item of a child cell stays listed. */
function clusterByChildCell(cell: string, { items, clusters }: TileContents): TileContents {
  const childClusters = [...items.map(createItemCluster), ...clusters].map((cluster) => ({
    ...cluster,
    cell: cluster.cell.slice(0, cell.length + 1),
  }));
  const groups = Object.values(groupBy(childClusters, (cluster) => cluster.cell));
  const [singletons, mergedClusters] = partition(
    groups.map((group) => group.reduce(mergeItemClusters)),
    ({ count }) => count === 1,
  );
  return { items: singletons.map(({ topItem }) => topItem), clusters: mergedClusters };
}

function isListable(contents: TileContents): boolean {
  return countItems(contents) <= MAX_LISTED_ITEM_COUNT;
}

/** Builds the tile of a cell of `MAX_CELL_PRECISION`. */
export function buildLeafTile(cell: string, cellItems: MapItem[]): MapTile {
  const rankedItems = sortBy(cellItems, [getItemRank, getItemKey]);
  const items = Object.entries(MAX_LEAF_ITEM_COUNTS).flatMap(([kind, maxCount]) =>
    rankedItems.filter((item) => item.kind === kind).slice(0, maxCount),
  );
  const endTimes = compact(items.map(getItemEndTime));
  const refreshAt = endTimes.length > 0 ? Math.min(...endTimes) : null;
  return { ...createTile(cell, { items, clusters: [] }), refreshAt };
}

/** Builds the tile of any coarser cell from the contents of its children. */
export function buildParentTile(cell: string, childContents: TileContents[]): MapTile {
  const categoryContents = splitByCategory(mergeContents(childContents)).map((contents) =>
    isListable(contents) ? contents : clusterByChildCell(cell, contents),
  );
  return createTile(cell, mergeContents(categoryContents));
}

/**
 * Returns `parent` with the contents of `child.cell` replaced. Returns null when a category has so few items
 * that the result must list them, and the clusters of the other children do not identify them.
 */
export function replaceChildTile(parent: MapTile, child: MapTile): MapTile | null {
  const siblingContents = {
    items: parent.items.filter(({ cell }) => !cell.startsWith(child.cell)),
    clusters: parent.clusters.filter(({ cell }) => cell !== child.cell),
  };
  const needsSiblingTiles = splitByCategory(mergeContents([siblingContents, child])).some(
    (contents) => isListable(contents) && contents.clusters.length > 0,
  );
  return needsSiblingTiles ? null : buildParentTile(parent.cell, [siblingContents, child]);
}

/** Builds every non-empty tile, with one pass over each precision. */
export function buildMapTiles(items: MapItem[]): MapTile[] {
  const itemsByCell = groupBy(items, (item) => item.cell);
  let level = Object.entries(itemsByCell).map(([cell, cellItems]) => buildLeafTile(cell, cellItems));
  const levels = [level];
  for (let precision = MAX_CELL_PRECISION - 1; precision >= 0; precision -= 1) {
    const tilesByParent = groupBy(level, (tile) => getParentCell(tile.cell));
    level = Object.entries(tilesByParent).map(([cell, childTiles]) => buildParentTile(cell, childTiles));
    levels.push(level);
  }
  return levels.flat();
}
