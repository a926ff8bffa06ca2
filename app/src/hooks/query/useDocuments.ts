import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { idSchema } from '@reefcall/core/schemas';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { zipWith } from 'es-toolkit';

import { fetchDocument, getDocumentReference } from '../../api/firestore';
import { subscribeToDocument } from '../../api/listeners';
import { useServices } from '../../services/appServices';
import { createQueryOptions, type CacheOptions } from './cacheOptions';
import { findListedDocument, removeListedDocument } from './cachedLists';
import { getDocumentKey } from './queryKeys';
import { createReadyResource, createResource, type Resource } from './resource';
import { useBlockFilter, type BlockOptions } from './useBlockFilter';
import { useLiveSources } from './useLiveSources';

/** The data is null when the document is missing, hidden from the user, or by a blocked user. */
type DocumentResource<Name extends CollectionName> = Resource<CollectionTypes[Name] | null>;

interface DocumentsOptions<Name extends CollectionName> extends BlockOptions<Name>, CacheOptions {
  /** Unique ids. The result has one resource for each, in the same order. */
  ids: string[];
}

interface DocumentOptions<Name extends CollectionName> extends BlockOptions<Name>, CacheOptions {
  /** A null or malformed id, as a link can carry, gives null data and no request. */
  id: string | null | undefined;
}

interface FetchOptions<Name extends CollectionName> {
  /** Replaces the default read of one document. */
  fetchById?: (id: string) => Promise<CollectionTypes[Name] | null>;
}

const MISSING_DOCUMENT = createReadyResource(null);

function getValidIds(id: string | null | undefined): string[] {
  const result = idSchema.safeParse(id);
  return result.success ? [result.data] : [];
}

/** Returns a function that fills unloaded resources from cached lists, then applies the block filter. */
function useDocumentSelector<Name extends CollectionName>(
  options: DocumentsOptions<Name>,
): (resources: DocumentResource<Name>[]) => DocumentResource<Name>[] {
  const queryClient = useQueryClient();
  const { filterDocument } = useBlockFilter(options);

  function fillFromLists(resource: DocumentResource<Name>, id: string): DocumentResource<Name> {
    if (resource.status === 'ready') return resource;
    const data = findListedDocument(queryClient, options.collectionName, id);
    return data ? { ...resource, data, status: 'ready' } : resource;
  }

  return (resources) => zipWith(resources, options.ids, fillFromLists).map(filterDocument);
}

/** Fetches documents by id, each as its own cache entry. */
export function useDocuments<Name extends CollectionName>(
  options: DocumentsOptions<Name> & FetchOptions<Name>,
): DocumentResource<Name>[] {
  const { firebase } = useServices();
  const { collectionName, ids, fetchById } = options;
  const selectDocuments = useDocumentSelector(options);

  return useQueries({
    queries: ids.map((id) => ({
      ...createQueryOptions(options),
      queryKey: getDocumentKey(collectionName, id),
      queryFn: () => fetchById?.(id) ?? fetchDocument(getDocumentReference(firebase, collectionName, id)),
    })),
    combine: (queries) => selectDocuments(queries.map((query) => createResource(query, query.data))),
  });
}

export function useDocument<Name extends CollectionName>(
  options: DocumentOptions<Name> & FetchOptions<Name>,
): DocumentResource<Name> {
  return useDocuments({ ...options, ids: getValidIds(options.id) })[0] ?? MISSING_DOCUMENT;
}

/** Listens to documents by id, each with its own listener and cache entry. */
export function useLiveDocuments<Name extends CollectionName>(
  options: DocumentsOptions<Name>,
): DocumentResource<Name>[] {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const { collectionName, ids } = options;

  return useLiveSources<CollectionTypes[Name] | null, DocumentResource<Name>[]>(
    ids.map((id) => ({
      queryKey: getDocumentKey(collectionName, id),
      subscribe: (observer) =>
        subscribeToDocument(getDocumentReference(firebase, collectionName, id), {
          ...observer,
          onData: (document) => {
            observer.onData(document);
            if (document === null) removeListedDocument(queryClient, collectionName, id);
          },
        }),
    })),
    options,
    useDocumentSelector(options),
  );
}

export function useLiveDocument<Name extends CollectionName>(
  options: DocumentOptions<Name>,
): DocumentResource<Name> {
  return useLiveDocuments({ ...options, ids: getValidIds(options.id) })[0] ?? MISSING_DOCUMENT;
}
