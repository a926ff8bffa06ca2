import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';

import { createRulesContext } from '../support/rules';

const SERVER_COLLECTIONS = [
  'accountRemovals',
  'conditionsCache',
  'eventChanges',
  'jobCursors',
  'rateLimits',
  'speciesCache',
];

describe.each(['guest', 'other', 'moderator'] as const)('a collection without a rule, as %s', (role) => {
  it('denies a read', async () => {
    const { firestore } = await createRulesContext(role);

    await assertFails(getDoc(doc(firestore, 'unlisted', 'id')));
  });

  it('denies a write', async () => {
    const { firestore, userId } = await createRulesContext(role);

    await assertFails(setDoc(doc(firestore, 'unlisted', userId), { userId }));
  });
});

it.each(SERVER_COLLECTIONS)('denies a moderator all access to %s', async (collectionName) => {
  const { firestore, userId } = await createRulesContext('moderator');
  const reference = doc(firestore, collectionName, userId);

  await assertFails(getDoc(reference));
  await assertFails(setDoc(reference, { userId }));
});
