import { saveReview } from '@reefcall/app/src/api/reviews';
import { saveSighting } from '@reefcall/app/src/api/saveSighting';
import { resolveReport } from '@reefcall/functions/moderation/resolveReport';
import { waitFor } from '@testing-library/react-native';
import { pick } from 'es-toolkit';

import { fileReport } from '../support/reportTargets';
import { readCollection, seedReview, seedSighting, seedSite, seedUser } from '../support/seedDocuments';
import { createTestClient } from '../support/testClient';
import { createTestServices } from '../support/testServices';

const SITE = { id: 'site', name: 'Spam Reef', region: 'South Sinai, Egypt' };
const CONTENT_FIELDS = { userId: 'sofia', siteId: SITE.id, siteName: SITE.name };

/** Removes the site, and resolves once its trigger has updated the only document of `collectionName`. */
async function removeSite(collectionName: 'reviews' | 'sightings') {
  const [moderator] = await Promise.all([
    seedUser({ isModerator: true }),
    seedSite({ ...SITE, createdBy: 'author' }),
  ]);
  const reportCase = await fileReport(moderator, { targetType: 'site', targetId: SITE.id });
  await resolveReport(createTestServices(), moderator, { caseId: reportCase.id, action: 'remove' });
  await waitFor(async () =>
    expect(await readCollection(collectionName)).toMatchObject([{ siteName: SITE.region }]),
  );
}

it('lets an author edit a review of a removed site', async () => {
  const [author] = await Promise.all([seedUser({ id: 'sofia' }), seedReview(CONTENT_FIELDS)]);
  await removeSite('reviews');
  const [review] = await readCollection('reviews');

  await saveReview(await createTestClient(author), { ...review, rating: 1 });

  expect(await readCollection('reviews')).toMatchObject([{ rating: 1, siteName: SITE.region }]);
});

it('saves a sighting form that was opened before the removal, without the removed name', async () => {
  const [author, sighting] = await Promise.all([seedUser({ id: 'sofia' }), seedSighting(CONTENT_FIELDS)]);
  const content = { ...pick(sighting, ['siteId', 'siteName', 'lat', 'lng', 'seenAt']), note: 'In a bottle' };
  await removeSite('sightings');

  await saveSighting(await createTestClient(author), {
    id: sighting.id,
    userId: author.id,
    content,
    newPhotoUri: null,
  });

  expect(await readCollection('sightings')).toMatchObject([{ note: 'In a bottle', siteName: SITE.region }]);
});
