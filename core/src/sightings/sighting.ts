import type { Position } from '../geo/position';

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
  depthM: number | null;
  note: string;
  /** The server time of the first write. */
  createdAt: number;
  hidden: boolean;
}
