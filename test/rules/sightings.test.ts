import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import { DAY_MS } from '@reefcall/core/time/durations';
import { omit } from 'es-toolkit';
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

import { buildSighting } from '../support/buildDocuments';
import { createRulesContext, NON_OWNER_ROLES, type Role } from '../support/rules';
import { seedDocument, seedSighting, seedSite } from '../support/seedDocuments';

const AUTHOR_ID = 'author';
const SIGHTING = buildSighting({ userId: AUTHOR_ID });
const FIELDS = { ...encodeDocument(SIGHTING), createdAt: serverTimestamp() };
const SITE = { id: 'temple', name: 'Temple', lat: 27.8473, lng: 34.3091 };
const SITE_FIELDS = { siteId: SITE.id, siteName: SITE.name, lat: SITE.lat, lng: SITE.lng };

const VALID_CHANGES: [string, object][] = [
  ['a free-text name', { taxonId: 0, taxonName: 'a'.repeat(120), commonName: null }],
  ['depthM 0', { depthM: 0 }],
  ['depthM 200', { depthM: 200 }],
  ['a note of 500 characters', { note: 'a'.repeat(500) }],
  ["a site's name and exact position", SITE_FIELDS],
];

const INVALID_CHANGES: [string, object][] = [
  ['another userId', { userId: 'someone-else' }],
  ["another user's photoUrl", { photoUrl: 'users/someone-else/sightings/photo.jpg' }],
  ['a photoUrl on another host', { photoUrl: 'https://example.com/photo.jpg' }],
  ['a null photoUrl', { photoUrl: null }],
  ["another user's thumbnailUrl", { thumbnailUrl: 'users/someone-else/sightings/photo.jpg' }],
  ['a negative taxonId', { taxonId: -1 }],
  ['a fractional taxonId', { taxonId: 1.5 }],
  ['a blank taxonName', { taxonName: ' ' }],
  ['a taxonName of 121 characters', { taxonName: 'a'.repeat(121) }],
  ['an empty commonName', { commonName: '' }],
  ['a commonName of 121 characters', { commonName: 'a'.repeat(121) }],
  ['an exact lat without a site', { lat: 28.001 }],
  ['an exact lng without a site', { lng: 34.461 }],
  ['a lat over 90', { lat: 92 }],
  ['a siteName without a siteId', { siteName: 'Temple' }],
  ['a missing site', { ...SITE_FIELDS, siteId: 'missing' }],
  ["a siteName that is not the site's", { ...SITE_FIELDS, siteName: 'Tower' }],
  ["a position that is not the site's", { ...SITE_FIELDS, lat: 28 }],
  ['a future seenAt', { seenAt: new Date(Date.now() + 2 * DAY_MS) }],
  ['a seenAt that is a number', { seenAt: 1 }],
  ['a future diveDate', { diveDate: new Date(Date.now() + 2 * DAY_MS) }],
  ['a negative depthM', { depthM: -1 }],
  ['depthM over 200', { depthM: 200.1 }],
  ['a depthM that is text', { depthM: '12' }],
  ['a note of 501 characters', { note: 'a'.repeat(501) }],
  ['createdAt from the client clock', { createdAt: new Date(0) }],
  ['hidden set to true', { hidden: true }],
  ['an unknown field', { isFeatured: true }],
];

/** The roles `owner`, `suspended` and `removed` are the sighting's author. */
async function getSightingsAs(role: Role) {
  const isAuthor = ['owner', 'suspended', 'removed'].includes(role);
  const { firestore } = await createRulesContext(role, isAuthor ? AUTHOR_ID : undefined);
  return collection(firestore, 'sightings');
}

async function getSightingAs(role: Role, id = SIGHTING.id) {
  return doc(await getSightingsAs(role), id);
}

beforeEach(() => seedSite(SITE));

