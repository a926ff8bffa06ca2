import type { CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import type { ActivityRange } from '@reefcall/core/map/activityRanges';
import { createTile } from '@reefcall/core/map/buildSiteTiles';
import { ROOT_CELL } from '@reefcall/core/map/cells';
import type { GeohashRange } from '@reefcall/core/map/geohashRanges';
import { getTileId, type SiteTile } from '@reefcall/core/map/siteTile';
import { limit, orderBy, query, type QueryConstraint, type Unsubscribe, where } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getCollection, getDocumentReference } from './firestore';
import { createGeohashConstraints } from './geohashQueries';
import { type Observer, subscribeToDocument, subscribeToDocuments } from './listeners';
import { getQueryTime } from './queryTime';

const ACTIVITY_FILTERS = {
  beacons: { status: 'active', endField: 'expiresAt' },
  events: { status: 'scheduled', endField: 'endAt' },
} as const;

/** The short-lived documents that the map queries directly. */
export type ActivityCollectionName = keyof typeof ACTIVITY_FILTERS;

/** Delivers an empty tile for a cell that has no document. */
export function subscribeToSiteTile(
  firebase: FirebaseClient,
  cell: string,
  observer: Observer<SiteTile>,
): Unsubscribe {
  return subscribeToDocument(getDocumentReference(firebase, 'siteTiles', getTileId(cell)), {
    ...observer,
    onData: (tile) => observer.onData(tile ?? createTile(cell)),
  });
}

/** The whole world has none: in geohash order, the limit would return only the Pacific and the Americas. */
function createRangeConstraints(range: GeohashRange): QueryConstraint[] {
  return range.start === ROOT_CELL ? [] : [...createGeohashConstraints(range), orderBy('geohash')];
}

/** Delivers at most `range.limit` Beacons or events in `range`. Some may have just ended. */
export function subscribeToActivity<Name extends ActivityCollectionName>(
  firebase: FirebaseClient,
  collectionName: Name,
  range: ActivityRange,
  observer: Observer<CollectionTypes[Name][]>,
): Unsubscribe {
  const { status, endField } = ACTIVITY_FILTERS[collectionName];
  const rangeQuery = query(
    getCollection(firebase, collectionName),
    where('hidden', '==', false),
    where('status', '==', status),
    where(endField, '>', getQueryTime()),
    ...createRangeConstraints(range),
    orderBy(endField),
    limit(range.limit),
  );
  return subscribeToDocuments(rangeQuery, observer);
}
