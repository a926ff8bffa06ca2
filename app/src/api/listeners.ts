import { onSnapshot, type DocumentReference, type Query, type Unsubscribe } from 'firebase/firestore';

import { convertToAppError } from './request';

export interface Observer<Data> {
  onData: (data: Data) => void;
  onError: (error: unknown) => void;
}

export type Subscribe<Data> = (observer: Observer<Data>) => Unsubscribe;

// Both listeners skip `fromCache` snapshots: the SDK's memory cache can be empty or partial, and would
// replace fuller persisted data. Metadata changes deliver the snapshot again once the server confirms it.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

/** Delivers null when the document is missing or the rules deny it, as they do for hidden content. */
export function subscribeToDocument<Document>(
  reference: DocumentReference<Document>,
  observer: Observer<Document | null>,
): Unsubscribe {
  return onSnapshot(reference, LISTENER_OPTIONS, {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) observer.onData(snapshot.data() ?? null);
    },
    error: (error) => {
      if (error.code === 'permission-denied') observer.onData(null);
      else observer.onError(convertToAppError(error));
    },
  });
}

export function subscribeToDocuments<Document>(
  query: Query<Document>,
  observer: Observer<Document[]>,
): Unsubscribe {
  return onSnapshot(query, LISTENER_OPTIONS, {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) observer.onData(snapshot.docs.map((document) => document.data()));
    },
    error: (error) => observer.onError(convertToAppError(error)),
  });
}
