import { saveSighting } from '@reefcall/app/src/api/saveSighting';
import { getSightingId } from '@reefcall/core/sightings/sighting';

import { readCollection, seedSite, seedUser } from '../support/seedDocuments';
import { createTestClient } from '../support/testClient';

const CONTENT = {
  taxonId: 0,
  taxonName: 'Tiny goby',
  commonName: null,
  siteId: 'temple',
  siteName: 'Temple',
  lat: 27.8473,
  lng: 34.3091,
  seenAt: Date.UTC(2026, 4, 3, 10),
  diveDate: Date.UTC(2026, 4, 3),
  depthM: null,
  note: '',
};
const INPUT = {
  id: getSightingId('sofia', 'draft'),
  userId: 'sofia',
  content: CONTENT,
  newPhotoUri: 'file:///photo.jpg',
};

let firebase: Awaited<ReturnType<typeof createTestClient>>;

beforeEach(async () => {
  firebase = await createTestClient(await seedUser({ id: 'sofia' }));
});

it('updates the sighting when the same draft is saved again', async () => {
  await saveSighting(firebase, INPUT);

  await saveSighting(firebase, { ...INPUT, content: { ...CONTENT, note: 'In a bottle' } });

  expect(await readCollection('sightings')).toMatchObject([{ note: 'In a bottle' }]);
});

it('uses the current name of a site that was renamed after the draft was written', async () => {
  await seedSite({ id: 'temple', name: 'The Temple' });

  await saveSighting(firebase, INPUT);

  expect(await readCollection('sightings')).toMatchObject([{ siteId: 'temple', siteName: 'The Temple' }]);
});

it('uses the approximate area of a site that was deleted after the draft was written', async () => {
  await saveSighting(firebase, INPUT);

  expect(await readCollection('sightings')).toMatchObject([{ siteId: null, lat: 27.84, lng: 34.3 }]);
});
