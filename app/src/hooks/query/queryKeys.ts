import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '../../api/paging';

// Every key starts with the collection name, so a mutation invalidates a collection by that name.

export function getDocumentKey(collectionName: CollectionName, id: string): QueryKey {
  return [collectionName, 'document', id];
}

export function getListKey(collectionName: CollectionName, queryKey: QueryKey = []): QueryKey {
  return [collectionName, 'list', ...queryKey];
}

export function getPagedListKey(collectionName: CollectionName, queryKey: QueryKey = []): QueryKey {
  return [collectionName, 'pages', ...queryKey];
}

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
