import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '../../api/paging';
import { getListKey, getPagedListKey } from './queryKeys';

/** Returns the document with `id` from any cached list, so a detail screen opens at once, offline too. */
export function findListedDocument<Name extends CollectionName>(
  queryClient: QueryClient,
  collectionName: Name,
  id: string,
): CollectionTypes[Name] | undefined {
  type Document = CollectionTypes[Name];
  const listItems = queryClient
    .getQueriesData<Document[]>({ queryKey: getListKey(collectionName) })
    .flatMap(([, items]) => items ?? []);
  const pageItems = queryClient
    .getQueriesData<InfiniteData<Page<Document>>>({ queryKey: getPagedListKey(collectionName) })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
  return [...listItems, ...pageItems].find((document) => document.id === id);
}

/** Removes the document with `id` from every cached paged list, ahead of their refetch. */
export function removePagedItem(queryClient: QueryClient, collectionName: CollectionName, id: string): void {
  queryClient.setQueriesData<InfiniteData<Page<{ id: string }>>>(
    { queryKey: getPagedListKey(collectionName) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
      },
  );
}
