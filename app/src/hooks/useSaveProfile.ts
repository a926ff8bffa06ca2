import { isTransientError } from '@reefcall/core/errors';
import { getPhotoPath } from '@reefcall/core/photos/photo';
import type { ProfileDetails } from '@reefcall/core/users/userSchemas';
import { noop } from 'es-toolkit';
import { useState } from 'react';

import { deletePhoto, uploadPhoto } from '../api/photos';
import { updateProfile } from '../api/profiles';
import { useServices } from '../services/appServices';

/** `photoId` is chosen when the photo is picked, so a repeated save overwrites one file. */
export type AvatarChange =
  { type: 'keep' } | { type: 'remove' } | { type: 'replace'; uri: string; photoId: string };

interface ProfileSaver {
  saveProfile: (details: ProfileDetails, avatarChange: AvatarChange) => Promise<void>;
  /** From 0 to 1 while the avatar uploads, and null otherwise. */
  uploadProgress: number | null;
}

/** The server deletes the file of an avatar that is replaced or removed. */
export function useSaveProfile(userId: string): ProfileSaver {
  const { firebase } = useServices();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  async function saveProfile(details: ProfileDetails, avatarChange: AvatarChange): Promise<void> {
    if (avatarChange.type === 'keep') return updateProfile(firebase, userId, details);
    if (avatarChange.type === 'remove')
      return updateProfile(firebase, userId, { ...details, avatarUrl: null });

    const path = getPhotoPath(userId, 'avatars', avatarChange.photoId);
    try {
      await uploadPhoto(firebase, { uri: avatarChange.uri, path, onProgress: setUploadProgress });
      await updateProfile(firebase, userId, { ...details, avatarUrl: path });
    } catch (error) {
      // A write that timed out can still arrive, and the profile then needs the file.
      if (!isTransientError(error)) deletePhoto(firebase, path).catch(noop);
      throw error;
    } finally {
      setUploadProgress(null);
    }
  }

  return { saveProfile, uploadProgress };
}
