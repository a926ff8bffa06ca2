import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildNotification } from '../support/buildDocuments';
import { createRulesContext, NON_OWNER_ROLES } from '../support/rules';
import { seedNotification, seedUser } from '../support/seedDocuments';

/** The recipient is the caller unless `recipientId` is given. */
async function createInboxContext(role, recipientId?) {
  const { firestore, userId } = await createRulesContext(role);
  const notification = await seedNotification({ userId: recipientId ?? userId });
  return {
    firestore,
    userId,
    reference: doc(firestore, 'notifications', notification.id),
    inboxQuery: query(collection(firestore, 'notifications'), where('userId', '==', notification.userId)),
  };
}

it.each(['owner', 'suspended'])(
  'allows a recipient with role=%s to read the inbox and set readAt',
  async (role) => {
    const { reference, inboxQuery } = await createInboxContext(role);

    await assertSucceeds(getDocs(inboxQuery));
    await assertSucceeds(updateDoc(reference, { readAt: serverTimestamp() }));
  },
);

it.each(NON_OWNER_ROLES)("denies role=%s all access to another user's inbox", async (role) => {
  const { reference, inboxQuery } = await createInboxContext(role, (await seedUser()).id);

  await assertFails(getDoc(reference));
  await assertFails(getDocs(inboxQuery));
  await assertFails(updateDoc(reference, { readAt: serverTimestamp() }));
  await assertFails(deleteDoc(reference));
});

it('denies a removed recipient setting readAt', async () => {
  const { reference } = await createInboxContext('removed');

  await assertFails(updateDoc(reference, { readAt: serverTimestamp() }));
});

it.each([
  { readAt: 'now' },
  { userId: 'other' },
  { actorId: 'other' },
  { type: 'account_restored' },
  { title: 'Changed' },
  { body: 'Changed' },
  { target: { type: 'site', id: 'a' } },
  { createdAt: new Date(0) },
  { expiresAt: new Date(0) },
])('denies the recipient the update %j', async (changes) => {
  const { reference } = await createInboxContext('owner');

  await assertFails(updateDoc(reference, { readAt: serverTimestamp(), ...changes }));
});

it.each(['owner', 'moderator'])('denies role=%s creating or deleting a notification', async (role) => {
  const { firestore, userId, reference } = await createInboxContext(role);

  await assertFails(
    setDoc(doc(firestore, 'notifications', 'new'), encodeDocument(buildNotification({ userId }))),
  );
  await assertFails(deleteDoc(reference));
});
