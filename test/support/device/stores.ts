import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';

type Store = StoreApi<unknown> & { persist?: { rehydrate: () => Promise<void> } };

const stores = new Set<Store>();

export function registerStore(store: Store) {
  stores.add(store);
  return store;
}

/** Does to every zustand store what a new process does: initial state, then whatever AsyncStorage holds. */
export async function reloadStores() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  // A persisted store saves its initial state here, so the entries are restored afterwards.
  for (const store of stores) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries as [string, string][]);
  await Promise.all([...stores].map((store) => store.persist?.rehydrate()));
}
