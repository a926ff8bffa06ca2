import { ref } from 'firebase/storage';

import type { FirebaseClient } from '../services/firebase/firebaseClient';

/** Returns the download URL of `photoPath` in the app's bucket. Photos are public, so it needs no token. */
export function getPhotoUri(firebase: FirebaseClient, photoPath: string): string {
  const { bucket } = ref(firebase.storage);
  return `${firebase.storageOrigin}/v0/b/${bucket}/o/${encodeURIComponent(photoPath)}?alt=media`;
}
