import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { loadPersistedStores } from './stores/persistedStore';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the saved stores and the query cache are read from the phone. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = !useIsRestoring() && areStoresLoaded;

  useEffect(() => {
    void loadPersistedStores().then(() => setAreStoresLoaded(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
