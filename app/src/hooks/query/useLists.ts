import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { useQueries, type QueryKey } from '@tanstack/react-query';
import type { Query } from 'firebase/firestore';

import { subscribeToDocuments } from '../../api/listeners';
import { useSession } from '../useSession';
import { createQueryOptions, type CacheOptions } from './cacheOptions';
import { getListKey } from './queryKeys';
import { createReadyResource, createResource, type Resource } from './resource';
import { useBlockFilter, type BlockOptions } from './useBlockFilter';
import { useLiveSources } from './useLiveSources';

type ListResource<Name extends CollectionName> = Resource<CollectionTypes[Name][]>;

interface ListOptions<Name extends CollectionName> extends BlockOptions<Name>, CacheOptions {
  /** Identifies the list within its collection. */
  queryKey: QueryKey;
  fetchItems: () => Promise<CollectionTypes[Name][]>;
}

export interface LiveListSource<Name extends CollectionName> {
  /** Identifies the list within its collection. A listener keeps its query until this key changes. */
  queryKey: QueryKey;
  /** Called when the listener starts. For a time bound use `getQueryTime`, so that equal queries share reads. */
  createQuery: () => Query<CollectionTypes[Name]>;
}

interface OwnListOptions<Name extends CollectionName> extends Pick<CacheOptions, 'enabled'> {
  collectionName: Name;
  /** Identifies the list within its collection, together with the user's id, which is appended. */
  queryKey: QueryKey;
  createQuery: (userId: string) => Query<CollectionTypes[Name]>;
}

const EMPTY_LIST = createReadyResource([]);

/** Fetches a bounded list of documents, without those of blocked users. */
export function useList<Name extends CollectionName>(options: ListOptions<Name>): ListResource<Name> {
  const { filterList } = useBlockFilter(options);
  const queryKey = getListKey(options.collectionName, options.queryKey);

  // Unlike `useQuery`, `combine` keeps the whole filtered resource referentially stable.
  return useQueries({
    queries: [{ ...createQueryOptions(options), queryKey, queryFn: options.fetchItems }],
    combine: ([query]) => filterList(createResource(query, query.data)),
  });
}

/** Listens to several lists of one collection, without the documents of blocked users. */
export function useLiveLists<Name extends CollectionName>(
  options: BlockOptions<Name> & CacheOptions & { sources: LiveListSource<Name>[] },
): ListResource<Name>[] {
  const { filterList } = useBlockFilter(options);

  return useLiveSources<CollectionTypes[Name][], ListResource<Name>[]>(
    options.sources.map(({ queryKey, createQuery }) => ({
      queryKey: getListKey(options.collectionName, queryKey),
      subscribe: (observer) => subscribeToDocuments(createQuery(), observer),
    })),
    options,
    (resources) => resources.map(filterList),
  );
}

/** Listens to one list, without the documents of blocked users. */
export function useLiveList<Name extends CollectionName>(
  options: BlockOptions<Name> & CacheOptions & LiveListSource<Name>,
): ListResource<Name> {
  return useLiveLists({ ...options, sources: [options] })[0] as ListResource<Name>;
}

/** Listens to one list of the signed-in user's own data. It is empty for a guest. */
export function useOwnLiveList<Name extends CollectionName>({
  queryKey,
  createQuery,
  ...options
}: OwnListOptions<Name>): ListResource<Name> {
  const { userId } = useSession();
  const sources =
    userId === null ? [] : [{ queryKey: [...queryKey, userId], createQuery: () => createQuery(userId) }];

  return useLiveLists({ ...options, sources, isUserData: true })[0] ?? EMPTY_LIST;
}
