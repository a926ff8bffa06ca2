import { difference, maxBy, minBy, sortBy } from 'es-toolkit';

import type { Beacon } from '../beacons/beacon';
import type { DiveEvent } from '../events/event';
import { getDistanceKm, type Position } from '../geo/position';
import type { SiteSummary } from '../sites/site';
import { type Bounds, containsPosition } from './bounds';
import type { TileContents } from './tileSelection';

export interface MapContents extends TileContents {
  beacons: Beacon[];
  events: DiveEvent[];
}

/** One row of a list of what is on the map. */
export type MapItem =
  | { kind: 'site'; document: SiteSummary }
  | { kind: 'beacon'; document: Beacon }
  | { kind: 'event'; document: DiveEvent };

/**
 * Lists what is inside `bounds`. The next Beacon, the next event and the most reviewed site come first, and
 * the rest follow by distance from `center`. A cluster of sites is represented by its most popular site.
 */
export function listMapItems(contents: MapContents, bounds: Bounds, center: Position): MapItem[] {
  const isInBounds = (position: Position): boolean => containsPosition(bounds, position);
  const beacons = contents.beacons
    .filter(isInBounds)
    .map((document) => ({ kind: 'beacon', document }) as const);
  const events = contents.events.filter(isInBounds).map((document) => ({ kind: 'event', document }) as const);
  const sites = [...contents.sites, ...contents.clusters.map((cluster) => cluster.topSite)]
    .filter(isInBounds)
    .map((document) => ({ kind: 'site', document }) as const);
  const sortByDistance = <Item extends MapItem>(items: Item[]): Item[] =>
    sortBy(items, [({ document }) => getDistanceKm(center, document)]);

  const leadingItems: MapItem[] = [
    minBy(beacons, ({ document }) => document.plannedAt),
    minBy(events, ({ document }) => document.startAt),
    maxBy(sortByDistance(sites), ({ document }) => document.ratingCount),
  ].filter((item) => item !== undefined);
  return [
    ...leadingItems,
    ...sortByDistance(difference<MapItem>([...beacons, ...events, ...sites], leadingItems)),
  ];
}

export function getMapItemKey({ kind, document }: MapItem): string {
  return `${kind}/${document.id}`;
}
