import { buildLogbook, type Logbook } from '@reefcall/core/sightings/logbook';
import type { Sighting } from '@reefcall/core/sightings/sighting';
import { HOUR_MS } from '@reefcall/core/time/durations';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchOwnSightings } from '../api/sightings';
import { useServices } from '../services/appServices';
import { getListKey } from './query/queryKeys';
import { mapResource, type Resource } from './query/resource';
import { useList } from './query/useLists';
import { useSession } from './useSession';

/** A fetch reads all of the user's sightings, so it is rare. This phone's writes update the cache directly. */
const LOGBOOK_STALE_TIME_MS = 6 * HOUR_MS;

function getLogbookKey(userId: string | null): QueryKey {
  return ['logbook', userId];
}

export function useLogbook(): Resource<Logbook> {
  const { firebase } = useServices();
  const { userId } = useSession();
  const sightings = useList({
    collectionName: 'sightings',
    queryKey: getLogbookKey(userId),
    fetchItems: () => fetchOwnSightings(firebase, userId),
    enabled: userId !== null,
    isUserData: true,
    staleTimeMs: LOGBOOK_STALE_TIME_MS,
  });
  return useMemo(() => mapResource(sightings, buildLogbook), [sightings]);
}

/** Applies a completed write to the cached logbook, without postponing its next fetch. */
export async function updateCachedLogbook(
  queryClient: QueryClient,
  userId: string,
  updateSightings: (sightings: Sighting[]) => Sighting[],
): Promise<void> {
  const queryKey = getListKey('sightings', getLogbookKey(userId));
  const state = queryClient.getQueryState(queryKey);
  // A fetch in progress may have read the sightings before the write, so it starts again.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Sighting[]>(queryKey, (sightings) => sightings && updateSightings(sightings), {
    updatedAt: state?.dataUpdatedAt,
  });
  if (state?.fetchStatus !== 'idle') void queryClient.invalidateQueries({ queryKey });
}
