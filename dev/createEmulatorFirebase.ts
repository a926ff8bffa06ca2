import {
  createFirebaseClient,
  type FirebaseClient,
} from '@reefcall/app/src/services/firebase/firebaseClient';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectStorageEmulator } from 'firebase/storage';

import { DEV_PROJECT_ID, DEV_STORAGE_BUCKET, getEmulatorPorts } from './emulatorPorts';

export interface EmulatorFirebaseSettings {
  host: string;
  portOffset: number;
  persistence: Persistence;
  appName?: string;
}

/** Returns the app's Firebase client, connected to the emulators on `host`. */
export function createEmulatorFirebase({
  host,
  portOffset,
  persistence,
  appName,
}: EmulatorFirebaseSettings): FirebaseClient {
  const ports = getEmulatorPorts(portOffset);
  const client = createFirebaseClient({
    options: { apiKey: 'emulator', projectId: DEV_PROJECT_ID, storageBucket: DEV_STORAGE_BUCKET },
    persistence,
    appName,
  });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  connectStorageEmulator(client.storage, host, ports.storage);
  return { ...client, storageOrigin: `http://${host}:${ports.storage}` };
}
