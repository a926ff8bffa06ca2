import type { Group } from '@reefcall/core/groups/group';
import { getMembershipId, type GroupBan, type Membership } from '@reefcall/core/groups/membership';

import {
  createRoleHoldersQuery,
  createRosterPreviewQuery,
  createUserMembershipsQuery,
  fetchBansPage,
  fetchRosterPage,
} from '../api/memberships';
import { useServices } from '../services/appServices';
import { mapResource, type PagedResource, type Resource } from './query/resource';
import { useDocument } from './query/useDocuments';
import { useLiveList, useOwnLiveList } from './query/useLists';
import { usePagedList } from './query/usePagedList';
import { useProfile } from './useProfiles';

export function useOwnMemberships(): Resource<Membership[]> {
  const { firebase } = useServices();
  return useOwnLiveList({
    collectionName: 'memberships',
    queryKey: ['user'],
    createQuery: (userId) => createUserMembershipsQuery(firebase, userId),
  });
}

export function useOwnGroupIds(): Resource<string[]> {
  return mapResource(useOwnMemberships(), (memberships) => memberships.map(({ groupId }) => groupId));
}

/** Returns undefined until the user's memberships are known. */
export function useIsMember(groupId: string): boolean | undefined {
  return useOwnGroupIds().data?.includes(groupId);
}

/** Puts the organiser first in `roster`. After a transfer, their membership can be on a page that is not loaded. */
function useOrganiserFirst<Roster extends Resource<Membership[]>>(
  roster: Roster,
  group: Group | null | undefined,
): Roster {
  const id = group && getMembershipId(group.id, group.ownerId);
  const listedOrganiser = roster.data?.find((membership) => membership.id === id);
  const isUnlisted = roster.data !== undefined && listedOrganiser === undefined;
  const unlistedOrganiser = useDocument({ collectionName: 'memberships', id: isUnlisted ? id : null });
  // Loads in parallel with the membership, so the organiser's row needs no further round trip.
  useProfile(group?.ownerId ?? null);

  const organiser = listedOrganiser ?? unlistedOrganiser.data;
  if (!organiser || roster.data === undefined) return roster;
  return { ...roster, data: [organiser, ...roster.data.filter((membership) => membership !== organiser)] };
}

/** `group` can load after the roster: the two requests run in parallel. */
export function useRosterPreview(groupId: string, group: Group | null | undefined): Resource<Membership[]> {
  const { firebase } = useServices();
  const roster = useLiveList({
    collectionName: 'memberships',
    queryKey: ['preview', groupId],
    enabled: group !== null,
    createQuery: () => createRosterPreviewQuery(firebase, groupId),
  });
  return useOrganiserFirst(roster, group);
}

/** Like `useRosterPreview`, for the whole roster in pages. */
export function useRoster(groupId: string, group: Group | null | undefined): PagedResource<Membership> {
  const { firebase } = useServices();
  const roster = usePagedList({
    collectionName: 'memberships',
    queryKey: [groupId],
    enabled: group !== null,
    staleTimeMs: 0,
    fetchPage: (cursor) => fetchRosterPage(firebase, groupId, cursor),
  });
  return useOrganiserFirst(roster, group);
}

export function useRoleHolders(groupId: string, enabled: boolean): Resource<Membership[]> {
  const { firebase } = useServices();
  return useLiveList({
    collectionName: 'memberships',
    queryKey: ['roleHolders', groupId],
    enabled,
    isUserData: true,
    createQuery: () => createRoleHoldersQuery(firebase, groupId),
  });
}

/** Only the organiser can read the bans. */
export function useGroupBans(groupId: string): PagedResource<GroupBan> {
  const { firebase } = useServices();
  return usePagedList({
    collectionName: 'groupBans',
    queryKey: [groupId],
    fetchPage: (cursor) => fetchBansPage(firebase, groupId, cursor),
  });
}
