import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { noop } from 'es-toolkit';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { startSavingCache } from './cacheSaving';
import { serializeCache } from './cacheSerialization';
import { CACHE_FORMAT_VERSION, migrateCache } from './migrateCache';
import { CACHE_MAX_AGE_MS, createQueryClient } from './queryClient';
import { useDeviceStateSync } from './useDeviceStateSync';

export const CACHE_STORAGE_KEY = 'reefcall.queryCache';

function createPersistOptions(): PersistQueryClientOptions {
  return {
    queryClient: createQueryClient(),
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
      deserialize: (text) => migrateCache(JSON.parse(text) as PersistedClient),
      // `startSavingCache` throttles.
      throttleTime: 0,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}

/** Provides the persisted query cache, and synchronises it with the connection and the foreground state. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [persistOptions] = useState(createPersistOptions);
  const [isRestoring, setIsRestoring] = useState(true);
  useDeviceStateSync();

  useEffect(() => {
    // It rejects after discarding a corrupt cache, and the app then starts with an empty one.
    void persistQueryClientRestore(persistOptions)
      .catch(noop)
      .then(() => setIsRestoring(false));
  }, [persistOptions]);

  useEffect(
    () => (isRestoring ? undefined : startSavingCache(persistOptions)),
    [isRestoring, persistOptions],
  );

  return (
    <QueryClientProvider client={persistOptions.queryClient}>
      <IsRestoringProvider value={isRestoring}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
