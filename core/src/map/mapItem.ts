import { groupBy, isEqual, pick, union, uniqBy } from 'es-toolkit';

import { type Beacon, isBeaconActive } from '../beacons/beacon';
import { type DiveEvent, EVENT_SUMMARY_FIELDS, type EventSummary, type EventType } from '../events/event';
import { sortSoonestFirst } from '../events/eventFilters';
import { isEventActive } from '../events/eventState';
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

/** In one leaf cell. It keeps one organiser from filling the tile. */
const MAX_EVENTS_PER_ORGANISER = 100;

/** Keeps the next date of a series for each leaf cell and type, since the viewport or a filter can exclude one. */
function selectMappedEvents(events: DiveEvent[]): DiveEvent[] {
  const groups = groupBy(
    sortSoonestFirst(events),
    (event) => `${getLeafCell(event.geohash)}/${event.organiserId}`,
  );
  return Object.values(groups).flatMap((group) =>
    uniqBy(group, ({ id, seriesId, type }) => `${seriesId ?? id}/${type}`).slice(0, MAX_EVENTS_PER_ORGANISER),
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
    ...selectMappedEvents(events).map((event): MapItem => ({
      kind: 'event',
      cell: getLeafCell(event.geohash),
      document: pick(event, EVENT_SUMMARY_FIELDS),
    })),
  ];
}

/** Omits the Beacons and events that are hidden, cancelled or ended. */
export function createActiveItems(
  { beacons = [], events = [] }: Omit<MapDocuments, 'sites'>,
  currentTime: number,
): MapItem[] {
  return createMapItems({
    beacons: beacons.filter((beacon) => !beacon.hidden && isBeaconActive(beacon, currentTime)),
    events: events.filter((event) => !event.hidden && isEventActive(event, currentTime)),
  });
}

/** Returns the leaf cells whose items differ between `before` and `after`. */
export function getChangedCells(before: MapItem[], after: MapItem[]): string[] {
  const beforeByCell = groupBy(before, ({ cell }) => cell);
  const afterByCell = groupBy(after, ({ cell }) => cell);
  return union(Object.keys(beforeByCell), Object.keys(afterByCell)).filter(
    (cell) => !isEqual(beforeByCell[cell], afterByCell[cell]),
  );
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
