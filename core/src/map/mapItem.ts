import { pick, uniqBy } from 'es-toolkit';

import type { Beacon } from '../beacons/beacon';
import { type DiveEvent, EVENT_SUMMARY_FIELDS, type EventSummary, type EventType } from '../events/event';
import { sortSoonestFirst } from '../events/eventFilters';
import { type Site, SITE_SUMMARY_FIELDS, type SiteSummary } from '../sites/site';
import { getLeafCell } from './cells';

/** One site, Beacon or event on the map: its leaf cell, and what its pin and its list row show. */
export type MapItem = { cell: string } & (
  | { kind: 'site'; document: SiteSummary }
  | { kind: 'beacon'; document: Beacon }
  | { kind: 'event'; document: EventSummary }
);

/** The items that one of the map's filters shows or hides. */
export type MapCategory = 'site' | 'beacon' | EventType;

interface MapDocuments {
  sites?: Site[];
  beacons?: Beacon[];
  events?: DiveEvent[];
}

/** Keeps the next date of a series for each location and type, since a filter or the viewport can exclude one. */
function selectNextDates(events: DiveEvent[]): DiveEvent[] {
  return uniqBy(sortSoonestFirst(events), ({ id, seriesId, type, geohash }) =>
    [seriesId ?? id, type, getLeafCell(geohash)].join(),
  );
}

export function createMapItems({ sites = [], beacons = [], events = [] }: MapDocuments): MapItem[] {
  return [
    ...sites.map((site): MapItem => ({
      kind: 'site',
      cell: getLeafCell(site.geohash),
      document: pick(site, SITE_SUMMARY_FIELDS),
    })),
    ...beacons.map((beacon): MapItem => ({
      kind: 'beacon',
      cell: getLeafCell(beacon.geohash),
      document: beacon,
    })),
    ...selectNextDates(events).map((event): MapItem => ({
      kind: 'event',
      cell: getLeafCell(event.geohash),
      document: pick(event, EVENT_SUMMARY_FIELDS),
    })),
  ];
}

export function getItemKey({ kind, document }: MapItem): string {
  return `${kind}/${document.id}`;
}

export function getItemCategory({ kind, document }: MapItem): MapCategory {
  return kind === 'event' ? document.type : kind;
}

/** Returns when the item leaves the map, or null for a site. */
export function getItemEndTime({ kind, document }: MapItem): number | null {
  if (kind === 'site') return null;
  return kind === 'beacon' ? document.expiresAt : document.endAt;
}

/** `blockedUserIds` is undefined while the viewer's blocks are unknown, which hides every Beacon and event. */
export function isItemBlocked(
  { kind, document }: MapItem,
  blockedUserIds: ReadonlySet<string> | undefined,
): boolean {
  if (kind === 'site') return false;
  return blockedUserIds?.has(kind === 'beacon' ? document.userId : document.organiserId) ?? true;
}

/** Within one kind, the lowest rank is the soonest Beacon or event, or the most popular site. */
export function getItemRank({ kind, document }: MapItem): number {
  // `ratingAvg` is at most 5, so it only orders sites with equal `ratingCount`.
  if (kind === 'site') return -(document.ratingCount * 10 + document.ratingAvg);
  return kind === 'beacon' ? document.plannedAt : document.startAt;
}
