import type { CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { type ActivityRange, selectActivityRanges } from '@reefcall/core/map/activityRanges';
import { type GeohashRange, mergeRangeResults, type RangeResult } from '@reefcall/core/map/geohashRanges';
import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { differenceWith, isEqual, orderBy, zip } from 'es-toolkit';
import { useState } from 'react';

import { type ActivityCollectionName, subscribeToActivity } from '../api/map';
import { useServices } from '../services/appServices';
import { getListKey } from './query/queryKeys';
import { createReadyResource, type Resource } from './query/resource';
import { useBlockFilter } from './query/useBlockFilter';
import { useIsScreenFocused } from './query/useIsScreenFocused';
import { useLiveSources } from './query/useLiveSources';

export interface MapActivity<Document> {
  documents: Document[];
  /** The ranges that reached the query limit, and so may have more documents. */
  truncatedRanges: GeohashRange[];
  /** One for each range that has a listener. */
  resources: Resource<unknown>[];
}

/** Returns every cached range under `keyPrefix`, the most recent first. */
function getCachedResults<Document>(queryClient: QueryClient, keyPrefix: QueryKey): RangeResult<Document>[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: keyPrefix, predicate: ({ state }) => state.data !== undefined });
  return orderBy(queries, [({ state }) => state.dataUpdatedAt], ['desc']).map(({ queryKey, state }) => ({
    range: queryKey.at(-1) as GeohashRange,
    documents: state.data as Document[],
  }));
}

/**
 * Listens to the Beacons or events in `cells`, without those of blocked users. A listener stays open while
 * it has the complete result for one of the cells, so zooming in costs no read. Cached ranges fill in while
 * a range is loading or offline.
 */
export function useMapActivity<Name extends ActivityCollectionName>(
  collectionName: Name,
  cells: string[],
): MapActivity<CollectionTypes[Name]> {
  type Document = CollectionTypes[Name];
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsScreenFocused();
  const { filterList } = useBlockFilter({ collectionName });
  const [reusableRanges, setReusableRanges] = useState<ActivityRange[]>([]);
  const ranges = selectActivityRanges(cells, reusableRanges);
  const keyPrefix = getListKey(collectionName, ['map']);

  function selectActivity(resources: Resource<Document[]>[]): MapActivity<Document> {
    const liveResults = zip(ranges, resources).flatMap(([range, { data }]) =>
      data ? [{ range, documents: data }] : [],
    );
    const cachedResults =
      liveResults.length < ranges.length ? getCachedResults<Document>(queryClient, keyPrefix) : [];
    const documents = mergeRangeResults([...liveResults, ...cachedResults]).filter(({ geohash }) =>
      cells.some((cell) => geohash.startsWith(cell)),
    );
    return {
      documents: filterList(createReadyResource(documents)).data ?? [],
      truncatedRanges: liveResults
        .filter((result) => result.documents.length === result.range.limit)
        .map(({ range }) => range),
      resources,
    };
  }

  const activity = useLiveSources<Document[], MapActivity<Document>>(
    ranges.map((range) => ({
      queryKey: [...keyPrefix, range],
      subscribe: (observer) => subscribeToActivity(firebase, collectionName, range, observer),
    })),
    {},
    selectActivity,
  );

  // Listeners stop when the screen loses focus. Reopening a wider one than necessary would cost reads.
  const completeRanges = isFocused ? differenceWith(ranges, activity.truncatedRanges, isEqual) : [];
  if (!isEqual(completeRanges, reusableRanges)) setReusableRanges(completeRanges);

  return activity;
}
