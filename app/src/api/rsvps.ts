import type { DiveEvent } from '@reefcall/core/events/event';
import type { Rsvp } from '@reefcall/core/events/rsvp';
import { compact, orderBy as sortByFields, uniqBy } from 'es-toolkit';
import { documentId, limit, orderBy, query, startAfter, where, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchDocument, fetchDocuments, getCollection, getDocumentReference } from './firestore';
import { fetchPage, type Cursor, type Page } from './paging';
import { getQueryTime } from './queryTime';

const ATTENDEE_PREVIEW_COUNT = 3;
const PAST_EVENT_PAGE_SIZE = 20;

function createGoingQuery(firebase: FirebaseClient, field: 'eventId' | 'userId', id: string): Query<Rsvp> {
  return query(getCollection(firebase, 'rsvps'), where(field, '==', id), where('status', '==', 'going'));
}

export function createUpcomingRsvpsQuery(firebase: FirebaseClient, userId: string): Query<Rsvp> {
  return query(createGoingQuery(firebase, 'userId', userId), where('endAt', '>', getQueryTime()));
}

export function createAttendeePreviewQuery(firebase: FirebaseClient, eventId: string): Query<Rsvp> {
  return query(
    createGoingQuery(firebase, 'eventId', eventId),
    orderBy('createdAt'),
    limit(ATTENDEE_PREVIEW_COUNT),
  );
}

export function fetchAttendees(
  firebase: FirebaseClient,
  eventId: string,
  cursor: Cursor | null,
): Promise<Page<Rsvp>> {
  return fetchPage(createGoingQuery(firebase, 'eventId', eventId), {
    sortFields: [['createdAt', 'asc']],
    cursor,
  });
}

/**
 * Fetches one page of the ended events that `userId` joined or organised, latest first. It merges two queries
 * that are both ordered by `endAt` and event id, so one cursor continues both.
 */
export async function fetchPastEvents(
  firebase: FirebaseClient,
  userId: string,
  cursor: Cursor | null,
): Promise<Page<DiveEvent>> {
  const latestFirst = [where('endAt', '<=', new Date()), orderBy('endAt', 'desc')];
  const page = compact([
    cursor && startAfter(new Date(Number(cursor.endAt)), cursor.id),
    limit(PAST_EVENT_PAGE_SIZE),
  ]);
  const organisedQuery = query(getCollection(firebase, 'events'), where('organiserId', '==', userId));
  const [rsvps, organisedEvents] = await Promise.all([
    fetchDocuments(
      query(
        createGoingQuery(firebase, 'userId', userId),
        ...latestFirst,
        orderBy('eventId', 'desc'),
        ...page,
      ),
    ),
    fetchDocuments(query(organisedQuery, ...latestFirst, orderBy(documentId(), 'desc'), ...page)),
  ]);

  const candidates = [
    ...rsvps.map(({ eventId, endAt }) => ({ id: eventId, endAt })),
    ...organisedEvents.map(({ id, endAt }) => ({ id, endAt })),
  ];
  const uniqueCandidates = uniqBy(candidates, ({ id }) => id);
  const entries = sortByFields(uniqueCandidates, ['endAt', 'id'], ['desc', 'desc']).slice(
    0,
    PAST_EVENT_PAGE_SIZE,
  );
  const events = await Promise.all(
    entries.map(
      async ({ id }) =>
        organisedEvents.find((event) => event.id === id) ??
        fetchDocument(getDocumentReference(firebase, 'events', id)),
    ),
  );
  return { items: compact(events), nextCursor: entries[PAST_EVENT_PAGE_SIZE - 1] ?? null };
}
