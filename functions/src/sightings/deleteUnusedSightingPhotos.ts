import { getPhotoDirectory } from '@reefcall/core/photos/photo';
import { getSightingPhotoPrefix, type Sighting } from '@reefcall/core/sightings/sighting';
import { difference } from 'es-toolkit';

import type { DocumentChange } from '../platform/defineTrigger';
import { deleteFiles } from '../platform/files';
import type { ProjectServices } from '../services';

function getPhotoPaths(sighting: Sighting | null): string[] {
  return sighting === null ? [] : [sighting.photoUrl, sighting.thumbnailUrl];
}

/** Deletes the files of a replaced photo, and every file that was uploaded for a deleted sighting. */
export async function deleteUnusedSightingPhotos(
  services: ProjectServices,
  { before, after }: DocumentChange<Sighting>,
): Promise<void> {
  const removedPaths = difference(getPhotoPaths(before), getPhotoPaths(after));
  if (before === null || removedPaths.length === 0) return;

  // A trigger can be delivered late, so the stored document decides which files are still in use.
  const storedSighting = (await services.collections.sightings.doc(before.id).get()).data() ?? null;
  // The rules let a sighting name any of its author's files, including the avatar.
  const unusedPaths = difference(removedPaths, getPhotoPaths(storedSighting)).filter((path) =>
    path.startsWith(getPhotoDirectory(before.userId, 'sightings')),
  );
  await Promise.all(unusedPaths.map((path) => services.bucket.file(path).delete({ ignoreNotFound: true })));
  if (storedSighting === null) await deleteFiles(services, getSightingPhotoPrefix(before));
}
