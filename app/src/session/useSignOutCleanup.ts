import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import { useServices } from '../services/appServices';
import { resetUserStores } from '../stores/persistedStore';

/** Erases a user's data from the phone when `userId` changes, whatever ended the session. */
export function useSignOutCleanup(userId: string | null): void {
  const queryClient = useQueryClient();
  const { draftFiles, notifications } = useServices();
  const previousUserId = useRef(userId);

  useEffect(() => {
    const hasSignedOut = previousUserId.current !== null && previousUserId.current !== userId;
    previousUserId.current = userId;
    if (!hasSignedOut) return;

    resetUserStores();
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    void queryClient.resetQueries();
    void Promise.allSettled([
      draftFiles.deleteAllFiles(),
      notifications.cancelAll(),
      notifications.deletePushToken(),
      Image.clearDiskCache(),
    ]);
  }, [draftFiles, notifications, queryClient, userId]);
}
