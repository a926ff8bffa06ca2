import type { Position } from '../geo/position';
import { getPhotoDirectory } from '../photos/photo';
import { getDiveDate } from '../time/calendarDate';
import type { Taxon } from './taxon';

/** The `taxonId` of a species name that was typed as free text. */
export const FREE_TEXT_TAXON_ID = 0;

/** `sightings/{userId}_{requestId}`. Without a `siteId`, the position is approximate. */
export interface Sighting extends Position {
  id: string;
  userId: string;
  /** Paths in the app's Storage bucket, under `users/{userId}/`. */
  photoUrl: string;
  thumbnailUrl: string;
  taxonId: number;
  taxonName: string;
  commonName: string | null;
  siteId: string | null;
  siteName: string | null;
  seenAt: number;
  /** The day that the author chose, as midnight UTC. Format version 1 has none. */
  diveDate?: number;
  depthM: number | null;
  note: string;
  /** The server time of the first write. */
  createdAt: number;
  hidden: boolean;
}

export type SightingLocation = Pick<Sighting, 'siteId' | 'siteName' | 'lat' | 'lng'>;

export type SightingPhotoPaths = Pick<Sighting, 'photoUrl' | 'thumbnailUrl'>;

/** The fields of a sighting that its author enters, apart from the photo. */
export type SightingContent = Taxon &
  SightingLocation &
  Pick<Sighting, 'seenAt' | 'diveDate' | 'depthM' | 'note'>;

/** Returns `diveDate`, or for a sighting without one, the day of `seenAt` in `viewerTimeZone`. */
export function getSightingDate({ diveDate, seenAt }: SightingContent, viewerTimeZone: string): number {
  return diveDate ?? getDiveDate(seenAt, viewerTimeZone);
}

export function getSightingId(userId: string, requestId: string): string {
  return `${userId}_${requestId}`;
}

/** Returns the path prefix of every file that is uploaded for a sighting, by a failed save too. */
export function getSightingPhotoPrefix({ id, userId }: Pick<Sighting, 'id' | 'userId'>): string {
  return `${getPhotoDirectory(userId, 'sightings')}${id}_`;
}

export function getSightingPhotoPaths(
  sighting: Pick<Sighting, 'id' | 'userId'>,
  version: number | string,
): SightingPhotoPaths {
  const basePath = `${getSightingPhotoPrefix(sighting)}${version}`;
  return { photoUrl: `${basePath}.jpg`, thumbnailUrl: `${basePath}-thumbnail.jpg` };
}
