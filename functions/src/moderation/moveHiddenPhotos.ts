import { randomUUID } from 'node:crypto';

import { getPhotoPath } from '@reefcall/core/photos/photo';
import { getSightingPhotoPaths } from '@reefcall/core/sightings/sighting';

import { copyFile } from '../platform/files';
import type { ProjectServices } from '../services';

// Anyone who knows a photo's path can download it, so hidden content gets a copy at a random path. The
// update triggers the deletion of the published file. After a concurrent write it fails, and is retried.

export async function moveHiddenSightingPhotos(services: ProjectServices, sightingId: string): Promise<void> {
  const snapshot = await services.collections.sightings.doc(sightingId).get();
  const sighting = snapshot.data();
  if (!sighting?.hidden) return;

  const paths = getSightingPhotoPaths(sighting, randomUUID());
  await Promise.all([
    copyFile(services, sighting.photoUrl, paths.photoUrl),
    copyFile(services, sighting.thumbnailUrl, paths.thumbnailUrl),
  ]);
  await snapshot.ref.update(paths, { lastUpdateTime: snapshot.updateTime });
}

export async function moveHiddenAvatar(services: ProjectServices, userId: string): Promise<void> {
  const snapshot = await services.collections.profiles.doc(userId).get();
  const profile = snapshot.data();
  if (!profile?.hidden || profile.avatarUrl === null) return;

  const avatarUrl = getPhotoPath(userId, 'avatars', randomUUID());
  await copyFile(services, profile.avatarUrl, avatarUrl);
  await snapshot.ref.update({ avatarUrl }, { lastUpdateTime: snapshot.updateTime });
}
