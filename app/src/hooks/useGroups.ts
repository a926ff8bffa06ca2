import type { Group } from '@reefcall/core/groups/group';
import { selectMatchingGroups, type GroupFilters } from '@reefcall/core/groups/groupFilters';
import { getGeohashRangesAround } from '@reefcall/core/map/geohashRanges';
import { getQueryTerm } from '@reefcall/core/text/searchTerms';
import { compact } from 'es-toolkit';

import { fetchGroupsAnywhere, fetchGroupsInRanges } from '../api/groups';
import { useServices } from '../services/appServices';
import { combineResources, mapResource, type PagedResource, type Resource } from './query/resource';
import type { BlockOptions } from './query/useBlockFilter';
import { useLiveDocument, useLiveDocuments } from './query/useDocuments';
import { useList } from './query/useLists';
import { usePagedList } from './query/usePagedList';
import { useOwnGroupIds } from './useMemberships';

/** A block hides the other user's groups, except those that both users belong to. */
function createBlockOptions(ownGroupIds: string[] = []): BlockOptions<'groups'> {
  return { collectionName: 'groups', isBlockExempt: (group) => ownGroupIds.includes(group.id) };
}

export function useGroup(groupId: string | undefined): Resource<Group | null> {
  const ownGroupIds = useOwnGroupIds();
  const group = useLiveDocument({
    ...createBlockOptions(ownGroupIds.data),
    id: groupId,
    isUserData: ownGroupIds.data?.some((id) => id === groupId),
  });
  // Whether a block hides the group is unknown until the user's memberships have loaded.
  return group.data === null && ownGroupIds.data === undefined ? { ...ownGroupIds, data: undefined } : group;
}

/** Listens to the groups that the user belongs to. */
export function useMyGroups(): Resource<Group[]> {
  const ownGroupIds = useOwnGroupIds();
  const ids = ownGroupIds.data ?? [];
  const groups = combineResources(useLiveDocuments({ ...createBlockOptions(ids), ids, isUserData: true }));
  return ownGroupIds.data === undefined ? { ...ownGroupIds, data: undefined } : mapResource(groups, compact);
}

/** With an area, one request reads all of its groups, so a change of text or kind reads nothing. */
export function useFilteredGroups(filters: GroupFilters): Resource<Group[]> | PagedResource<Group> {
  const { firebase } = useServices();
  const blockOptions = createBlockOptions(useOwnGroupIds().data);
  const { area, kind } = filters;
  const ranges = area ? getGeohashRangesAround(area.center, area.radiusKm) : [];
  const searchTerm = getQueryTerm(filters.searchText);
  const selectItems = (groups: Group[]): Group[] => selectMatchingGroups(groups, filters);

  const groupsInArea = useList({
    ...blockOptions,
    queryKey: ['inRanges', ranges],
    enabled: area !== null,
    fetchItems: () => fetchGroupsInRanges(firebase, ranges),
  });
  const groupsAnywhere = usePagedList({
    ...blockOptions,
    queryKey: ['anywhere', kind, searchTerm],
    enabled: area === null,
    fetchPage: (cursor) => fetchGroupsAnywhere(firebase, { kind, searchTerm }, cursor),
    selectItems,
  });
  return area ? mapResource(groupsInArea, selectItems) : groupsAnywhere;
}
