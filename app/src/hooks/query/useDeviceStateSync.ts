import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reconnectFirestore } from '../../api/firestore';
import { useServices } from '../../services/appServices';

// The app does not read `isInternetReachable`, for which NetInfo would poll a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps `onlineManager` and `focusManager` in sync with the phone's connection and the app's state. */
export function useDeviceStateSync(): void {
  const { firebase } = useServices();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        const isOnline = isConnected !== false;
        if (isOnline && !onlineManager.isOnline()) void reconnectFirestore(firebase);
        onlineManager.setOnline(isOnline);
      }),
    [firebase],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // On iOS the app is `inactive`, and still in the foreground, under a system prompt or Control Centre.
      focusManager.setFocused(state !== 'background');
      // iOS does not report a change of connection that happened in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);
}
