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

/** Updates the cached queries under `keyPrefix`. Unlike `setQueriesData`, it does not mark them as fresh. */
function patchQueries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data === undefined) continue;
    queryClient.setQueryData(query.queryKey, update(data as Data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

/** Removes the document with `id` from every cached paged list, ahead of their refetch. */
export function removePagedItem(queryClient: QueryClient, collectionName: CollectionName, id: string): void {
  patchQueries<InfiniteData<Page<{ id: string }>>>(queryClient, getPagedListKey(collectionName), (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
  }));
}

/** Removes a deleted or hidden document from every cached list, which would show it until its next fetch. */
export function removeListedDocument(
  queryClient: QueryClient,
  collectionName: CollectionName,
  id: string,
): void {
  if (findListedDocument(queryClient, collectionName, id) === undefined) return;
  removePagedItem(queryClient, collectionName, id);
  patchQueries<{ id: string }[]>(queryClient, getListKey(collectionName), (items) =>
    items.filter((item) => item.id !== id),
  );
}
