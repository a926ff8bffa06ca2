import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { DraftFileStore } from './draftFileStore';

/** Where expo-image-picker leaves originals, with their GPS data, and expo-image-manipulator its copies. */
const PHOTO_CACHE_NAMES = ['ImagePicker', 'ImageManipulator'];

export function createNativeDraftFileStore(): DraftFileStore {
  const directory = new Directory(Paths.document, 'drafts');

  return {
    async saveFile(sourceUri) {
      const source = new File(sourceUri);
      const fileName = `${randomUUID()}${source.extension}`;
      directory.create({ idempotent: true });
      await source.copy(new File(directory, fileName));
      return fileName;
    },

    getFileUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },

    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },

    async deleteAllFiles() {
      const cacheDirectories = PHOTO_CACHE_NAMES.map((name) => new Directory(Paths.cache, name));
      for (const photoDirectory of [directory, ...cacheDirectories]) {
        if (photoDirectory.exists) photoDirectory.delete();
      }
    },
  };
}
