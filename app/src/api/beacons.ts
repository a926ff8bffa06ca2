import type { Beacon } from '@reefcall/core/beacons/beacon';
import { limit, query, where, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getCollection } from './firestore';

/** The result can be hidden, or past `expiresAt` and not yet swept. */
export function createOwnBeaconQuery(firebase: FirebaseClient, userId: string): Query<Beacon> {
  return query(
    getCollection(firebase, 'beacons'),
    where('userId', '==', userId),
    where('status', '==', 'active'),
    limit(1),
  );
}
