import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { encodeDocument } from '@reefcall/core/documents/encoding';
import { getReviewId } from '@reefcall/core/reviews/review';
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

import { buildReview } from '../support/buildDocuments';
import { createRulesContext, getFirestoreAs, NON_OWNER_ROLES } from '../support/rules';
import { readCollection, seedReview, seedSite } from '../support/seedDocuments';

const SITE_ID = 'coral-garden';
const AUTHOR_ID = 'author';
const REVIEW = buildReview({ siteId: SITE_ID, userId: AUTHOR_ID });
const REVIEW_FIELDS = { ...encodeDocument(REVIEW), updatedAt: serverTimestamp() };

const INVALID_CHANGES = [
  ['rating 0', { rating: 0 }],
  ['rating 6', { rating: 6 }],
  ['a fractional rating', { rating: 4.5 }],
  ['a rating that is text', { rating: '5' }],
  ['difficulty 0', { difficulty: 0 }],
  ['difficulty 6', { difficulty: 6 }],
  ['a fractional difficulty', { difficulty: 1.5 }],
  ['a negative visibilityM', { visibilityM: -1 }],
  ['visibilityM over 100', { visibilityM: 100.1 }],
  ['a NaN visibilityM', { visibilityM: NaN }],
  ['19 characters of text', { text: 'a'.repeat(19) }],
  ['text padded with spaces', { text: 'Good'.padEnd(30) }],
  ['2,001 characters of text', { text: 'a'.repeat(2001) }],
  ['a future diveDate', { diveDate: new Date(Date.now() + 2 * DAY_MS) }],
  ['a diveDate that is a number', { diveDate: REVIEW.diveDate }],
  ['updatedAt from the client clock', { updatedAt: new Date(0) }],
  ['hidden set to true', { hidden: true }],
  ['another userId', { userId: 'someone-else' }],
  ['another siteId', { siteId: 'another-site' }],
  ['another siteName', { siteName: 'Another Reef' }],
  ['another lat', { lat: 1 }],
  ['another lng', { lng: 1 }],
  ['an unknown field', { isVerified: true }],
];

/** The suspended and removed roles are the author, like the owner. */
async function getReviewAs(role, reviewId = REVIEW.id) {
  const isAuthor = ['owner', 'suspended', 'removed'].includes(role);
  const { firestore } = await createRulesContext(role, isAuthor ? AUTHOR_ID : undefined);
  return doc(firestore, 'reviews', reviewId);
}

describe('create', () => {
  beforeEach(() => seedSite({ id: SITE_ID }));

  it.each([
    ['lowest', { rating: 1, difficulty: 1, visibilityM: 0, text: 'a'.repeat(20) }],
    ['highest', { rating: 5, difficulty: 5, visibilityM: 100, text: 'a'.repeat(2000) }],
  ])('allows the %s values', async (_description, changes) => {
    await assertSucceeds(setDoc(await getReviewAs('owner'), { ...REVIEW_FIELDS, ...changes }));
  });

  it.each(NON_OWNER_ROLES)('denies role %s', async (role) => {
    await assertFails(setDoc(await getReviewAs(role), REVIEW_FIELDS));
  });

  it.each(INVALID_CHANGES)('denies %s', async (_description, changes) => {
    await assertFails(setDoc(await getReviewAs('owner'), { ...REVIEW_FIELDS, ...changes }));
  });

  it.each(Object.keys(REVIEW_FIELDS))('denies a missing %s', async (field) => {
    await assertFails(setDoc(await getReviewAs('owner'), omit(REVIEW_FIELDS, [field])));
  });

  it('denies a second review under another id', async () => {
    await assertFails(setDoc(await getReviewAs('owner', `${REVIEW.id}-2`), REVIEW_FIELDS));
  });

  it.each([
    ['that the author created', { createdBy: AUTHOR_ID }],
    ['that is hidden', { hidden: true }],
  ])('denies a review of a site %s', async (_description, siteFields) => {
    await seedSite({ id: SITE_ID, ...siteFields });

    await assertFails(setDoc(await getReviewAs('owner'), REVIEW_FIELDS));
  });

  it('denies a review of a missing site', async () => {
    const reference = await getReviewAs('owner', getReviewId('missing', AUTHOR_ID));

    await assertFails(setDoc(reference, { ...REVIEW_FIELDS, siteId: 'missing' }));
  });

  it("denies a write to the site's rating", async () => {
    const { firestore } = await createRulesContext('owner', AUTHOR_ID);

    await assertFails(updateDoc(doc(firestore, 'sites', SITE_ID), { ratingAvg: 5, ratingCount: 1 }));
  });
});

