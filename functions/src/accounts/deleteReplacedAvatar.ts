import { getPhotoDirectory } from '@reefcall/core/photos/photo';
import type { Profile } from '@reefcall/core/users/user';

import type { DocumentChange } from '../platform/defineTrigger';
import type { ServerServices } from '../services';

/** Deletes the avatar file that a profile no longer names. */
export async function deleteReplacedAvatar(
  services: ServerServices,
  { before, after }: DocumentChange<Profile>,
): Promise<void> {
  if (!before?.avatarUrl || before.avatarUrl === after?.avatarUrl) return;
  // `avatarUrl` can name any of the user's files, including the photo of a sighting that still needs it.
  if (!before.avatarUrl.startsWith(getPhotoDirectory(before.id, 'avatars'))) return;

  // A trigger can be delivered late, so the stored document decides whether the file is still in use.
  const storedProfile = (await services.collections.profiles.doc(before.id).get()).data();
  if (storedProfile?.avatarUrl === before.avatarUrl) return;
  await services.bucket.file(before.avatarUrl).delete({ ignoreNotFound: true });
}
