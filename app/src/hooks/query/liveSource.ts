import { MINUTE_MS, SECOND_MS } from '@reefcall/core/time/durations';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import type { Subscribe } from '../../api/listeners';
import { runRequest } from '../../api/request';

const INITIAL_RESTART_DELAY_MS = 2 * SECOND_MS;
const MAX_RESTART_DELAY_MS = MINUTE_MS;

/** A Firestore listener and the cache entry that it writes. */
export interface LiveSource<Data> {
  queryKey: QueryKey;
  subscribe: Subscribe<Data>;
}

/**
 * The query function of a live source. It gives a listener the loading, timeout and error states of a
 * request. The Firestore SDK shares one server target between identical listeners, so it adds no reads.
 */
export function fetchFirstSnapshot<Data>(source: LiveSource<Data>): Promise<Data> {
  let unsubscribe = noop;
  const firstSnapshot = new Promise<Data>((onData, onError) => {
    unsubscribe = source.subscribe({ onData, onError });
  });
  return runRequest(() => firstSnapshot).finally(unsubscribe);
}

/** Writes every snapshot of `source` to the cache until the returned function is called. */
export function startListener<Data>(
  queryClient: QueryClient,
  { queryKey, subscribe }: LiveSource<Data>,
): () => void {
  let unsubscribe = noop;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let restartDelayMs = INITIAL_RESTART_DELAY_MS;

  function openSubscription(): void {
    unsubscribe = subscribe({
      onData: (data) => {
        restartDelayMs = INITIAL_RESTART_DELAY_MS;
        queryClient.setQueryData(queryKey, data);
      },
      // Firestore ends a listener at its first error.
      onError: () => {
        void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
        restartTimer = setTimeout(openSubscription, restartDelayMs);
        restartDelayMs = Math.min(restartDelayMs * 2, MAX_RESTART_DELAY_MS);
      },
    });
  }

  openSubscription();
  return () => {
    clearTimeout(restartTimer);
    unsubscribe();
  };
}
