import { MESSAGE_PAGE_SIZE } from '@reefcall/core/groups/chatHistory';
import type { Message } from '@reefcall/core/groups/message';
import {
  documentId,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchDocuments, getCollection, getDocumentReference } from './firestore';
import { runRequest } from './request';

/** Returns the query for the newest `messageCount` messages of a group, newest first. */
export function createLatestMessagesQuery(
  firebase: FirebaseClient,
  groupId: string,
  messageCount: number,
): Query<Message> {
  return query(
    getCollection(firebase, 'messages'),
    where('groupId', '==', groupId),
    where('hidden', '==', false),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(messageCount),
  );
}

export function fetchOlderMessages(firebase: FirebaseClient, cursor: Message): Promise<Message[]> {
  const pageQuery = createLatestMessagesQuery(firebase, cursor.groupId, MESSAGE_PAGE_SIZE);
  return fetchDocuments(query(pageQuery, startAfter(new Date(cursor.sentAt), cursor.id)));
}

/**
 * Deletes in a transaction, which listeners see only after the commit. `deleteDoc` would first emit a local
 * snapshot that is one message short of a page, and a short page means that the chat has no older messages.
 */
export function deleteMessage(firebase: FirebaseClient, messageId: string): Promise<void> {
  const reference = getDocumentReference(firebase, 'messages', messageId);
  return runRequest(() =>
    runTransaction(firebase.firestore, (transaction) => {
      transaction.delete(reference);
      return Promise.resolve();
    }),
  );
}
