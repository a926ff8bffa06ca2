import { compact, difference, minBy, sortBy, sumBy } from 'es-toolkit';

import { getDistanceKm, type Position } from '../geo/position';
import { type Bounds, containsPosition } from './bounds';
import { getItemRank, type MapItem } from './mapItem';
import type { Pin, PinKind } from './pins';

export type PinCounts = Record<PinKind, number>;

const LEADING_KINDS: PinKind[] = ['beacon', 'event', 'site'];

/**
 * Lists the `items` inside `bounds`. The next Beacon, the next event and the most popular site come first,
 * and the rest follow by distance from `center`.
 */
export function listAreaItems(items: MapItem[], bounds: Bounds, center: Position): MapItem[] {
  const distances = items
    .filter(({ document }) => containsPosition(bounds, document))
    .map((item) => ({ item, distanceKm: getDistanceKm(center, item.document) }));
  const nearestItems = sortBy(distances, ['distanceKm']).map(({ item }) => item);
  const findTopItem = (kind: PinKind): MapItem | undefined =>
    minBy(
      nearestItems.filter((item) => item.kind === kind),
      getItemRank,
    );
  const leadingItems = compact(LEADING_KINDS.map(findTopItem));
  return [...leadingItems, ...difference(nearestItems, leadingItems)];
}

/** Returns how many sites, Beacons and events the `pins` inside `bounds` stand for. */
export function countAreaPins(pins: Pin[], bounds: Bounds): PinCounts {
  const areaPins = pins.filter((pin) => containsPosition(bounds, pin));
  const countKind = (kind: PinKind): number => sumBy(areaPins, (pin) => (pin.kind === kind ? pin.count : 0));
  return { site: countKind('site'), beacon: countKind('beacon'), event: countKind('event') };
}
