import type { DiveEvent } from '@reefcall/core/events/event';
import {
  NO_EVENT_FILTERS,
  selectListedEvents,
  sortSoonestFirst,
  type EventFilters,
} from '@reefcall/core/events/eventFilters';
import { isBoosted } from '@reefcall/core/events/eventState';
import type { Position } from '@reefcall/core/geo/position';
import { getGeohashRangesAround } from '@reefcall/core/map/geohashRanges';

import {
  createSeriesQuery,
  fetchBoostedEvents,
  fetchEventsAnywhere,
  fetchEventsInRanges,
  fetchGroupEvents,
} from '../api/events';
import { useServices } from '../services/appServices';
import { mapResource, type PagedResource, type Resource } from './query/resource';
import { useLiveDocument } from './query/useDocuments';
import { useList, useLiveList } from './query/useLists';
import { usePagedList } from './query/usePagedList';
import { useCurrentTime } from './useCurrentTime';

export function useEvent(eventId: string | undefined): Resource<DiveEvent | null> {
  return useLiveDocument({ collectionName: 'events', id: eventId });
}

/** Listens to every visible occurrence of a series, soonest first. */
export function useEventSeries(seriesId: string): Resource<DiveEvent[]> {
  const { firebase } = useServices();
  const series = useLiveList({
    collectionName: 'events',
    queryKey: ['series', seriesId],
    createQuery: () => createSeriesQuery(firebase, seriesId),
  });
  return mapResource(series, sortSoonestFirst);
}

/** The key holds the geohash ranges, so a change of type or date, or a small move, reads nothing. */
function useEventsInArea(filters: EventFilters): Resource<DiveEvent[]> {
  const { firebase } = useServices();
  const now = useCurrentTime();
  const ranges = filters.area ? getGeohashRangesAround(filters.area.center, filters.area.radiusKm) : [];
  const events = useList({
    collectionName: 'events',
    queryKey: ['inRanges', ranges],
    enabled: filters.area !== null,
    fetchItems: () => fetchEventsInRanges(firebase, ranges),
  });
  return mapResource(events, (items) => selectListedEvents(items, filters, now));
}

export function useFilteredEvents(filters: EventFilters): Resource<DiveEvent[]> | PagedResource<DiveEvent> {
  const { firebase } = useServices();
  const now = useCurrentTime();
  const eventsInArea = useEventsInArea(filters);
  const eventsAnywhere = usePagedList({
    collectionName: 'events',
    queryKey: ['anywhere', filters.types, filters.dateRange],
    enabled: filters.area === null,
    fetchPage: (cursor) => fetchEventsAnywhere(firebase, filters, cursor),
    selectItems: (items) => selectListedEvents(items, { ...filters, area: null }, now),
  });
  return filters.area ? eventsInArea : eventsAnywhere;
}

export function useNearbyEvents(center: Position, radiusKm: number): Resource<DiveEvent[]> {
  return useEventsInArea({ ...NO_EVENT_FILTERS, area: { center, radiusKm } });
}

export function useGroupEvents(groupId: string): Resource<DiveEvent[]> {
  const { firebase } = useServices();
  const now = useCurrentTime();
  const events = useList({
    collectionName: 'events',
    queryKey: ['group', groupId],
    fetchItems: () => fetchGroupEvents(firebase, groupId),
  });
  return mapResource(events, (items) => selectListedEvents(items, NO_EVENT_FILTERS, now));
}

/** Returns the events with an active Boost, soonest first. An event leaves the list as its Boost lapses. */
export function useBoostedEvents(): Resource<DiveEvent[]> {
  const { firebase } = useServices();
  const events = useList({
    collectionName: 'events',
    queryKey: ['boosted'],
    fetchItems: () => fetchBoostedEvents(firebase),
  });
  const now = useCurrentTime(events.data?.map((event) => event.boostedUntil));
  return mapResource(events, (items) => sortSoonestFirst(items.filter((event) => isBoosted(event, now))));
}
