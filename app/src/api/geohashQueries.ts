import type { GeohashRange } from '@reefcall/core/map/geohashRanges';
import { query, where, type Query, type QueryConstraint } from 'firebase/firestore';

import { fetchAllPages, fetchPage, type PageOptions } from './paging';

export function createGeohashConstraints({ start, end }: GeohashRange): QueryConstraint[] {
  return [where('geohash', '>=', start), where('geohash', '<', end)];
}

/** Fetches every match in `ranges`. They arrive in geohash order, so any can be the nearest or the soonest. */
export async function fetchAllInRanges<Document extends { id: string }>(
  baseQuery: Query<Document>,
  ranges: GeohashRange[],
  pageOptions: Omit<PageOptions<Document>, 'cursor'>,
): Promise<Document[]> {
  const rangeQueries = ranges.map((range) => query(baseQuery, ...createGeohashConstraints(range)));
  const results = await Promise.all(
    rangeQueries.map((rangeQuery) =>
      fetchAllPages((cursor) => fetchPage(rangeQuery, { ...pageOptions, cursor })),
    ),
  );
  return results.flat();
}
