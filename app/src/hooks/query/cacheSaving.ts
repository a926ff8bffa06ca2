import { SECOND_MS } from '@reefcall/core/time/durations';
import {
  persistQueryClientSave,
  type PersistedQueryClientSaveOptions,
} from '@tanstack/react-query-persist-client';
import { throttle } from 'es-toolkit';

export const CACHE_SAVE_INTERVAL_MS = SECOND_MS;

/**
 * Saves the cache one interval after it changes, until the returned function is called. TanStack's own
 * subscription throttles only the write: it copies every query at each change, and a map pan makes dozens.
 */
export function startSavingCache(options: PersistedQueryClientSaveOptions): () => void {
  const saveCache = throttle(() => void persistQueryClientSave(options), CACHE_SAVE_INTERVAL_MS, {
    edges: ['trailing'],
  });
  return options.queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') saveCache();
  });
}
