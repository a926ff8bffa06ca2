import type { CollectionName } from '@reefcall/core/documents/collectionTypes';
import type { QueryKey } from '@tanstack/react-query';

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
