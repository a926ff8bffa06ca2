import type { Sighting } from '@reefcall/core/sightings/sighting';
import {
  partialMatchKey,
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useState } from 'react';

import { saveSighting, type SightingInput } from '../api/saveSighting';
import { deleteSighting, fetchVisibleSightings, type SightingFilter } from '../api/sightings';
import { useServices } from '../services/appServices';
import { removePagedItem } from './query/cachedLists';
import { getDocumentKey, getListKey } from './query/queryKeys';
import type { PagedResource, Resource } from './query/resource';
import { useLiveDocument } from './query/useDocuments';
import { usePagedList } from './query/usePagedList';
import { updateCachedLogbook } from './useLogbook';

interface SightingSaver {
  saveSighting: (input: SightingInput) => Promise<Sighting>;
  /** From 0 to 1, or null when no upload is running. */
  uploadProgress: number | null;
}

export function useSighting(sightingId: string | null | undefined): Resource<Sighting | null> {
  return useLiveDocument({ collectionName: 'sightings', id: sightingId });
}

/** The visible sightings that match `filter`, most recently seen first. */
export function useSightingFeed(filter: SightingFilter, pageSize?: number): PagedResource<Sighting> {
  const { firebase } = useServices();
  return usePagedList({
    collectionName: 'sightings',
    queryKey: [filter.siteId, filter.userId, pageSize],
    fetchPage: (cursor) => fetchVisibleSightings(firebase, filter, { cursor, pageSize }),
  });
}

/** Caches a write, and refetches the feeds and counts but not the logbook. `savedSighting` is null after a delete. */
async function cacheWrite(
  queryClient: QueryClient,
  { id, userId }: Sighting,
  savedSighting: Sighting | null,
): Promise<void> {
  queryClient.setQueryData(getDocumentKey('sightings', id), savedSighting);
  if (savedSighting === null) removePagedItem(queryClient, 'sightings', id);
  await updateCachedLogbook(queryClient, userId, (sightings) =>
    compact([savedSighting, ...sightings.filter((sighting) => sighting.id !== id)]),
  );
  void queryClient.invalidateQueries({
    queryKey: ['sightings'],
    predicate: ({ queryKey }) => !partialMatchKey(queryKey, getListKey('sightings')),
  });
}

/** The server may have applied a write whose reply was lost, so an error refetches the logbook too. */
function invalidateSightings(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ['sightings'] });
}

export function useSaveSighting(): SightingSaver {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: SightingInput) => saveSighting(firebase, input, setUploadProgress),
    onMutate: ({ newPhotoUri }) => setUploadProgress(newPhotoUri === null ? null : 0),
    onSuccess: (sighting) => cacheWrite(queryClient, sighting, sighting),
    onError: () => invalidateSightings(queryClient),
  });
  return { saveSighting: mutateAsync, uploadProgress: isPending ? uploadProgress : null };
}

export function useDeleteSighting(): UseMutationResult<void, Error, Sighting> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sighting: Sighting) => deleteSighting(firebase, sighting.id),
    onSuccess: (_result, sighting) => cacheWrite(queryClient, sighting, null),
    onError: () => invalidateSightings(queryClient),
  });
}
