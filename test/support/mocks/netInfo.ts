import { useSyncExternalStore } from 'react';

import { connectivityStore } from '../device/network';

type Listener = (state: ReturnType<typeof connectivityStore.getState>) => void;

export function addEventListener(listener: Listener) {
  listener(connectivityStore.getState());
  return connectivityStore.subscribe(listener);
}

export function useNetInfo() {
  return useSyncExternalStore(connectivityStore.subscribe, connectivityStore.getState);
}

export const fetch = async () => connectivityStore.getState();

export const configure = () => undefined;

export default { addEventListener, configure, fetch, refresh: fetch, useNetInfo };
