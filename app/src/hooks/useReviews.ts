import type { RecentVisibility } from '@reefcall/core/conditions/visibility';
import { getReviewId, type Review } from '@reefcall/core/reviews/review';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  deleteReview,
  fetchOwnReviews,
  fetchRecentVisibility,
  fetchSiteReviews,
  saveReview,
  type ReviewInput,
} from '../api/reviews';
import { useServices } from '../services/appServices';
import type { PagedResource, Resource } from './query/resource';
import { useLiveDocument } from './query/useDocuments';
import { usePagedList } from './query/usePagedList';
import { useRequest } from './query/useRequest';
import { useSession } from './useSession';

/** The visible reviews of a site, latest dive first. */
export function useSiteReviews(siteId: string, pageSize?: number): PagedResource<Review> {
  const { firebase } = useServices();
  return usePagedList({
    collectionName: 'reviews',
    queryKey: ['site', siteId, pageSize],
    fetchPage: (cursor) => fetchSiteReviews(firebase, siteId, { cursor, pageSize }),
  });
}

export function useOwnReviews(): PagedResource<Review> {
  const { firebase } = useServices();
  const { userId } = useSession();
  return usePagedList({
    collectionName: 'reviews',
    queryKey: ['user', userId],
    fetchPage: (cursor) => fetchOwnReviews(firebase, userId ?? '', cursor),
    enabled: userId !== null,
    isUserData: true,
  });
}

/** The user's review of a site, hidden or not. The data is null for a guest. */
export function useOwnReview(siteId: string): Resource<Review | null> {
  const { userId } = useSession();
  return useLiveDocument({ collectionName: 'reviews', id: userId && getReviewId(siteId, userId) });
}

export function useRecentVisibility(siteId: string): Resource<RecentVisibility> {
  const { firebase } = useServices();
  return useRequest({
    queryKey: ['reviews', 'visibility', siteId],
    fetchData: () => fetchRecentVisibility(firebase, siteId),
  });
}

export function useSaveReview(): UseMutationResult<void, Error, ReviewInput> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (input: ReviewInput) => saveReview(firebase, input),
    meta: { invalidates: ['reviews'] },
  });
}

export function useDeleteReview(): UseMutationResult<void, Error, string> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (reviewId: string) => deleteReview(firebase, reviewId),
    meta: { invalidates: ['reviews'] },
  });
}
