import './functions/disableMetadataLookup';

import { type App, getApps, initializeApp } from 'firebase-admin/app';

import { DEV_PROJECT_ID, getEmulatorPorts, getStorageBucket } from './emulatorPorts';
import { LOOPBACK_HOST } from './launcher/ports';

/** Returns the firebase-admin app of `projectId`. A process can use only one `portOffset`. */
export function getEmulatorAdminApp(portOffset: number, projectId = DEV_PROJECT_ID): App {
  const ports = getEmulatorPorts(portOffset);
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_STORAGE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.storage}`;

  return (
    getApps().find(({ name }) => name === projectId) ??
    initializeApp({ projectId, storageBucket: getStorageBucket(projectId) }, projectId)
  );
}
