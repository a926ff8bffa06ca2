import { MINUTE_MS } from '@reefcall/core/time/durations';
import { debounce } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharingService } from './fileSharingService';

/** On Android `shareAsync` can resolve before the receiving app has read the file. */
const CLEANUP_DELAY_MS = Platform.OS === 'android' ? 5 * MINUTE_MS : 0;

export function createNativeFileSharingService(): FileSharingService {
  const directory = new Directory(Paths.cache, 'shared');

  function deleteSharedFiles(): void {
    if (directory.exists) directory.delete();
  }

  const scheduleCleanup = debounce(deleteSharedFiles, CLEANUP_DELAY_MS);
  // The previous process may have ended before its cleanup ran.
  deleteSharedFiles();

  return {
    async shareFile({ fileName, mimeType, content }) {
      scheduleCleanup.cancel();
      try {
        const file = new File(directory, fileName);
        file.create({ intermediates: true, overwrite: true });
        file.write(content);
        await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
      } finally {
        scheduleCleanup();
      }
    },
  };
}
