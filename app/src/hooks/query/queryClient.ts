import { hasErrorCode } from '@reefcall/core/errors';
import { DAY_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted: false` keeps a query in memory only. */
    queryMeta: { isUserData?: boolean; isPersisted?: boolean };
    /** `invalidates`: the first key element, usually a collection name, of the queries to refetch. */
    mutationMeta: { invalidates?: string[] };
  }
}

/** How long data that was seen stays available offline. */
export const CACHE_MAX_AGE_MS = 14 * DAY_MS;
export const DEFAULT_STALE_TIME_MS = MINUTE_MS;

const MAX_QUERY_RETRY_COUNT = 1;
const MAX_CONTENTION_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        retry: (retryCount, error) =>
          retryCount < MAX_QUERY_RETRY_COUNT && hasErrorCode(error, 'unreachable'),
      },
      mutations: {
        // A write fails at once when offline. Only the chat outbox queues.
        networkMode: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_CONTENTION_RETRY_COUNT && hasErrorCode(error, 'contention'),
      },
    },
    mutationCache: new MutationCache({
      // Also after an error: the server may have applied a write whose reply was lost.
      onSettled: (_data, _error, _variables, _context, mutation) => {
        mutation.meta?.invalidates?.forEach(
          (name) => void queryClient.invalidateQueries({ queryKey: [name] }),
        );
      },
    }),
  });
  return queryClient;
}
