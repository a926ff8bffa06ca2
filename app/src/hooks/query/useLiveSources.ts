import { hashKey, useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSessionStore } from '../../stores/sessionStore';
import { createQueryOptions, type CacheOptions } from './cacheOptions';
import { fetchFirstSnapshot, startListener, type LiveSource } from './liveSource';
import { createResource, type Resource } from './resource';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Keeps one listener open for each of `sources`. A source that stays in the array keeps its listener. */
function useListeners<Data>(sources: LiveSource<Data>[]): void {
  const queryClient = useQueryClient();
  // The rules answer differently for another user, so a change of user restarts every listener.
  const userId = useSessionStore((session) => session.userId);
  const [stopFunctions] = useState(() => new Map<string, () => void>());

  useEffect(() => {
    const sourcesByKey = new Map(sources.map((source) => [hashKey([userId, source.queryKey]), source]));
    for (const [key, stopListener] of stopFunctions) {
      if (sourcesByKey.has(key)) continue;
      stopListener();
      stopFunctions.delete(key);
    }
    for (const [key, source] of sourcesByKey) {
      if (!stopFunctions.has(key)) stopFunctions.set(key, startListener(queryClient, source));
    }
  }, [queryClient, sources, stopFunctions, userId]);

  useEffect(
    () => () => {
      stopFunctions.forEach((stopListener) => stopListener());
      stopFunctions.clear();
    },
    [stopFunctions],
  );
}

/**
 * Listens to `sources` while the screen has focus, and returns `select` of their resources. The result is
 * referentially stable while its content is unchanged.
 */
export function useLiveSources<Data, Result>(
  sources: LiveSource<Data>[],
  options: CacheOptions,
  select: (resources: Resource<Data>[]) => Result,
): Result {
  const enabled = useIsScreenFocused() && options.enabled !== false;
  useListeners(enabled ? sources : []);

  return useQueries({
    queries: sources.map((source) => ({
      ...createQueryOptions({ ...options, enabled, staleTimeMs: Infinity }),
      queryKey: source.queryKey,
      queryFn: () => fetchFirstSnapshot(source),
    })),
    combine: (queries) =>
      select(queries.map((query) => createResource(query, query.data as Data | undefined))),
  });
}
