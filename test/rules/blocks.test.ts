import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  or,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore';

import { createRulesContext, getFirestoreAs } from '../support/rules';
import { seedBlock, seedUser } from '../support/seedDocuments';

const BLOCK_ID = 'blocker_blocked';

function writeBlock(firestore: Firestore, overrides = {}, id = BLOCK_ID) {
  const block = { blockerId: 'blocker', blockedId: 'blocked', createdAt: serverTimestamp(), ...overrides };
  return setDoc(doc(firestore, 'blocks', id), block);
}

beforeEach(() => seedUser({ id: 'blocked' }));

describe('read', () => {
  beforeEach(() => seedBlock('blocker', 'blocked'));

  it.each(['blocker', 'blocked'])('allows the %s user to list their blocks', async (userId) => {
    const isEitherSide = or(where('blockerId', '==', userId), where('blockedId', '==', userId));

    await assertSucceeds(getDocs(query(collection(getFirestoreAs(userId), 'blocks'), isEitherSide)));
  });

  it.each(['guest', 'other', 'moderator'] as const)('denies role %s', async (role) => {
    const { firestore } = await createRulesContext(role);

    await assertFails(getDoc(doc(firestore, 'blocks', BLOCK_ID)));
  });
});

describe('create', () => {
  it.each(['owner', 'suspended'] as const)('allows a blocker with role %s', async (role) => {
    await assertSucceeds(writeBlock((await createRulesContext(role, 'blocker')).firestore));
  });

  it.each(['guest', 'removed'] as const)('denies a blocker with role %s', async (role) => {
    await assertFails(writeBlock((await createRulesContext(role, 'blocker')).firestore));
  });

  it('denies a block on behalf of another user', async () => {
    await assertFails(writeBlock((await createRulesContext('other')).firestore));
  });

  it('allows a retry', async () => {
    await seedBlock('blocker', 'blocked');

    await assertSucceeds(writeBlock((await createRulesContext('owner', 'blocker')).firestore));
  });

  it.each([
    ['an extra field', { note: 'text' }, BLOCK_ID],
    ['a client time', { createdAt: new Date(0) }, BLOCK_ID],
    ['a mismatched id', {}, 'blocked_blocker'],
    ['the blocker as blockedId', { blockedId: 'blocker' }, 'blocker_blocker'],
    ['a missing user as blockedId', { blockedId: 'missing' }, 'blocker_missing'],
  ])('denies %s', async (_description, overrides, id) => {
    await assertFails(writeBlock((await createRulesContext('owner', 'blocker')).firestore, overrides, id));
  });
});

describe('update', () => {
  beforeEach(() => seedBlock('blocker', 'blocked'));

  it('denies the blocked user', async () => {
    await assertFails(writeBlock(getFirestoreAs('blocked')));
  });

  it.each([
    ['another blockedId', { blockedId: 'other' }],
    ['a client time', { createdAt: new Date(0) }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(writeBlock((await createRulesContext('owner', 'blocker')).firestore, overrides));
  });
});

describe('delete', () => {
  beforeEach(() => seedBlock('blocker', 'blocked'));

  it.each(['owner', 'suspended'] as const)('allows a blocker with role %s', async (role) => {
    const { firestore } = await createRulesContext(role, 'blocker');

    await assertSucceeds(deleteDoc(doc(firestore, 'blocks', BLOCK_ID)));
  });

  it('allows a retry', async () => {
    const { firestore } = await createRulesContext('owner', 'blocker');
    await deleteDoc(doc(firestore, 'blocks', BLOCK_ID));

    await assertSucceeds(deleteDoc(doc(firestore, 'blocks', BLOCK_ID)));
  });

  it('denies the blocked user', async () => {
    await assertFails(deleteDoc(doc(getFirestoreAs('blocked'), 'blocks', BLOCK_ID)));
  });
});
