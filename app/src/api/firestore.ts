import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { decodeDocument, encodeDocument, type StoredDocument } from '@reefcall/core/documents/encoding';
import { hasErrorCode } from '@reefcall/core/errors';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  type CollectionReference,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { runRequest } from './request';

/** Reads and `setDoc` use epoch milliseconds. `updateDoc`, `where` and cursors take a `Date`. */
export function getCollection<Name extends CollectionName>(
  firebase: FirebaseClient,
  name: Name,
): CollectionReference<CollectionTypes[Name], StoredDocument<CollectionTypes[Name]>> {
  type Document = CollectionTypes[Name];
  return collection(firebase.firestore, name).withConverter<Document, StoredDocument<Document>>({
    toFirestore: (document: object) => encodeDocument(document) as never,
    fromFirestore: (snapshot) =>
      decodeDocument<Document>(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' })),
  });
}

export function getDocumentReference<Name extends CollectionName>(
  firebase: FirebaseClient,
  collectionName: Name,
  id: string,
): DocumentReference<CollectionTypes[Name], StoredDocument<CollectionTypes[Name]>> {
  return doc(getCollection(firebase, collectionName), id);
}

/** Resolves to null when the document is missing or the rules deny it, as they do for hidden content. */
export async function fetchDocument<Document>(
  reference: DocumentReference<Document>,
): Promise<Document | null> {
  try {
    const snapshot = await runRequest(() => getDocFromServer(reference));
    return snapshot.data() ?? null;
  } catch (error) {
    if (hasErrorCode(error, 'permission_denied')) return null;
    throw error;
  }
}

/** Reads from the server only: offline, `getDocs` resolves empty and would replace a cached list. */
export async function fetchDocuments<Document>(query: Query<Document>): Promise<Document[]> {
  const snapshot = await runRequest(() => getDocsFromServer(query));
  return snapshot.docs.map((document) => document.data());
}

export async function fetchCount<Document>(query: Query<Document>): Promise<number> {
  const snapshot = await runRequest(() => getCountFromServer(query));
  return snapshot.data().count;
}

/**
 * Reconnects at once. On React Native the SDK receives no connectivity events, so after an outage it would
 * reject every read until its backoff of up to a minute ends.
 */
export async function reconnectFirestore({ firestore }: FirebaseClient): Promise<void> {
  // The SDK runs operations in call order, so both precede any read that the caller starts next.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
