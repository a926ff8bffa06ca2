import type { Group, GroupKind } from '@reefcall/core/groups/group';
import type { GeohashRange } from '@reefcall/core/map/geohashRanges';
import { query, where, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getCollection } from './firestore';
import { fetchAllInRanges } from './geohashQueries';
import { fetchPage, type Cursor, type Page } from './paging';

const RANGE_PAGE_SIZE = 200;

interface GroupQuery {
  kind: GroupKind | null;
  /** One value of `searchTerms`. */
  searchTerm: string | null;
}

function createGroupsQuery(firebase: FirebaseClient): Query<Group> {
  return query(getCollection(firebase, 'groups'), where('hidden', '==', false));
}

/** Fetches one page of groups, largest first. */
export function fetchGroupsAnywhere(
  firebase: FirebaseClient,
  { kind, searchTerm }: GroupQuery,
  cursor: Cursor | null,
): Promise<Page<Group>> {
  let groupsQuery = createGroupsQuery(firebase);
  if (kind !== null) groupsQuery = query(groupsQuery, where('kind', '==', kind));
  if (searchTerm !== null)
    groupsQuery = query(groupsQuery, where('searchTerms', 'array-contains', searchTerm));
  return fetchPage(groupsQuery, { sortFields: [['memberCount', 'desc']], cursor });
}

export function fetchGroupsInRanges(firebase: FirebaseClient, ranges: GeohashRange[]): Promise<Group[]> {
  return fetchAllInRanges(createGroupsQuery(firebase), ranges, {
    sortFields: [['geohash', 'asc']],
    pageSize: RANGE_PAGE_SIZE,
  });
}
