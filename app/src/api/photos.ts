import { AppError } from '@reefcall/core/errors';
import { UPLOAD_TIMEOUT_MS } from '@reefcall/core/limits';
import { MAX_PHOTO_BYTES, PHOTO_CONTENT_TYPE } from '@reefcall/core/photos/photo';
import { deleteObject, ref, StorageError, uploadBytesResumable } from 'firebase/storage';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { runRequest } from './request';

interface PhotoUpload {
  /** A local JPEG, as `encodePhoto` returns it. */
  uri: string;
  /** A bucket path, as `getPhotoPath` returns it. Each new photo needs a new path, since phones cache it. */
  path: string;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

const PHOTO_METADATA = {
  contentType: PHOTO_CONTENT_TYPE,
  cacheControl: 'private, max-age=31536000, immutable',
};

export async function uploadPhoto(
  firebase: FirebaseClient,
  { uri, path, onProgress }: PhotoUpload,
): Promise<void> {
  // React Native cannot create a Blob from bytes, so `fetch` reads the file.
  const blob = await (await fetch(uri)).blob();
  if (blob.size > MAX_PHOTO_BYTES) {
    throw new AppError('photo_too_large', `size=${blob.size} exceeds MAX_PHOTO_BYTES=${MAX_PHOTO_BYTES}`);
  }

  const task = uploadBytesResumable(ref(firebase.storage, path), blob, PHOTO_METADATA);
  task.on('state_changed', ({ bytesTransferred, totalBytes }) => onProgress?.(bytesTransferred / totalBytes));
  try {
    await runRequest(() => task.then(), UPLOAD_TIMEOUT_MS);
  } catch (error) {
    task.cancel();
    throw error;
  }
}

/** Deletes the photo at `path`. A photo that is already gone is not an error. */
export function deletePhoto(firebase: FirebaseClient, path: string): Promise<void> {
  return runRequest(() =>
    deleteObject(ref(firebase.storage, path)).catch((error: unknown) => {
      if (!(error instanceof StorageError && error.code === 'storage/object-not-found')) throw error;
    }),
  );
}
