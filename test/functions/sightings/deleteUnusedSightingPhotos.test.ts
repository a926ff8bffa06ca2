import { getSightingPhotoPaths, type Sighting } from '@reefcall/core/sightings/sighting';
import { deleteUnusedSightingPhotos } from '@reefcall/functions/sightings/deleteUnusedSightingPhotos';

import { listFilePaths, seedFiles } from '../../support/bucket';
import { buildSighting } from '../../support/buildDocuments';
import { seedSighting } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

function buildVersion(id: string, uploadTime: number) {
  return buildSighting({
    id,
    userId: 'sofia',
    ...getSightingPhotoPaths({ id, userId: 'sofia' }, uploadTime),
  });
}

const ORIGINAL = buildVersion('sofia_1', 1);
const EDITED = buildVersion('sofia_1', 2);
const OTHER = buildVersion('sofia_10', 1);

function getPaths(...sightings: Sighting[]) {
  return sightings.flatMap(({ photoUrl, thumbnailUrl }) => [photoUrl, thumbnailUrl]).sort();
}

function runTrigger(before: Sighting, after: Sighting | null) {
  return deleteUnusedSightingPhotos(createTestServices(), { before, after });
}

beforeEach(() => seedFiles(...getPaths(ORIGINAL, EDITED, OTHER)));

it('deletes a replaced photo and its thumbnail', async () => {
  await runTrigger(ORIGINAL, await seedSighting(EDITED));

  expect(await listFilePaths()).toEqual(getPaths(EDITED, OTHER));
});

it('deletes every upload of a deleted sighting, including those of a failed save', async () => {
  await runTrigger(ORIGINAL, null);

  expect(await listFilePaths()).toEqual(getPaths(OTHER));
});

it('keeps the files when another field changes', async () => {
  await runTrigger(ORIGINAL, await seedSighting({ ...ORIGINAL, hidden: true }));

  expect(await listFilePaths()).toEqual(getPaths(ORIGINAL, EDITED, OTHER));
});

it('keeps the files of a sighting that was saved again before the trigger ran', async () => {
  await seedSighting(EDITED);

  await runTrigger(ORIGINAL, null);

  expect(await listFilePaths()).toEqual(getPaths(EDITED, OTHER));
});

it('keeps an avatar that the sighting named as its photo', async () => {
  const photoUrl = 'users/sofia/avatars/portrait.jpg';
  await seedFiles(photoUrl);

  await runTrigger({ ...ORIGINAL, photoUrl }, null);

  expect(await listFilePaths()).toContain(photoUrl);
});
