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

import { buildSite } from '../support/buildDocuments';
import { ALL_ROLES, createRulesContext, UNPRIVILEGED_ROLES } from '../support/rules';
import { seedSite } from '../support/seedDocuments';

/** Seeds a community site and returns its reference in the client of `role`. */
async function seedSiteReference(role, overrides = {}) {
  const { firestore, userId } = await createRulesContext(role);
  const site = await seedSite({ createdBy: role === 'owner' ? userId : 'creator', ...overrides });
  return doc(firestore, 'sites', site.id);
}

function listSites(firestore, ...constraints) {
  return getDocs(query(collection(firestore, 'sites'), ...constraints));
}

describe('reading sites', () => {
  it.each(ALL_ROLES)('lets %s read a visible site', async (role) => {
    await assertSucceeds(getDoc(await seedSiteReference(role)));
  });

  it.each(['owner', 'moderator'])('lets %s read a hidden site', async (role) => {
    await assertSucceeds(getDoc(await seedSiteReference(role, { hidden: true })));
  });

  it.each(UNPRIVILEGED_ROLES)('denies %s a hidden site', async (role) => {
    await assertFails(getDoc(await seedSiteReference(role, { hidden: true })));
  });

  it('denies a guest a hidden site that has no creator', async () => {
    await assertFails(getDoc(await seedSiteReference('guest', { hidden: true, createdBy: null })));
  });

  it('lets a guest list visible sites', async () => {
    const { firestore } = await createRulesContext('guest');

    await assertSucceeds(listSites(firestore, where('hidden', '==', false)));
  });

  it('lets a creator list their sites without filtering on hidden', async () => {
    const { firestore, userId } = await createRulesContext('owner');

    await assertSucceeds(listSites(firestore, where('createdBy', '==', userId)));
  });

  it("denies a list that could include another user's hidden site", async () => {
    const { firestore } = await createRulesContext('other');

    await assertFails(listSites(firestore, where('createdBy', '==', 'creator')));
  });
});

describe.each(ALL_ROLES)('writing sites as %s', (role) => {
  it('denies a create', async () => {
    const { firestore, userId } = await createRulesContext(role);
    const site = buildSite({ createdBy: userId });

    await assertFails(setDoc(doc(firestore, 'sites', site.id), encodeDocument(site)));
  });

  it('denies an update', async () => {
    await assertFails(updateDoc(await seedSiteReference(role), { name: 'Renamed Reef' }));
  });

  it('denies a delete', async () => {
    await assertFails(deleteDoc(await seedSiteReference(role)));
  });
});

it.each([
  { source: 'seeded' },
  { hidden: true },
  { ratingAvg: 5 },
  { ratingCount: 9 },
  { createdBy: 'other' },
])('denies the creator the update %j', async (changes) => {
  await assertFails(updateDoc(await seedSiteReference('owner'), changes));
});
