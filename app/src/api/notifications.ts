import type { InboxNotification } from '@reefcall/core/notifications/notification';
import { limit, orderBy, query, serverTimestamp, where, writeBatch, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchDocuments, getCollection, getDocumentReference } from './firestore';
import { fetchPage, type Cursor, type Page } from './paging';
import { runRequest } from './request';

const WRITE_BATCH_SIZE = 200;

function createInboxQuery(firebase: FirebaseClient, userId: string): Query<InboxNotification> {
  return query(getCollection(firebase, 'notifications'), where('userId', '==', userId));
}

/** Returns the query for the newest `maxCount` unread notifications. */
export function createUnreadQuery(
  firebase: FirebaseClient,
  userId: string,
  maxCount: number,
): Query<InboxNotification> {
  return query(
    createInboxQuery(firebase, userId),
    where('readAt', '==', null),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
}

export function fetchInboxPage(
  firebase: FirebaseClient,
  userId: string,
  cursor: Cursor | null,
): Promise<Page<InboxNotification>> {
  return fetchPage(createInboxQuery(firebase, userId), { sortFields: [['createdAt', 'desc']], cursor });
}

export function markNotificationsRead(
  firebase: FirebaseClient,
  notifications: InboxNotification[],
): Promise<void> {
  const batch = writeBatch(firebase.firestore);
  for (const { id } of notifications) {
    batch.update(getDocumentReference(firebase, 'notifications', id), { readAt: serverTimestamp() });
  }
  return runRequest(() => batch.commit());
}

/** Marks the user's unread notifications read: those that open `targetId`, or all when it is omitted. */
export async function markInboxRead(
  firebase: FirebaseClient,
  userId: string,
  targetId?: string,
): Promise<void> {
  const targetFilters = targetId === undefined ? [] : [where('target.id', '==', targetId)];
  const unreadQuery = query(
    createInboxQuery(firebase, userId),
    where('readAt', '==', null),
    ...targetFilters,
    limit(WRITE_BATCH_SIZE),
  );
  let notifications: InboxNotification[];
  do {
    notifications = await fetchDocuments(unreadQuery);
    await markNotificationsRead(firebase, notifications);
  } while (notifications.length === WRITE_BATCH_SIZE);
}
