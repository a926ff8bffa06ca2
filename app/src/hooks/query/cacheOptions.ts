import type { QueryMeta } from '@tanstack/react-query';

import { DEFAULT_STALE_TIME_MS } from './queryClient';

export interface CacheOptions {
  /** While false, nothing is requested and the resource stays `loading` unless it is cached. */
  enabled?: boolean;
  /** True for the signed-in user's own data, which the persisted cache evicts last. */
  isUserData?: boolean;
  staleTimeMs?: number;
}

export function createQueryOptions({
  enabled = true,
  isUserData = false,
  staleTimeMs = DEFAULT_STALE_TIME_MS,
}: CacheOptions): { enabled: boolean; meta: QueryMeta; staleTime: number } {
  return { enabled, meta: { isUserData }, staleTime: staleTimeMs };
}
