import { VISIBILITY_WINDOW_DAYS, type RecentVisibility } from '@reefcall/core/conditions/visibility';
import { getReviewId, type Review } from '@reefcall/core/reviews/review';
import { DAY_MS } from '@reefcall/core/time/durations';
import {
  average,
  count,
  deleteDoc,
  getAggregateFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Query,
} from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getCollection, getDocumentReference } from './firestore';
import { fetchPage, type Cursor, type Page } from './paging';
import { runRequest } from './request';

export type ReviewInput = Omit<Review, 'id' | 'updatedAt' | 'hidden'>;

/** Firestore bills an aggregation over this many index entries as one read. */
const MAX_VISIBILITY_DIVE_COUNT = 1000;

function createVisibleReviewsQuery(firebase: FirebaseClient, siteId: string): Query<Review> {
  return query(
    getCollection(firebase, 'reviews'),
    where('siteId', '==', siteId),
    where('hidden', '==', false),
  );
}

export function fetchSiteReviews(
  firebase: FirebaseClient,
  siteId: string,
  page: { cursor: Cursor | null; pageSize?: number },
): Promise<Page<Review>> {
  return fetchPage(createVisibleReviewsQuery(firebase, siteId), {
    sortFields: [['diveDate', 'desc']],
    ...page,
  });
}

/** Includes hidden reviews, so `userId` must be the signed-in user. */
export function fetchOwnReviews(
  firebase: FirebaseClient,
  userId: string,
  cursor: Cursor | null,
): Promise<Page<Review>> {
  const ownReviews = query(getCollection(firebase, 'reviews'), where('userId', '==', userId));
  return fetchPage(ownReviews, { sortFields: [['diveDate', 'desc']], cursor });
}

export async function fetchRecentVisibility(
  firebase: FirebaseClient,
  siteId: string,
): Promise<RecentVisibility> {
  const recentDives = query(
    createVisibleReviewsQuery(firebase, siteId),
    where('diveDate', '>=', new Date(Date.now() - VISIBILITY_WINDOW_DAYS * DAY_MS)),
    // Excludes null, which `count` would include.
    where('visibilityM', '>=', 0),
    orderBy('diveDate', 'desc'),
    limit(MAX_VISIBILITY_DIVE_COUNT),
  );
  const snapshot = await runRequest(() =>
    getAggregateFromServer(recentDives, { visibilityM: average('visibilityM'), diveCount: count() }),
  );
  return snapshot.data();
}

/** Creates the user's review of the site, or replaces it. */
export function saveReview(firebase: FirebaseClient, input: ReviewInput): Promise<void> {
  const id = getReviewId(input.siteId, input.userId);
  const review = { ...input, id, updatedAt: serverTimestamp(), hidden: false };
  return runRequest(() => setDoc(getDocumentReference(firebase, 'reviews', id), review));
}

export function deleteReview(firebase: FirebaseClient, reviewId: string): Promise<void> {
  return runRequest(() => deleteDoc(getDocumentReference(firebase, 'reviews', reviewId)));
}
