import { createPersistedStore } from './persistedStore';

interface PendingSignUpState {
  signUp: { email: string; displayName: string } | null;
}

/** Keeps the chosen name from before the Auth user is created until its profile exists. */
export const usePendingSignUpStore = createPersistedStore<PendingSignUpState>({
  name: 'pendingSignUp',
  scope: 'user',
  initialState: { signUp: null },
});
