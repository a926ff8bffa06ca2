import { handleReviewWrite } from '@reefcall/functions/reviews/handleReviewWrite';

import { readRootDocuments } from '../../support/mapTiles';
import { readDocument, seedDocument, seedReview, seedSite } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

let services;
let site;

beforeEach(async () => {
  services = createTestServices();
  site = await seedSite();
});

async function createReview(rating: number) {
  const review = await seedReview({ siteId: site.id, rating });
  await handleReviewWrite(services, { before: null, after: review });
  return review;
}

async function updateReview(before, changes) {
  const after = await seedDocument('reviews', { ...before, ...changes });
  await handleReviewWrite(services, { before, after });
  return after;
}

async function deleteReview(review) {
  await services.collections.reviews.doc(review.id).delete();
  await handleReviewWrite(services, { before: review, after: null });
}

function readSite() {
  return readDocument('sites', site.id);
}

it('counts each of several concurrent reviews', async () => {
  await Promise.all([5, 5, 4, 2].map(createReview));

  expect(await readSite()).toMatchObject({
    ratingAvg: 4,
    ratingCount: 4,
    ratingDistribution: [0, 1, 0, 1, 2],
  });
});

it('counts a replaced review once, with its new rating', async () => {
  const review = await createReview(2);

  await updateReview(review, { rating: 5 });

  expect(await readSite()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

it('resets the rating when the last review is deleted', async () => {
  const review = await createReview(3);

  await deleteReview(review);

  expect(await readSite()).toMatchObject({
    ratingAvg: 0,
    ratingCount: 0,
    ratingDistribution: [0, 0, 0, 0, 0],
  });
});

it('excludes a review that is hidden', async () => {
  await createReview(5);
  const review = await createReview(1);

  await updateReview(review, { hidden: true });

  expect(await readSite()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

it('includes a review that is restored', async () => {
  const review = await seedReview({ siteId: site.id, rating: 3, hidden: true });

  await updateReview(review, { hidden: false });

  expect(await readSite()).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
});

it('ignores the reviews of other sites', async () => {
  await seedReview({ rating: 1 });

  await createReview(4);

  expect(await readSite()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

it('keeps the rating when a trigger is repeated', async () => {
  const review = await createReview(4);

  await handleReviewWrite(services, { before: null, after: review });

  expect(await readSite()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

it('ignores a create trigger that arrives after the delete', async () => {
  const review = await seedReview({ siteId: site.id });
  await deleteReview(review);

  await handleReviewWrite(services, { before: null, after: review });

  expect(await readSite()).toMatchObject({ ratingCount: 0 });
});

it('updates the rating in the map tiles', async () => {
  await createReview(4);

  expect(await readRootDocuments()).toMatchObject([{ id: site.id, ratingAvg: 4, ratingCount: 1 }]);
});

it('does not recreate a deleted site', async () => {
  await services.collections.sites.doc(site.id).delete();

  await createReview(4);

  expect(await readSite()).toBeUndefined();
});
