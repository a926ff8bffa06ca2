import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit';

import { CACHE_MAX_AGE_MS } from './queryClient';

/** Android's AsyncStorage cannot read an entry over 2 MB, and the whole cache is one entry. */
export const MAX_CACHE_BYTES = 1_800_000;

type PersistedQuery = DehydratedState['queries'][number];

/** A query whose refetch failed keeps its data and is restored without the error. */
function removeErrorState(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null },
  };
}

/** Serialises the cache within `MAX_CACHE_BYTES`. The oldest browsing data is evicted first. */
export function serializeCache(client: PersistedClient): string {
  const queriesByPriority = orderBy(
    client.clientState.queries.filter(
      (query) => client.timestamp - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS,
    ),
    [(query) => query.meta?.isUserData === true, (query) => query.state.dataUpdatedAt],
    ['desc', 'desc'],
  );

  const encoder = new TextEncoder();
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of queriesByPriority.map(removeErrorState)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
