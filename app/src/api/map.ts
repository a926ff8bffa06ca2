import type { Beacon } from '@reefcall/core/beacons/beacon';
import type { DiveEvent } from '@reefcall/core/events/event';
import { createEmptyTile, getTileId, type MapTile } from '@reefcall/core/map/mapTile';
import { type Query, query, type Unsubscribe, where } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { createActiveBeaconsQuery } from './beacons';
import { createScheduledQuery } from './events';
import { getDocumentReference } from './firestore';
import { type Observer, subscribeToDocument } from './listeners';
import { getQueryTime } from './queryTime';

/** Firestore allows a query 100 filters, and counts the other filters again for each value of an `in`. */
export const MAX_AUTHORS_PER_QUERY = 20;

/** Delivers an empty tile for a cell that has no document. */
export function subscribeToMapTile(
  firebase: FirebaseClient,
  cell: string,
  observer: Observer<MapTile>,
): Unsubscribe {
  return subscribeToDocument(getDocumentReference(firebase, 'mapTiles', getTileId(cell)), {
    ...observer,
    onData: (tile) => observer.onData(tile ?? createEmptyTile(cell)),
  });
}

export function createBeaconsByAuthorsQuery(firebase: FirebaseClient, authorIds: string[]): Query<Beacon> {
  return query(createActiveBeaconsQuery(firebase), where('userId', 'in', authorIds));
}

export function createEventsByAuthorsQuery(firebase: FirebaseClient, authorIds: string[]): Query<DiveEvent> {
  return createScheduledQuery(
    firebase,
    where('organiserId', 'in', authorIds),
    where('endAt', '>', getQueryTime()),
  );
}
