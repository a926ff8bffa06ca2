import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { ALL_ROLES, createRulesContext, type Role } from '../support/rules';
import { seedDocument } from '../support/seedDocuments';

async function seedBoostFor(role: Role) {
  const { firestore, userId } = await createRulesContext(role);
  const boost = await seedDocument('boosts', {
    id: 'boost',
    eventId: 'event',
    userId: role === 'owner' ? userId : 'buyer',
    purchaseTransactionId: 'transaction',
    startsAt: Date.now(),
    endsAt: Date.now(),
  });
  return { boost, reference: doc(firestore, 'boosts', boost.id) };
}

describe('reading boosts', () => {
  it('allows the buyer', async () => {
    const { reference } = await seedBoostFor('owner');

    await assertSucceeds(getDoc(reference));
  });

  it.each(['guest', 'other', 'moderator'] as const)('denies %s', async (role) => {
    const { reference } = await seedBoostFor(role);

    await assertFails(getDoc(reference));
  });
});

describe.each(ALL_ROLES)('writing boosts as %s', (role) => {
  it('denies a create', async () => {
    const { boost, reference } = await seedBoostFor(role);

    await assertFails(setDoc(doc(reference.parent, 'new'), encodeDocument(boost)));
  });

  it('denies an update of endsAt', async () => {
    const { reference } = await seedBoostFor(role);

    await assertFails(updateDoc(reference, { endsAt: new Date('2030-01-01') }));
  });

  it('denies a delete, which would make the transaction redeemable again', async () => {
    const { reference } = await seedBoostFor(role);

    await assertFails(deleteDoc(reference));
  });
});