describe('create', () => {
  it.each(VALID_CHANGES)('allows %s', async (_name, changes) => {
    await assertSucceeds(setDoc(await getSightingAs('owner'), { ...FIELDS, ...changes }));
  });

  it.each(INVALID_CHANGES)('denies %s', async (_name, changes) => {
    await assertFails(setDoc(await getSightingAs('owner'), { ...FIELDS, ...changes }));
  });

  it.each(Object.keys(FIELDS) as (keyof typeof FIELDS)[])('denies a sighting without %s', async (field) => {
    await assertFails(setDoc(await getSightingAs('owner'), omit(FIELDS, [field])));
  });

  it.each(NON_OWNER_ROLES)('denies role %s', async (role) => {
    await assertFails(setDoc(await getSightingAs(role), FIELDS));
  });

  it("denies an id that starts with another user's", async () => {
    await assertFails(setDoc(await getSightingAs('owner', 'someone-else_1'), FIELDS));
  });

  it("denies an id that extends another sighting's photo prefix", async () => {
    await assertFails(setDoc(await getSightingAs('owner', `${SIGHTING.id}_2`), FIELDS));
  });

  it('denies a hidden site', async () => {
    await seedSite({ ...SITE, hidden: true });

    await assertFails(setDoc(await getSightingAs('owner'), { ...FIELDS, ...SITE_FIELDS }));
  });
});

describe('a visible sighting', () => {
  beforeEach(() => seedSighting(SIGHTING));

  it.each(NON_OWNER_ROLES)('can be read by role %s', async (role) => {
    await assertSucceeds(getDoc(await getSightingAs(role)));
  });

  it.each(VALID_CHANGES)('can be updated to %s', async (_name, changes) => {
    await assertSucceeds(updateDoc(await getSightingAs('owner'), changes));
  });

  it.each(INVALID_CHANGES)('cannot be updated to %s', async (_name, changes) => {
    await assertFails(updateDoc(await getSightingAs('owner'), changes));
  });

  it('can be updated after its site is deleted', async () => {
    await seedSighting({ ...SIGHTING, ...SITE_FIELDS, siteId: 'deleted' });

    await assertSucceeds(updateDoc(await getSightingAs('owner'), { note: 'Edited' }));
  });

  it('can be given a diveDate, which format version 1 lacks', async () => {
    await seedDocument('sightings', omit(SIGHTING, ['diveDate']));

    await assertSucceeds(updateDoc(await getSightingAs('owner'), { diveDate: FIELDS.diveDate }));
  });

  it('can be deleted by its author, twice', async () => {
    const reference = await getSightingAs('owner');

    await assertSucceeds(deleteDoc(reference));
    await assertSucceeds(deleteDoc(reference));
  });

  it.each(NON_OWNER_ROLES)('cannot be updated or deleted by role %s', async (role) => {
    const reference = await getSightingAs(role);

    await assertFails(updateDoc(reference, { note: 'Edited' }));
    await assertFails(deleteDoc(reference));
  });
});

describe('a hidden sighting', () => {
  beforeEach(() => seedSighting({ ...SIGHTING, hidden: true }));

  it.each(['owner', 'moderator'] as const)('can be read by role %s', async (role) => {
    await assertSucceeds(getDoc(await getSightingAs(role)));
  });

  it.each(['guest', 'other'] as const)('cannot be read by role %s', async (role) => {
    await assertFails(getDoc(await getSightingAs(role)));
  });

  it('cannot be edited, restored or deleted by its author', async () => {
    const reference = await getSightingAs('owner');

    await assertFails(updateDoc(reference, { note: 'Edited' }));
    await assertFails(updateDoc(reference, { hidden: false }));
    await assertFails(deleteDoc(reference));
  });
});

it('allows getting a missing sighting', async () => {
  await assertSucceeds(getDoc(await getSightingAs('owner')));
});

describe('list', () => {
  it("requires hidden=false in a guest's query", async () => {
    const sightings = await getSightingsAs('guest');

    await assertSucceeds(getDocs(query(sightings, where('hidden', '==', false))));
    await assertFails(getDocs(sightings));
  });

  it('allows the logbook query for its author and not for another user', async () => {
    const authorFilter = where('userId', '==', AUTHOR_ID);

    await assertSucceeds(getDocs(query(await getSightingsAs('owner'), authorFilter)));
    await assertFails(getDocs(query(await getSightingsAs('other'), authorFilter)));
  });
});
