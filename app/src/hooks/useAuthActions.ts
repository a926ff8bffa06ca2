import { isTransientError } from '@reefcall/core/errors';
import { SECOND_MS } from '@reefcall/core/time/durations';
import { delay } from 'es-toolkit';

import { updateAccountSettings } from '../api/account';
import { createAuthUser, requestPasswordReset, signInUser, signOutUser, type Credentials } from '../api/auth';
import { useServices } from '../services/appServices';
import { queueBeaconAlertsOffer } from '../stores/beaconAlertsOfferStore';
import { usePendingSignUpStore } from '../stores/pendingSignUpStore';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

interface NewAccount extends Credentials {
  displayName: string;
}

interface AuthActions {
  signIn: (credentials: Credentials) => Promise<void>;
  /** Resolves once the user is signed in. `useProfileCreation` then creates the profile. */
  createAccount: (newAccount: NewAccount) => Promise<void>;
  resetPassword: (email: string) => Promise<void>;
  /** Works offline too. */
  signOut: () => Promise<void>;
}

/** A weak signal delays sign-out by at most this long. */
const PUSH_REMOVAL_TIMEOUT_MS = 3 * SECOND_MS;

export function useAuthActions(): AuthActions {
  const { firebase, notifications } = useServices();
  const { account } = useSession();
  const isOnline = useIsOnline();

  async function createAccount({ displayName, email, password }: NewAccount): Promise<void> {
    usePendingSignUpStore.setState({ signUp: { email, displayName } });
    try {
      await createAuthUser(firebase, { email, password });
    } catch (error) {
      // After a lost reply the Auth user may exist, and signing in then needs the name.
      if (!isTransientError(error)) usePendingSignUpStore.setState({ signUp: null });
      throw error;
    }
    queueBeaconAlertsOffer();
  }

  async function signOut(): Promise<void> {
    const pushRemovals = [notifications.deletePushToken()];
    if (isOnline && account?.pushToken)
      pushRemovals.push(updateAccountSettings(firebase, account.id, { pushToken: null }));
    await Promise.race([Promise.allSettled(pushRemovals), delay(PUSH_REMOVAL_TIMEOUT_MS)]);
    await signOutUser(firebase);
  }

  return {
    signIn: (credentials) => signInUser(firebase, credentials),
    createAccount,
    resetPassword: (email) => requestPasswordReset(firebase, email),
    signOut,
  };
}
