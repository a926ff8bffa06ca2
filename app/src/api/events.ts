import type { DiveEvent } from '@reefcall/core/events/event';
import { getTimeBounds, type EventFilters } from '@reefcall/core/events/eventFilters';
import { NUMBER_LIMITS } from '@reefcall/core/limits';
import type { GeohashRange } from '@reefcall/core/map/geohashRanges';
import { compact } from 'es-toolkit';
import { limit, orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchDocuments, getCollection } from './firestore';
import { fetchAllInRanges } from './geohashQueries';
import { fetchPage, type Cursor, type Page } from './paging';

const ANYWHERE_PAGE_SIZE = 30;
const GEOHASH_RANGE_PAGE_SIZE = 300;
const MAX_GROUP_EVENT_COUNT = 60;
const MAX_BOOSTED_EVENT_COUNT = 20;

export function createScheduledQuery(
  firebase: FirebaseClient,
  ...constraints: QueryConstraint[]
): Query<DiveEvent> {
  return query(
    getCollection(firebase, 'events'),
    where('hidden', '==', false),
    where('status', '==', 'scheduled'),
    ...constraints,
  );
}

/** Fetches one page of the world's events. `selectListedEvents` applies the exact dates afterwards. */
export function fetchEventsAnywhere(
  firebase: FirebaseClient,
  { types, dateRange }: Omit<EventFilters, 'area'>,
  cursor: Cursor | null,
): Promise<Page<DiveEvent>> {
  const { endsAfter, startsAfter, startsBefore } = getTimeBounds(dateRange, Date.now());
  const constraints = compact([
    types.length > 0 && where('type', 'in', types),
    where('startAt', '>', new Date(startsAfter)),
    startsBefore !== null && where('startAt', '<', new Date(startsBefore)),
    where('endAt', '>', new Date(endsAfter)),
  ]);
  return fetchPage(createScheduledQuery(firebase, ...constraints), {
    sortFields: [
      ['startAt', 'asc'],
      ['endAt', 'asc'],
    ],
    cursor,
    pageSize: ANYWHERE_PAGE_SIZE,
  });
}

export function fetchEventsInRanges(firebase: FirebaseClient, ranges: GeohashRange[]): Promise<DiveEvent[]> {
  return fetchAllInRanges(createScheduledQuery(firebase, where('endAt', '>', new Date())), ranges, {
    sortFields: [
      ['geohash', 'asc'],
      ['endAt', 'asc'],
    ],
    pageSize: GEOHASH_RANGE_PAGE_SIZE,
  });
}

export function fetchGroupEvents(firebase: FirebaseClient, groupId: string): Promise<DiveEvent[]> {
  return fetchDocuments(
    createScheduledQuery(
      firebase,
      where('groupId', '==', groupId),
      where('endAt', '>', new Date()),
      orderBy('endAt'),
      limit(MAX_GROUP_EVENT_COUNT),
    ),
  );
}

/** Fetches the Boosts that lapse first, so that every Boost reaches the list before it ends. */
export function fetchBoostedEvents(firebase: FirebaseClient): Promise<DiveEvent[]> {
  return fetchDocuments(
    createScheduledQuery(
      firebase,
      where('boostedUntil', '>', new Date()),
      orderBy('boostedUntil'),
      limit(MAX_BOOSTED_EVENT_COUNT),
    ),
  );
}

/** Fetches the events of `organiserId` that have not ended, with the cancelled and hidden ones. */
export function fetchOrganisedEvents(firebase: FirebaseClient, organiserId: string): Promise<DiveEvent[]> {
  return fetchDocuments(
    query(
      getCollection(firebase, 'events'),
      where('organiserId', '==', organiserId),
      where('endAt', '>', new Date()),
    ),
  );
}

export function createSeriesQuery(firebase: FirebaseClient, seriesId: string): Query<DiveEvent> {
  return query(
    getCollection(firebase, 'events'),
    where('hidden', '==', false),
    where('seriesId', '==', seriesId),
    limit(NUMBER_LIMITS.occurrenceCount.max),
  );
}
