import type { DiveEvent } from '@reefcall/core/events/event';
import { sortSoonestFirst } from '@reefcall/core/events/eventFilters';
import { hasEnded } from '@reefcall/core/events/eventState';
import type { Rsvp } from '@reefcall/core/events/rsvp';
import type { QueryKey } from '@tanstack/react-query';
import { compact } from 'es-toolkit';

import { fetchOrganisedEvents } from '../api/events';
import { createUpcomingRsvpsQuery, fetchPastEvents } from '../api/rsvps';
import { useServices } from '../services/appServices';
import { getListKey } from './query/queryKeys';
import { combineResources, mapResource, type PagedResource, type Resource } from './query/resource';
import { useLiveDocuments } from './query/useDocuments';
import { useList, useOwnLiveList } from './query/useLists';
import { usePagedList } from './query/usePagedList';
import { useCurrentTime } from './useCurrentTime';

const UPCOMING_LIST_NAME = 'upcoming';

export function getUpcomingRsvpsKey(userId: string): QueryKey {
  return getListKey('rsvps', [UPCOMING_LIST_NAME, userId]);
}

function useUpcomingRsvps({ enabled }: { enabled: boolean }): Resource<Rsvp[]> {
  const { firebase } = useServices();
  return useOwnLiveList({
    collectionName: 'rsvps',
    queryKey: [UPCOMING_LIST_NAME],
    enabled,
    createQuery: (userId) => createUpcomingRsvpsQuery(firebase, userId),
  });
}

/** Reads the cache only, so a list of cards opens no listeners. `useEventReminders` keeps the cache current. */
export function useIsGoing(eventId: string): boolean {
  return useUpcomingRsvps({ enabled: false }).data?.some((rsvp) => rsvp.eventId === eventId) ?? false;
}

/** Listens to the events that the user has joined and that have not ended, with the cancelled ones. */
export function useGoingEvents(): Resource<DiveEvent[]> {
  const now = useCurrentTime();
  const rsvps = useUpcomingRsvps({ enabled: true });
  const ids = rsvps.data?.map((rsvp) => rsvp.eventId) ?? [];
  const events = useLiveDocuments({ collectionName: 'events', isUserData: true, ids });
  if (rsvps.status !== 'ready') return { ...rsvps, data: undefined };
  return mapResource(combineResources(events), (items) =>
    sortSoonestFirst(compact(items).filter((event) => !event.hidden && !hasEnded(event, now))),
  );
}

export function useOrganisedEvents(userId: string): Resource<DiveEvent[]> {
  const { firebase } = useServices();
  const events = useList({
    collectionName: 'events',
    queryKey: ['organised', userId],
    isUserData: true,
    fetchItems: () => fetchOrganisedEvents(firebase, userId),
  });
  return mapResource(events, sortSoonestFirst);
}

export function usePastEvents(userId: string): PagedResource<DiveEvent> {
  const { firebase } = useServices();
  return usePagedList({
    collectionName: 'events',
    queryKey: ['past', userId],
    isUserData: true,
    fetchPage: (cursor) => fetchPastEvents(firebase, userId, cursor),
  });
}
