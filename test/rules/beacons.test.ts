import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import {
  arrayUnion,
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

import { buildBeacon } from '../support/buildDocuments';
import { ALL_ROLES, createRulesContext } from '../support/rules';
import { seedBeacon } from '../support/seedDocuments';

async function createBeaconContext(role, overrides = {}) {
  const { firestore, userId } = await createRulesContext(role);
  const beacon = await seedBeacon({ ...(role === 'owner' && { userId }), ...overrides });
  return { firestore, userId, reference: doc(firestore, 'beacons', beacon.id) };
}

function listVisibleBeacons(firestore, status) {
  return getDocs(
    query(collection(firestore, 'beacons'), where('hidden', '==', false), where('status', '==', status)),
  );
}

describe.each(ALL_ROLES)('role=%s', (role) => {
  const canReadHidden = role === 'owner' || role === 'moderator';

  it('can get and list active, visible Beacons', async () => {
    const { firestore, reference } = await createBeaconContext(role);

    await assertSucceeds(getDoc(reference));
    await assertSucceeds(listVisibleBeacons(firestore, 'active'));
  });

  it("cannot list other users' ended Beacons", async () => {
    const { firestore } = await createRulesContext(role);

    await assertFails(listVisibleBeacons(firestore, 'expired'));
  });

  it(`${canReadHidden ? 'can' : 'cannot'} get a hidden Beacon`, async () => {
    const { reference } = await createBeaconContext(role, { hidden: true });

    await (canReadHidden ? assertSucceeds : assertFails)(getDoc(reference));
  });

  it('cannot create, join, cancel or delete a Beacon directly', async () => {
    const { firestore, userId, reference } = await createBeaconContext(role);

    await assertFails(setDoc(doc(firestore, 'beacons', 'new'), encodeDocument(buildBeacon({ userId }))));
    await assertFails(updateDoc(reference, { joinerIds: arrayUnion(userId) }));
    await assertFails(updateDoc(reference, { status: 'cancelled' }));
    await assertFails(deleteDoc(reference));
  });
});

it('denies a list that could include hidden Beacons of other users', async () => {
  const { firestore } = await createRulesContext('other');

  await assertFails(getDocs(collection(firestore, 'beacons')));
});

it("allows the owner to list all of the owner's Beacons", async () => {
  const { firestore, userId } = await createBeaconContext('owner', { hidden: true });

  await assertSucceeds(getDocs(query(collection(firestore, 'beacons'), where('userId', '==', userId))));
});

it.each([{ hidden: false }, { expiresAt: new Date('2100-01-01') }])(
  'denies the owner the update %j',
  async (changes) => {
    const { reference } = await createBeaconContext('owner', { hidden: true });

    await assertFails(updateDoc(reference, changes));
  },
);
