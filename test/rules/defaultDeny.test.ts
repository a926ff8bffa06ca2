import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';

import { createRulesContext } from '../support/rules';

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
