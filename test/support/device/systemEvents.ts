import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Linking } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(0);

function addListener(eventName: string, listener: (event: never) => void) {
  emitter.on(eventName, listener as () => void);
  return { remove: () => emitter.off(eventName, listener as () => void) } as never;
}

/** Connects React Native's AppState and Linking mocks to `setAppState` and `openLink`. */
export function resetSystemEvents() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation(addListener);
  jest.mocked(Linking.addEventListener).mockImplementation(addListener);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => emitter.emit('change', state));
}

/** Opens a deep link in the running app. */
export async function openLink(url: string) {
  await act(async () => emitter.emit('url', { url }));
}
