import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { getStorage, type Storage } from 'firebase-admin/storage';

import type { ConditionsSource } from './conditions/conditionsSource';
import type { PurchaseVerifier } from './events/purchaseVerifier';
import type { PushSender } from './notifications/pushSender';
import { createCollections, type Collections } from './platform/collections';
import type { SpeciesSource } from './sightings/speciesSource';

/** One Firebase project and the clock. Staff commands need no more than this. */
export interface ProjectServices {
  firestore: Firestore;
  collections: Collections;
  auth: Auth;
  bucket: ReturnType<Storage['bucket']>;
  getCurrentTime: () => number;
}

/** Services outside Firebase. Null means that the deployment has no vendor for that service. */
export interface ExternalServices {
  conditionsSource: ConditionsSource | null;
  pushSender: PushSender | null;
  purchaseVerifier: PurchaseVerifier | null;
  speciesSource: SpeciesSource;
}

export interface ServerServices extends ProjectServices, ExternalServices {}

export function createProjectServices(app: App): ProjectServices {
  const firestore = getFirestore(app);
  return {
    firestore,
    collections: createCollections(firestore),
    auth: getAuth(app),
    bucket: getStorage(app).bucket(),
    getCurrentTime: Date.now,
  };
}
