import { MEMBER_ROLES, type GroupBan, type Membership } from '@reefcall/core/groups/membership';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getCollection } from './firestore';
import { fetchPage, type Cursor, type Page } from './paging';

const ROSTER_PREVIEW_SIZE = 6;
const MAX_ROLE_HOLDER_COUNT = 100;

function createRosterQuery(firebase: FirebaseClient, groupId: string): Query<Membership> {
  return query(getCollection(firebase, 'memberships'), where('groupId', '==', groupId));
}

export function createUserMembershipsQuery(firebase: FirebaseClient, userId: string): Query<Membership> {
  return query(getCollection(firebase, 'memberships'), where('userId', '==', userId));
}

/** Returns the query for the longest-standing members of a group. */
export function createRosterPreviewQuery(firebase: FirebaseClient, groupId: string): Query<Membership> {
  return query(createRosterQuery(firebase, groupId), orderBy('joinedAt'), limit(ROSTER_PREVIEW_SIZE));
}

/** Returns the query for the members of a group who have at least one role. */
export function createRoleHoldersQuery(firebase: FirebaseClient, groupId: string): Query<Membership> {
  const hasRole = where('roles', 'array-contains-any', MEMBER_ROLES);
  return query(createRosterQuery(firebase, groupId), hasRole, limit(MAX_ROLE_HOLDER_COUNT));
}

export function fetchRosterPage(
  firebase: FirebaseClient,
  groupId: string,
  cursor: Cursor | null,
): Promise<Page<Membership>> {
  return fetchPage(createRosterQuery(firebase, groupId), { sortFields: [['joinedAt', 'asc']], cursor });
}

export function fetchBansPage(
  firebase: FirebaseClient,
  groupId: string,
  cursor: Cursor | null,
): Promise<Page<GroupBan>> {
  const bansQuery = query(getCollection(firebase, 'groupBans'), where('groupId', '==', groupId));
  return fetchPage(bansQuery, { sortFields: [['createdAt', 'desc']], cursor });
}
