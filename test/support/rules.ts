import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize, without } from 'es-toolkit';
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
let generatedUserCount = 0;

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

beforeEach(() => {
  generatedUserCount = 0;
});

afterAll(() => environment.cleanup());

/** Returns a client that is subject to the rules, signed in as `userId`, or a guest's when it is null. */
export const getFirestoreAs = memoize((userId: string | null) => {
  const context =
    userId === null ? environment.unauthenticatedContext() : environment.authenticatedContext(userId);
  return context.firestore() as unknown as Firestore;
});

/** The ids are unique within a test. They repeat between tests, which reuse the clients: a new one is slow. */
function generateUserId() {
  return `generated-user-${++generatedUserCount}`;
}

/** Seeds the account that `role` needs. Returns its id and a client that is signed in as that user. */
export async function createRulesContext(role: Role, userId = generateUserId()) {
  if (role !== 'guest' && role !== 'removed') {
    await seedUser({ id: userId, suspended: role === 'suspended', isModerator: role === 'moderator' });
  }
  return { userId, firestore: getFirestoreAs(role === 'guest' ? null : userId) };
}
