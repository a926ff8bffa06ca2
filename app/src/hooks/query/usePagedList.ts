import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useCallback, useEffect } from 'react';

import type { Cursor, Page } from '../../api/paging';
import { createQueryOptions, type CacheOptions } from './cacheOptions';
import { getPagedListKey } from './queryKeys';
import { createResource, mapResource, type PagedResource, type Resource } from './resource';
import { useBlockFilter, type BlockOptions } from './useBlockFilter';

interface PagedListOptions<Name extends CollectionName> extends BlockOptions<Name>, CacheOptions {
  /** Identifies the list within its collection. */
  queryKey: QueryKey;
  fetchPage: (cursor: Cursor | null) => Promise<Page<CollectionTypes[Name]>>;
  /** Filters the loaded items on the phone, after the block filter. */
  selectItems?: (items: CollectionTypes[Name][]) => CollectionTypes[Name][];
}

/**
 * Fetches a list in pages, without the documents of blocked users. When the filters leave nothing of the
 * last page, the next one loads automatically, so the list never appears to end while matches remain.
 */
export function usePagedList<Name extends CollectionName>(
  options: PagedListOptions<Name>,
): PagedResource<CollectionTypes[Name]> {
  type Document = CollectionTypes[Name];
  const { filterList } = useBlockFilter(options);
  const query = useInfiniteQuery({
    ...createQueryOptions(options),
    queryKey: getPagedListKey(options.collectionName, options.queryKey),
    queryFn: ({ pageParam }) => options.fetchPage(pageParam),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  function createListResource(pages: Page<Document>[] | undefined): Resource<Document[]> {
    const items = pages?.flatMap((page) => page.items);
    const resource = filterList(createResource(query, items && uniqBy(items, (item) => item.id)));
    return options.selectItems ? mapResource(resource, options.selectItems) : resource;
  }

  const { hasNextPage, isFetching, isFetchingNextPage, isError, fetchNextPage: fetchNextQueryPage } = query;
  const resource = createListResource(query.data?.pages);
  const previousItemCount = createListResource(query.data?.pages.slice(0, -1)).data?.length;
  const isLastPageEmpty = resource.data !== undefined && resource.data.length === previousItemCount;
  const pageCount = query.data?.pages.length;

  const fetchNextPage = useCallback(() => {
    if (hasNextPage && !isFetching) void fetchNextQueryPage({ cancelRefetch: false });
  }, [fetchNextQueryPage, hasNextPage, isFetching]);

  useEffect(() => {
    if (isLastPageEmpty && !isError) fetchNextPage();
  }, [fetchNextPage, isError, isLastPageEmpty, pageCount]);

  const isAwaitingFirstItem = resource.data?.length === 0 && hasNextPage;
  return {
    ...(isAwaitingFirstItem ? createListResource(undefined) : resource),
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  };
}