describe('update', () => {
  beforeEach(() => Promise.all([seedSite({ id: SITE_ID }), seedReview(REVIEW)]));

  it('replaces the first review with the second', async () => {
    await setDoc(await getReviewAs('owner'), { ...REVIEW_FIELDS, rating: 2 });

    expect(await readCollection('reviews')).toMatchObject([{ id: REVIEW.id, rating: 2 }]);
  });

  it("allows an edit that takes the site's new name", async () => {
    await seedSite({ id: SITE_ID, name: 'Renamed Reef' });

    await assertSucceeds(setDoc(await getReviewAs('owner'), { ...REVIEW_FIELDS, siteName: 'Renamed Reef' }));
  });

  it('allows an edit after the site is deleted', async () => {
    const review = await seedReview({ siteId: 'deleted', userId: AUTHOR_ID });

    await assertSucceeds(
      setDoc(await getReviewAs('owner', review.id), { ...REVIEW_FIELDS, siteId: 'deleted' }),
    );
  });

  it.each(NON_OWNER_ROLES)('denies role %s', async (role) => {
    await assertFails(setDoc(await getReviewAs(role), REVIEW_FIELDS));
  });

  it.each(INVALID_CHANGES)('denies %s', async (_description, changes) => {
    await assertFails(setDoc(await getReviewAs('owner'), { ...REVIEW_FIELDS, ...changes }));
  });

  it('denies replacing a hidden review', async () => {
    await seedReview({ ...REVIEW, hidden: true });

    await assertFails(setDoc(await getReviewAs('owner'), REVIEW_FIELDS));
  });
});

describe('delete', () => {
  beforeEach(() => seedReview(REVIEW));

  it('allows the author', async () => {
    await assertSucceeds(deleteDoc(await getReviewAs('owner')));
  });

  it.each(NON_OWNER_ROLES)('denies role %s', async (role) => {
    await assertFails(deleteDoc(await getReviewAs(role)));
  });

  it('denies deleting a hidden review', async () => {
    await seedReview({ ...REVIEW, hidden: true });

    await assertFails(deleteDoc(await getReviewAs('owner')));
  });
});

describe('read', () => {
  beforeEach(() => Promise.all([seedReview({ ...REVIEW, hidden: true }), seedReview({ siteId: SITE_ID })]));

  function listReviewsAs(userId: string | null, ...filters) {
    return getDocs(query(collection(getFirestoreAs(userId), 'reviews'), ...filters));
  }

  it.each(['owner', 'moderator'])('allows role %s to get a hidden review', async (role) => {
    await assertSucceeds(getDoc(await getReviewAs(role)));
  });

  it.each(['guest', 'other'])('denies role %s a hidden review', async (role) => {
    await assertFails(getDoc(await getReviewAs(role)));
  });

  it('allows getting a missing review', async () => {
    await assertSucceeds(getDoc(await getReviewAs('owner', getReviewId('another-site', AUTHOR_ID))));
  });

  it('allows a guest to list visible reviews', async () => {
    await assertSucceeds(listReviewsAs(null, where('siteId', '==', SITE_ID), where('hidden', '==', false)));
  });

  it('denies a list that can include hidden reviews', async () => {
    await assertFails(listReviewsAs(null, where('siteId', '==', SITE_ID)));
  });

  it('allows the author to list all of their reviews', async () => {
    await assertSucceeds(listReviewsAs(AUTHOR_ID, where('userId', '==', AUTHOR_ID)));
  });
});
