import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  /** The store is saved in AsyncStorage under `reefcall.{name}`. */
  name: string;
  /** A `user` store is reset at sign-out. A `device` store is kept. */
  scope: 'device' | 'user';
  /** JSON data only. Functions that change it call the store's `setState`. */
  initialState: State;
}

interface RegisteredStore {
  scope: 'device' | 'user';
  loadState: () => Promise<void> | void;
  resetState: () => void;
}

const registeredStores: RegisteredStore[] = [];

/** Returns a zustand store with its own AsyncStorage entry, independent of the query cache. */
export function createPersistedStore<State extends object>({
  name,
  scope,
  initialState,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: `reefcall.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State> | undefined) }),
    }),
  );
  registeredStores.push({
    scope,
    loadState: store.persist.rehydrate,
    resetState: () => store.setState(initialState, true),
  });
  return store;
}

/** Resolves when every store holds its saved state. The first screen renders after that. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.loadState()));
}

export function resetUserStores(): void {
  registeredStores.filter((store) => store.scope === 'user').forEach((store) => store.resetState());
}
