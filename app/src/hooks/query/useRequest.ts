import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import { createQueryOptions, type CacheOptions } from './cacheOptions';
import { createResource, type Resource } from './resource';

interface RequestOptions<Data> extends CacheOptions {
  queryKey: QueryKey;
  fetchData: () => Promise<Data>;
  /** Shows the previous `queryKey`'s data while the next loads, as search results do. */
  keepsPreviousData?: boolean;
}

/** Caches data that has no author, such as a forecast or a count. It applies no block filter. */
export function useRequest<Data>({
  queryKey,
  fetchData,
  keepsPreviousData = false,
  ...options
}: RequestOptions<Data>): Resource<Data> {
  const query = useQuery<Data>({
    ...createQueryOptions(options),
    queryKey,
    queryFn: fetchData,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const isOutdatedPlaceholder = query.isPlaceholderData && !query.isFetching;
  return createResource(query, isOutdatedPlaceholder ? undefined : query.data);
}
