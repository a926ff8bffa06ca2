import { DAY_MS } from '@reefcall/core/time/durations';
import { chunk, difference } from 'es-toolkit';

import { getTypedCollection } from '../platform/collections';
import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';

export const FILES_PER_RUN = 600;
/** A phone that lost its connection after an upload can send the document write days later. */
export const MIN_ORPHAN_AGE_MS = 7 * DAY_MS;
/** The most values that an `in` filter takes. */
const PATHS_PER_QUERY = 30;

/** `jobCursors/{jobName}`: where the next run continues. An empty `pageToken` is the start. */
interface JobCursor {
  pageToken: string;
}

async function findOrphanedPaths({ collections }: ProjectServices, paths: string[]): Promise<string[]> {
  const [photoUsages, thumbnailUsages, avatarUsages] = await Promise.all([
    collections.sightings.where('photoUrl', 'in', paths).get(),
    collections.sightings.where('thumbnailUrl', 'in', paths).get(),
    collections.profiles.where('avatarUrl', 'in', paths).get(),
  ]);
  return difference(paths, [
    ...getDocuments(photoUsages).map((sighting) => sighting.photoUrl),
    ...getDocuments(thumbnailUsages).map((sighting) => sighting.thumbnailUrl),
    ...getDocuments(avatarUsages).flatMap((profile) => profile.avatarUrl ?? []),
  ]);
}

/**
 * Deletes uploads that no document names. Each run checks the next page of the bucket, and starts again after
 * the last, so its cost does not grow with the file count.
 */
export async function deleteOrphanedPhotos(services: ProjectServices): Promise<void> {
  const cursor = getTypedCollection<JobCursor>(services.firestore, 'jobCursors').doc('deleteOrphanedPhotos');
  const [files, nextQuery] = await services.bucket.getFiles({
    prefix: 'users/',
    pageToken: (await cursor.get()).data()?.pageToken ?? '',
    maxResults: FILES_PER_RUN,
    autoPaginate: false,
  });
  const latestUploadTime = services.getCurrentTime() - MIN_ORPHAN_AGE_MS;
  const oldPaths = files
    .filter((file) => Date.parse(String(file.metadata.timeCreated)) <= latestUploadTime)
    .map((file) => file.name);

  for (const paths of chunk(oldPaths, PATHS_PER_QUERY)) {
    const orphanedPaths = await findOrphanedPaths(services, paths);
    await Promise.all(
      orphanedPaths.map((path) => services.bucket.file(path).delete({ ignoreNotFound: true })),
    );
  }
  await cursor.set({ pageToken: (nextQuery as JobCursor | null)?.pageToken ?? '' });
}
