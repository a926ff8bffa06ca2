import { createDefaultProfile } from '@reefcall/core/users/user';
import { deleteReplacedAvatar } from '@reefcall/functions/accounts/deleteReplacedAvatar';

import { listFilePaths, seedFiles } from '../../support/bucket';
import { seedUser } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const NEW_AVATAR = 'users/sofia/avatars/new.jpg';
const OLD_AVATAR = 'users/sofia/avatars/old.jpg';
const SIGHTING_PHOTO = 'users/sofia/sightings/octopus.jpg';

beforeEach(() => seedFiles(NEW_AVATAR, OLD_AVATAR, SIGHTING_PHOTO));

/** Runs the handler for a change of `avatarUrl`, and returns the paths that remain in the bucket. */
async function changeAvatar(before: string | null, after: string | null) {
  const services = createTestServices();
  const profile = createDefaultProfile('sofia', 'Sofia', 0);
  await deleteReplacedAvatar(services, {
    before: { ...profile, avatarUrl: before },
    after: { ...profile, avatarUrl: after },
  });
  return listFilePaths();
}

it('deletes the file of a replaced avatar', async () => {
  expect(await changeAvatar(OLD_AVATAR, NEW_AVATAR)).toEqual([NEW_AVATAR, SIGHTING_PHOTO]);
});

it('deletes the file of a removed avatar', async () => {
  expect(await changeAvatar(OLD_AVATAR, null)).toEqual([NEW_AVATAR, SIGHTING_PHOTO]);
});

it('keeps the file of an unchanged avatar', async () => {
  expect(await changeAvatar(OLD_AVATAR, OLD_AVATAR)).toContain(OLD_AVATAR);
});

it('keeps a sighting photo that was used as the avatar', async () => {
  expect(await changeAvatar(SIGHTING_PHOTO, null)).toContain(SIGHTING_PHOTO);
});

it('keeps an avatar that was saved again before the trigger ran', async () => {
  await seedUser({ id: 'sofia', profile: { avatarUrl: OLD_AVATAR } });

  expect(await changeAvatar(OLD_AVATAR, NEW_AVATAR)).toContain(OLD_AVATAR);
});

it('succeeds when the trigger is delivered twice', async () => {
  await changeAvatar(OLD_AVATAR, NEW_AVATAR);

  expect(await changeAvatar(OLD_AVATAR, NEW_AVATAR)).toEqual([NEW_AVATAR, SIGHTING_PHOTO]);
});
