import { without } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { type Firestore, setLogLevel } from 'firebase/firestore';

import { getEmulatorPorts } from '../../dev/emulatorPorts';
import { LOOPBACK_HOST } from '../../dev/launcher/ports';
import { getRepositoryPath } from '../../scripts/repositoryPath';
import { seedUser } from './seedDocuments';
import { getTestProjectId } from './testFirebase';
import { getWorkerPortOffset } from './workerPortOffset';

/** A `removed` user has a valid ID token and no account. `owner` and `other` are ordinary users. */
export const ALL_ROLES = ['guest', 'owner', 'other', 'suspended', 'removed', 'moderator'] as const;
export type Role = (typeof ALL_ROLES)[number];

export const NON_OWNER_ROLES = without(ALL_ROLES, 'owner');
/** The roles that cannot read hidden content. */
export const UNPRIVILEGED_ROLES = without(NON_OWNER_ROLES, 'moderator');

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // Firestore logs a warning for each write that a test expects to be denied.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: getTestProjectId(),
    firestore: {
      host: LOOPBACK_HOST,
      port: getEmulatorPorts(getWorkerPortOffset()).firestore,
      rules: readFileSync(getRepositoryPath('firestore.rules'), 'utf8'),
    },
  });
});

afterAll(() => environment.cleanup());

/** Returns a client that is subject to the rules, signed in as `userId`, or a guest's when it is null. */
export function getFirestoreAs(userId: string | null) {
  const context =
    userId === null ? environment.unauthenticatedContext() : environment.authenticatedContext(userId);
  return context.firestore() as unknown as Firestore;
}

/** Seeds the account that `role` needs. Returns its id and a client that is signed in as that user. */
export async function createRulesContext(role: Role, userId: string = randomUUID()) {
  if (role !== 'guest' && role !== 'removed') {
    await seedUser({ id: userId, suspended: role === 'suspended', isModerator: role === 'moderator' });
  }
  return { userId, firestore: getFirestoreAs(role === 'guest' ? null : userId) };
}
