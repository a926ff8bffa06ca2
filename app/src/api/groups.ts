import type { Group, GroupKind } from '@reefcall/core/groups/group';
import type { GeohashRange } from '@reefcall/core/map/geohashRanges';
import { query, where, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchAllPages } from './fetchAllPages';
import { getCollection } from './firestore';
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

function fetchGroupsInRange(firebase: FirebaseClient, { start, end }: GeohashRange): Promise<Group[]> {
  const rangeQuery = query(
    createGroupsQuery(firebase),
    where('geohash', '>=', start),
    where('geohash', '<', end),
  );
  return fetchAllPages((cursor) =>
    fetchPage(rangeQuery, { sortFields: [['geohash', 'asc']], cursor, pageSize: RANGE_PAGE_SIZE }),
  );
}

/** Fetches every group in `ranges`: they arrive in geohash order, so any of them can be the nearest. */
export async function fetchGroupsInRanges(
  firebase: FirebaseClient,
  ranges: GeohashRange[],
): Promise<Group[]> {
  return (await Promise.all(ranges.map((range) => fetchGroupsInRange(firebase, range)))).flat();
}
