import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { getAuthorId, isAffectedByBlocks } from '@reefcall/core/moderation/authorship';

import { useIgnoresBlocks } from '../useIgnoresBlocks';
import { useSession } from '../useSession';
import { mapResource, type Resource } from './resource';

export interface BlockOptions<Name extends CollectionName> {
  collectionName: Name;
  /** Keeps a document although its author is blocked, as for a group that both users belong to. */
  isBlockExempt?: (document: CollectionTypes[Name]) => boolean;
}

interface BlockFilter<Document> {
  filterList: (resource: Resource<Document[]>) => Resource<Document[]>;
  filterDocument: (resource: Resource<Document | null>) => Resource<Document | null>;
}

/**
 * The block filter that every list and document hook applies. Until the user's blocks are known, a
 * filtered resource has their status and no data, so blocked content is never rendered.
 */
export function useBlockFilter<Name extends CollectionName>({
  collectionName,
  isBlockExempt,
}: BlockOptions<Name>): BlockFilter<CollectionTypes[Name]> {
  const { blocks, blockedUserIds } = useSession();
  const isEnabled = !useIgnoresBlocks() && isAffectedByBlocks(collectionName);

  function isVisible(document: CollectionTypes[Name]): boolean {
    const authorId = getAuthorId(collectionName, document);
    return authorId === null || !blockedUserIds.has(authorId) || isBlockExempt?.(document) === true;
  }

  function filterResource<Data>(resource: Resource<Data>, filterData: (data: Data) => Data): Resource<Data> {
    if (!isEnabled) return resource;
    return blocks.status === 'ready' ? mapResource(resource, filterData) : { ...blocks, data: undefined };
  }

  return {
    filterList: (resource) => filterResource(resource, (documents) => documents.filter(isVisible)),
    filterDocument: (resource) =>
      filterResource(resource, (document) => (document !== null && isVisible(document) ? document : null)),
  };
}
