import type { DehydratedState, QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { CACHE_MAX_AGE_MS } from './queryClient';

/** Android's AsyncStorage cannot read an entry over 2 MB, and the whole cache is one entry. */
const MAX_CACHE_BYTES = 1_800_000;

export type PersistedQuery = DehydratedState['queries'][number];

interface SerializedQuery {
  query: PersistedQuery;
  json: string;
  byteCount: number;
}

/** A query keeps its key array for life, so an entry is collected with its query. */
const serializedQueries = new WeakMap<QueryKey, SerializedQuery>();

/** A query whose refetch failed keeps its data and is restored without the error. */
function removeErrorState(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null },
  };
}

function isUserData(query: PersistedQuery): boolean {
  return query.meta?.isUserData === true;
}

function isUnchanged(previous: PersistedQuery, query: PersistedQuery): boolean {
  return (
    previous.state.data === query.state.data &&
    previous.state.dataUpdatedAt === query.state.dataUpdatedAt &&
    previous.state.isInvalidated === query.state.isInvalidated &&
    isUserData(previous) === isUserData(query)
  );
}

/** Memoised, because a save runs on the JavaScript thread and few queries change between saves. */
function serializeQuery(query: PersistedQuery): SerializedQuery {
  const previous = serializedQueries.get(query.queryKey);
  if (previous && isUnchanged(previous.query, query)) return previous;

  const json = JSON.stringify(removeErrorState(query));
  const serializedQuery = { query, json, byteCount: new TextEncoder().encode(json).length };
  serializedQueries.set(query.queryKey, serializedQuery);
  return serializedQuery;
}

/** Orders the user's own data first, then the newest. */
function comparePriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(isUserData(second)) - Number(isUserData(first)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serialises the cache within `MAX_CACHE_BYTES`. The oldest browsing data is evicted first. */
export function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const queriesByPriority = clientState.queries
    .filter((query) => timestamp - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS)
    .sort(comparePriority);

  const queryTexts: string[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const { json, byteCount } of queriesByPriority.map(serializeQuery)) {
    if (byteCount > remainingBytes) continue;
    queryTexts.push(json);
    remainingBytes -= byteCount;
  }
  const stateText = `{"mutations":[],"queries":[${queryTexts.join(',')}]}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${stateText}}`;
}
