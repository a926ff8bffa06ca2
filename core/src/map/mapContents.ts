import { sortBy, sumBy, uniqBy } from 'es-toolkit';

import { getPointBounds } from './bounds';
import {
  getItemCategory,
  getItemEndTime,
  getItemKey,
  getItemRank,
  isItemBlocked,
  type MapCategory,
  type MapItem,
} from './mapItem';
import { getKnownItems, type ItemCluster, type TileContents } from './mapTile';
import { createClusterPin, createPin, type Pin } from './pins';

export interface MapContents {
  pins: Pin[];
  /** What a list of the pins shows. A cluster is represented by its top item. */
  items: MapItem[];
}

/** What differs between the viewers of one tile. A block field is undefined until it has loaded. */
export interface ViewerState {
  categories: MapCategory[];
  currentTime: number;
  blockedUserIds: ReadonlySet<string> | undefined;
  /** The Beacons and events of `blockedUserIds`, which the stored clusters count. */
  blockedItems: MapItem[] | undefined;
}

function createItemPin({ kind, document }: MapItem): Pin {
  if (kind === 'beacon') return createPin(kind, document, 'Beacon');
  return createPin(kind, document, kind === 'site' ? document.name : document.title);
}

function removeLaterDates(items: MapItem[]): MapItem[] {
  return uniqBy(
    sortBy(items, [getItemRank]),
    (item) => (item.kind === 'event' && item.document.seriesId) || getItemKey(item),
  );
}

function subtractItems(cluster: ItemCluster, items: MapItem[]): ItemCluster {
  const members = items.filter(
    (item) =>
      item.cell.startsWith(cluster.cell) && getItemCategory(item) === getItemCategory(cluster.topItem),
  );
  const count = cluster.count - members.length;
  if (members.length === 0 || count <= 0) return { ...cluster, count };

  const getRemainingMean = (axis: 'lat' | 'lng'): number =>
    (cluster[axis] * cluster.count - sumBy(members, ({ document }) => document[axis])) / count;
  const centroid = { lat: getRemainingMean('lat'), lng: getRemainingMean('lng') };
  return { ...cluster, ...centroid, count, bounds: count === 1 ? getPointBounds(centroid) : cluster.bounds };
}

/** Returns what one viewer sees of `tileContents`, with a series once, at its next date. */
export function selectMapContents(tileContents: TileContents, viewer: ViewerState): MapContents {
  const isCurrent = (endTime: number | null): boolean => endTime === null || endTime > viewer.currentTime;
  const matchesFilters = (item: MapItem): boolean => viewer.categories.includes(getItemCategory(item));
  const isVisible = (item: MapItem): boolean =>
    matchesFilters(item) && isCurrent(getItemEndTime(item)) && !isItemBlocked(item, viewer.blockedUserIds);

  const items = removeLaterDates(tileContents.items.filter(isVisible));
  const clusters = tileContents.clusters
    .filter(({ topItem }) => topItem.kind === 'site' || viewer.blockedItems !== undefined)
    .map((cluster) => subtractItems(cluster, viewer.blockedItems ?? []))
    .filter(({ topItem, endTime, count }) => matchesFilters(topItem) && isCurrent(endTime) && count > 0);
  return {
    pins: [
      ...clusters.map((cluster) => createClusterPin(cluster.topItem.kind, cluster)),
      ...items.map(createItemPin),
    ],
    items: removeLaterDates(getKnownItems({ items, clusters }).filter(isVisible)),
  };
}
