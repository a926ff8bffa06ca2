import { randomUUID } from 'node:crypto';

import type { FirebaseClient } from '@reefcall/app/src/services/firebase/firebaseClient';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import { terminate } from 'firebase/firestore';

import { createEmulatorFirebase } from '../../dev/createEmulatorFirebase';
import { createFakeSecureStorage } from '../../dev/fakes/fakeSecureStorage';
import { LOOPBACK_HOST } from '../../dev/launcher/ports';
import { getTestAuth } from './testFirebase';
import { getWorkerPortOffset } from './workerPortOffset';

const openClients: FirebaseClient[] = [];

/** Returns a new Firebase client of the app on the emulators, signed in as `user` if one is given. */
export async function createTestClient(user?: { id: string }, secureStorage = createFakeSecureStorage()) {
  const client = createEmulatorFirebase({
    host: LOOPBACK_HOST,
    portOffset: getWorkerPortOffset(),
    appName: randomUUID(),
    persistence: getReactNativePersistence({
      getItem: (key) => secureStorage.getItem(removeAppName(key)),
      setItem: (key, value) => secureStorage.setItem(removeAppName(key), value),
      removeItem: (key) => secureStorage.removeItem(removeAppName(key)),
    }),
  });
  openClients.push(client);
  if (user) await signInWithCustomToken(client.auth, await getTestAuth().createCustomToken(user.id));
  return client;
}

/** Auth's storage keys end in the app name, which differs after a restart only in tests. */
function removeAppName(key: string) {
  return key.replace(/:[^:]+$/, '');
}

export async function closeTestClients() {
  await Promise.all(openClients.splice(0).map(({ firestore }) => terminate(firestore)));
}
