import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildGroup } from '../support/buildDocuments';
import { createRulesContext, getFirestoreAs } from '../support/rules';
import { seedGroup } from '../support/seedDocuments';

describe('groups', () => {
  it('lets a guest list the visible groups', async () => {
    const [group] = await Promise.all([seedGroup(), seedGroup({ hidden: true })]);

    const snapshot = await getDocs(
      query(collection(getFirestoreAs(null), 'groups'), where('hidden', '==', false)),
    );

    expect(snapshot.docs.map(({ id }) => id)).toEqual([group.id]);
  });

  it('denies a list that could include a hidden group', async () => {
    await assertFails(getDocs(collection(getFirestoreAs(null), 'groups')));
  });

  it.each(['guest', 'other'])('denies %s a hidden group', async (role) => {
    const { firestore } = await createRulesContext(role);
    const group = await seedGroup({ hidden: true });

    await assertFails(getDoc(doc(firestore, 'groups', group.id)));
  });

  it('lets the organiser read a hidden group', async () => {
    const { firestore, userId } = await createRulesContext('owner');
    const group = await seedGroup({ ownerId: userId, hidden: true });

    await assertSucceeds(getDoc(doc(firestore, 'groups', group.id)));
  });

  it('lets a moderator read a hidden group', async () => {
    const { firestore } = await createRulesContext('moderator');
    const group = await seedGroup({ hidden: true });

    await assertSucceeds(getDoc(doc(firestore, 'groups', group.id)));
  });

  it('denies the organiser every direct write', async () => {
    const { firestore, userId } = await createRulesContext('owner');
    const reference = doc(firestore, 'groups', (await seedGroup({ ownerId: userId })).id);

    await assertFails(setDoc(doc(firestore, 'groups/new'), encodeDocument(buildGroup({ ownerId: userId }))));
    await assertFails(updateDoc(reference, { memberCount: 500 }));
    await assertFails(deleteDoc(reference));
  });
});
