import { AppError, hasErrorCode } from '@reefcall/core/errors';
import { getApproximatePosition } from '@reefcall/core/geo/position';
import { THUMBNAIL_MAX_EDGE_PX } from '@reefcall/core/photos/photo';
import {
  getSightingPhotoPaths,
  type Sighting,
  type SightingContent,
  type SightingLocation,
  type SightingPhotoPaths,
} from '@reefcall/core/sightings/sighting';
import { pick } from 'es-toolkit';
import { runTransaction, serverTimestamp } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { encodePhoto } from '../services/photos/encodePhoto';
import { fetchDocument, getDocumentReference } from './firestore';
import { deletePhoto, uploadPhoto } from './photos';
import { runRequest } from './request';

export interface SightingInput {
  id: string;
  userId: string;
  content: SightingContent;
  /** A local JPEG, or null to keep the stored photo. */
  newPhotoUri: string | null;
}

function getLocation(location: SightingLocation): SightingLocation {
  return pick(location, ['siteId', 'siteName', 'lat', 'lng']);
}

/**
 * The rules require a site's current name and position, which can change before a draft is saved. A site that
 * no longer exists becomes its approximate area.
 */
async function fetchCurrentLocation(
  firebase: FirebaseClient,
  location: SightingLocation,
): Promise<SightingLocation> {
  if (location.siteId === null) return getLocation(location);
  const site = await fetchDocument(getDocumentReference(firebase, 'sites', location.siteId));
  if (site === null || site.hidden)
    return { siteId: null, siteName: null, ...getApproximatePosition(location) };
  return { siteId: site.id, siteName: site.name, lat: site.lat, lng: site.lng };
}

/** Unlike `setDoc`, a transaction is not queued while the phone has no signal. */
function writeSighting(
  firebase: FirebaseClient,
  { id, userId, content }: SightingInput,
  newPhotoPaths: SightingPhotoPaths | null,
): Promise<Sighting> {
  const reference = getDocumentReference(firebase, 'sightings', id);

  return runRequest(() =>
    runTransaction(firebase.firestore, async (transaction) => {
      const [snapshot, currentLocation] = await Promise.all([
        transaction.get(reference),
        fetchCurrentLocation(firebase, content),
      ]);
      const storedSighting = snapshot.data();

      if (storedSighting) {
        const isSameSite = content.siteId !== null && content.siteId === storedSighting.siteId;
        const location = isSameSite ? getLocation(storedSighting) : currentLocation;
        // A form in another time zone shifts `seenAt` to keep the date, which must not reorder the logbook.
        const seenAt = content.diveDate === storedSighting.diveDate ? storedSighting.seenAt : content.seenAt;
        const changes = { ...content, ...location, ...newPhotoPaths, seenAt };
        transaction.set(reference, changes, { merge: true });
        return { ...storedSighting, ...changes };
      }

      if (newPhotoPaths === null) throw new AppError('not_found', `${reference.path} does not exist`);
      const sighting = { ...content, ...currentLocation, ...newPhotoPaths, id, userId, hidden: false };
      transaction.set(reference, { ...sighting, createdAt: serverTimestamp() });
      return { ...sighting, createdAt: Date.now() };
    }),
  );
}

/** A file that cannot be deleted now is deleted later by the server. */
function discardUploads(firebase: FirebaseClient, { photoUrl, thumbnailUrl }: SightingPhotoPaths): void {
  void Promise.allSettled([deletePhoto(firebase, photoUrl), deletePhoto(firebase, thumbnailUrl)]);
}

/** Creates the sighting `input.id` or updates it, so a retry after a lost reply makes no second one. */
export async function saveSighting(
  firebase: FirebaseClient,
  input: SightingInput,
  onProgress?: (progress: number) => void,
): Promise<Sighting> {
  if (input.newPhotoUri === null) return writeSighting(firebase, input, null);

  const paths = getSightingPhotoPaths(input, Date.now());
  const thumbnailUri = await encodePhoto(input.newPhotoUri, THUMBNAIL_MAX_EDGE_PX);
  const uploads = await Promise.allSettled([
    uploadPhoto(firebase, { uri: input.newPhotoUri, path: paths.photoUrl, onProgress }),
    uploadPhoto(firebase, { uri: thumbnailUri, path: paths.thumbnailUrl }),
  ]);
  const failedUpload = uploads.find((upload) => upload.status === 'rejected');
  if (failedUpload) {
    discardUploads(firebase, paths);
    throw failedUpload.reason;
  }

  try {
    return await writeSighting(firebase, input, paths);
  } catch (error) {
    // After any other error the write may have been applied, and then it needs its files.
    if (hasErrorCode(error, 'permission_denied')) discardUploads(firebase, paths);
    throw error;
  }
}
