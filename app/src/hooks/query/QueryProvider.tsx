import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { serializeCache } from './cacheSerialization';
import { CACHE_MAX_AGE_MS, createQueryClient } from './queryClient';
import { useDeviceStateSync } from './useDeviceStateSync';

export const CACHE_STORAGE_KEY = 'reefcall.queryCache';
/** Increment when a cached type changes incompatibly. A cache with another version is discarded. */
const CACHE_FORMAT_VERSION = '1';

function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}

/** Provides the persisted query cache, and keeps it informed of the connection and the foreground state. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  useDeviceStateSync();

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
