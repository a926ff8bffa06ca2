import type { Sighting } from '@reefcall/core/sightings/sighting';
import { deleteDoc, query, where } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchDocuments, getCollection, getDocumentReference } from './firestore';
import { fetchPage, type Cursor, type Page } from './paging';
import { runRequest } from './request';

/** One site's sightings, one user's, or with neither id everybody's. */
export interface SightingFilter {
  siteId?: string;
  userId?: string;
}

export function fetchVisibleSightings(
  firebase: FirebaseClient,
  { siteId, userId }: SightingFilter,
  page: { cursor: Cursor | null; pageSize?: number },
): Promise<Page<Sighting>> {
  const constraints = [where('hidden', '==', false)];
  if (siteId) constraints.push(where('siteId', '==', siteId));
  if (userId) constraints.push(where('userId', '==', userId));
  return fetchPage(query(getCollection(firebase, 'sightings'), ...constraints), {
    sortFields: [['seenAt', 'desc']],
    ...page,
  });
}

/** Includes hidden sightings, so `userId` must be the signed-in user. */
export function fetchOwnSightings(firebase: FirebaseClient, userId: string | null): Promise<Sighting[]> {
  return fetchDocuments(query(getCollection(firebase, 'sightings'), where('userId', '==', userId)));
}

/** A trigger then deletes the sighting's files. */
export function deleteSighting(firebase: FirebaseClient, sightingId: string): Promise<void> {
  return runRequest(() => deleteDoc(getDocumentReference(firebase, 'sightings', sightingId)));
}
