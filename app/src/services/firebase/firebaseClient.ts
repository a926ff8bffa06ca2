import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import { type FirebaseStorage, getStorage } from 'firebase/storage';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  storage: FirebaseStorage;
  /** The scheme and host that photo URLs are built on. */
  storageOrigin: string;
}

export interface FirebaseClientSettings {
  options: FirebaseOptions;
  /** Where Firebase keeps the auth state between launches. */
  persistence: Persistence;
  /** Needed only when one process has several clients. */
  appName?: string;
}

const CLOUD_STORAGE_ORIGIN = 'https://firebasestorage.googleapis.com';

export function createFirebaseClient({
  options,
  persistence,
  appName,
}: FirebaseClientSettings): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    storage: getStorage(app),
    storageOrigin: CLOUD_STORAGE_ORIGIN,
  };
}
