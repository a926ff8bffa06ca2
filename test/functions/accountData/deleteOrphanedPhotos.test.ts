import { HOUR_MS } from '@reefcall/core/time/durations';
import {
  deleteOrphanedPhotos,
  FILES_PER_RUN,
  MIN_ORPHAN_AGE_MS,
} from '@reefcall/functions/accountData/deleteOrphanedPhotos';
import { range } from 'es-toolkit';

import { listFilePaths, seedFiles } from '../../support/bucket';
import { seedSighting, seedUser } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const PATH = 'users/sofia/sightings/octopus.jpg';

function runJob(fileAgeMs = MIN_ORPHAN_AGE_MS) {
  return deleteOrphanedPhotos(createTestServices({ getCurrentTime: () => Date.now() + fileAgeMs }));
}

it('deletes an upload that no document names', async () => {
  await seedFiles(PATH);

  await runJob();

  expect(await listFilePaths()).toEqual([]);
});

it('keeps a recent upload', async () => {
  await seedFiles(PATH);

  await runJob(MIN_ORPHAN_AGE_MS - HOUR_MS);

  expect(await listFilePaths()).toEqual([PATH]);
});

it.each([
  ['the photo of a sighting', () => seedSighting({ photoUrl: PATH })],
  ['the thumbnail of a hidden sighting', () => seedSighting({ thumbnailUrl: PATH, hidden: true })],
  ['an avatar', () => seedUser({ profile: { avatarUrl: PATH } })],
])('keeps %s', async (_description, seedOwner) => {
  await Promise.all([seedFiles(PATH), seedOwner()]);

  await runJob();

  expect(await listFilePaths()).toEqual([PATH]);
});

it('keeps files that users did not upload', async () => {
  const paths = ['evidence/sofia/copy.jpg', 'featured/palau.jpg'];
  await seedFiles(...paths);

  await runJob();

  expect(await listFilePaths()).toEqual(paths);
});

describe('with one file more than a page', () => {
  beforeEach(() => seedFiles(...range(FILES_PER_RUN + 1).map((index) => `users/sofia/avatars/${index}.jpg`)));

  it('continues after the page of the previous run', async () => {
    await runJob(0);

    await runJob();

    expect(await listFilePaths()).toHaveLength(FILES_PER_RUN);
  });

  it('checks only the first page after the last', async () => {
    await runJob(0);
    await runJob(0);

    await runJob();

    expect(await listFilePaths()).toHaveLength(1);
  });
});
