import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import { TEXT_LIMITS } from '@reefcall/core/limits';
import { getPhotoPath } from '@reefcall/core/photos/photo';
import { createDefaultProfile } from '@reefcall/core/users/user';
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

import {
  createRulesContext,
  getFirestoreAs,
  NON_OWNER_ROLES,
  UNPRIVILEGED_ROLES,
  type Role,
} from '../support/rules';
import { seedUser } from '../support/seedDocuments';

const OWNER_ID = 'sofia';

/** Seeds the owner, and returns the owner's profile as `role` accesses it. */
async function getProfileAs(role: Role, ownerOverrides: Parameters<typeof seedUser>[0] = {}) {
  await seedUser({ id: OWNER_ID, ...ownerOverrides });
  const firestore = role === 'owner' ? getFirestoreAs(OWNER_ID) : (await createRulesContext(role)).firestore;
  return doc(firestore, 'profiles', OWNER_ID);
}

describe('reading', () => {
  it.each(NON_OWNER_ROLES)('allows role %s to read a visible profile', async (role) => {
    await assertSucceeds(getDoc(await getProfileAs(role)));
  });

  it.each<Role>(['owner', 'moderator'])('allows role %s to read a hidden profile', async (role) => {
    await assertSucceeds(getDoc(await getProfileAs(role, { profile: { hidden: true } })));
  });

  it.each(UNPRIVILEGED_ROLES)('denies role %s a hidden profile', async (role) => {
    await assertFails(getDoc(await getProfileAs(role, { profile: { hidden: true } })));
  });

  it('allows reading a missing profile', async () => {
    await assertSucceeds(getDoc(doc(getFirestoreAs(null), 'profiles', 'missing')));
  });

  it.each(NON_OWNER_ROLES)('denies role %s listing profiles', async (role) => {
    const { firestore } = await createRulesContext(role);

    await assertFails(getDocs(query(collection(firestore, 'profiles'), where('hidden', '==', false))));
  });
});

describe('updating', () => {
  describe.each(['displayName', 'certification', 'bio'] as const)('%s', (field) => {
    const longestText = 'a'.repeat(TEXT_LIMITS[field].max);

    it('allows the maximum length', async () => {
      await assertSucceeds(updateDoc(await getProfileAs('owner'), { [field]: longestText }));
    });

    it('denies one character more', async () => {
      await assertFails(updateDoc(await getProfileAs('owner'), { [field]: `${longestText}a` }));
    });
  });

  it("allows an avatarUrl in the owner's directory", async () => {
    await assertSucceeds(
      updateDoc(await getProfileAs('owner'), { avatarUrl: getPhotoPath(OWNER_ID, 'avatars', 'photo-1') }),
    );
  });

  it.each([
    ['a blank displayName', { displayName: '    ' }],
    ["an avatarUrl in another user's directory", { avatarUrl: 'users/jonas/avatars/photo.jpg' }],
    ['an avatarUrl with a parent segment', { avatarUrl: 'users/sofia/../jonas/avatars/photo.jpg' }],
    ['an avatarUrl on another host', { avatarUrl: 'https://example.test/users/sofia/avatars/photo.jpg' }],
    ['hidden', { hidden: true }],
    ['createdAt', { createdAt: new Date(0) }],
    ['isModerator', { isModerator: true }],
  ])('denies the owner setting %s', async (_description, changes) => {
    await assertFails(updateDoc(await getProfileAs('owner'), changes));
  });

  it.each(NON_OWNER_ROLES)('denies role %s', async (role) => {
    await assertFails(updateDoc(await getProfileAs(role), { bio: 'Changed' }));
  });

  it('denies a suspended owner', async () => {
    await assertFails(updateDoc(await getProfileAs('owner', { suspended: true }), { bio: 'Changed' }));
  });

  it.each([{ bio: 'Changed' }, { hidden: false }])('denies %j on a hidden profile', async (changes) => {
    await assertFails(updateDoc(await getProfileAs('owner', { profile: { hidden: true } }), changes));
  });
});

it.each<Role>(['owner', ...NON_OWNER_ROLES])('denies role %s deleting a profile', async (role) => {
  await assertFails(deleteDoc(await getProfileAs(role)));
});

it('denies a client creating its own profile', async () => {
  const profile = encodeDocument(createDefaultProfile(OWNER_ID, 'Sofia', Date.now()));

  await assertFails(setDoc(doc(getFirestoreAs(OWNER_ID), 'profiles', OWNER_ID), profile));
});
