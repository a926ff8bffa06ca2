import type { Beacon } from '@reefcall/core/beacons/beacon';
import { limit, query, where, type Query } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getCollection } from './firestore';

const MAX_SITE_BEACON_COUNT = 100;

/** The result can be hidden, or past `expiresAt` and not yet swept. */
export function createOwnBeaconQuery(firebase: FirebaseClient, userId: string): Query<Beacon> {
  return query(
    getCollection(firebase, 'beacons'),
    where('userId', '==', userId),
    where('status', '==', 'active'),
    limit(1),
  );
}

/** A result can be past `expiresAt` and not yet swept. */
export function createActiveBeaconsQuery(firebase: FirebaseClient): Query<Beacon> {
  return query(
    getCollection(firebase, 'beacons'),
    where('hidden', '==', false),
    where('status', '==', 'active'),
  );
}

export function createSiteBeaconsQuery(firebase: FirebaseClient, siteId: string): Query<Beacon> {
  return query(
    createActiveBeaconsQuery(firebase),
    where('siteId', '==', siteId),
    limit(MAX_SITE_BEACON_COUNT),
  );
}
