import { createPersistedStore } from './persistedStore';

/**
 * The signed-in user's id. Firebase Auth reports its restored user only after a network request, so this
 * copy lets the app start at once on a weak signal.
 */
export const useSessionStore = createPersistedStore<{ userId: string | null }>({
  name: 'session',
  scope: 'device',
  initialState: { userId: null },
});
