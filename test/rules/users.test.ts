import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import { createDefaultAccount } from '@reefcall/core/users/user';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createRulesContext, NON_OWNER_ROLES, type Role } from '../support/rules';
import { seedUser } from '../support/seedDocuments';

const ALERT_SETTINGS = { beaconAlerts: true, lastLat: 27.86, lastLng: 34.3, geohash: 'sspfmvq5xz' };

async function getOwnAccountReference(role: Role = 'owner') {
  const { firestore, userId } = await createRulesContext(role);
  return doc(firestore, 'users', userId);
}

describe.each(NON_OWNER_ROLES)('with role %s', (role) => {
  async function getOtherAccountReference() {
    const owner = await seedUser();
    return doc((await createRulesContext(role)).firestore, 'users', owner.id);
  }

  it("denies reading another user's account", async () => {
    await assertFails(getDoc(await getOtherAccountReference()));
  });

  it("denies updating another user's account", async () => {
    await assertFails(updateDoc(await getOtherAccountReference(), { beaconAlerts: true }));
  });

  it("denies deleting another user's account", async () => {
    await assertFails(deleteDoc(await getOtherAccountReference()));
  });

  it('denies listing accounts', async () => {
    const { firestore } = await createRulesContext(role);

    await assertFails(getDocs(collection(firestore, 'users')));
  });
});

it.each<Role>(['owner', 'suspended', 'removed'])('allows role %s to read its own account', async (role) => {
  await assertSucceeds(getDoc(await getOwnAccountReference(role)));
});

it.each([
  ['Beacon alerts with an approximate position', ALERT_SETTINGS],
  ['a notification setting', { 'notificationSettings.eventUpdates': false }],
  ['pushToken', { pushToken: 'token' }],
  ['safetyAcknowledgedAt', { safetyAcknowledgedAt: new Date() }],
])('allows the owner to set %s', async (_description, changes) => {
  await assertSucceeds(updateDoc(await getOwnAccountReference(), changes));
});

it.each([
  ['isModerator', { isModerator: true }],
  ['suspended', { suspended: true }],
  ['createdAt', { createdAt: new Date(0) }],
  ['an unknown field', { isAdmin: true }],
  ['an exact position', { ...ALERT_SETTINGS, lastLat: 27.8612 }],
  ['a position while Beacon alerts are off', { ...ALERT_SETTINGS, beaconAlerts: false }],
  ['a latitude above 90', { ...ALERT_SETTINGS, lastLat: 92 }],
  ['a longitude above 180', { ...ALERT_SETTINGS, lastLng: 182 }],
  ['a longitude without a latitude', { beaconAlerts: true, lastLng: 34.3 }],
  ['a geohash without a position', { beaconAlerts: true, geohash: ALERT_SETTINGS.geohash }],
  ['a geohash of 9 characters', { ...ALERT_SETTINGS, geohash: 'sspfmvq5x' }],
  ['a beaconAlerts that is not a boolean', { beaconAlerts: 'yes' }],
  ['a beaconReplies that is not a boolean', { 'notificationSettings.beaconReplies': 'yes' }],
  ['an eventUpdates that is not a boolean', { 'notificationSettings.eventUpdates': 'yes' }],
  ['an eventReminders that is not a boolean', { 'notificationSettings.eventReminders': 'yes' }],
  ['a safetyAcknowledgedAt that is not a timestamp', { safetyAcknowledgedAt: 1 }],
  ['an unknown notification setting', { 'notificationSettings.marketing': true }],
  ['a pushToken that is not a string', { pushToken: 1 }],
])('denies the owner setting %s', async (_description, changes) => {
  await assertFails(updateDoc(await getOwnAccountReference(), changes));
});

it('allows a suspended user to change a private setting', async () => {
  await assertSucceeds(updateDoc(await getOwnAccountReference('suspended'), { beaconAlerts: true }));
});

it.each([
  ['resetting', false],
  ['deleting', deleteField()],
])('denies a suspended user %s the suspended field', async (_description, suspended) => {
  await assertFails(updateDoc(await getOwnAccountReference('suspended'), { suspended }));
});

it('denies the owner deleting the account', async () => {
  await assertFails(deleteDoc(await getOwnAccountReference()));
});

it('denies a removed user recreating the account', async () => {
  const reference = await getOwnAccountReference('removed');

  await assertFails(setDoc(reference, encodeDocument(createDefaultAccount(reference.id, Date.now()))));
});
