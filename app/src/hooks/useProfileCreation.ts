import { hasErrorCode } from '@reefcall/core/errors';
import { MINUTE_MS, SECOND_MS } from '@reefcall/core/time/durations';
import { createProfileContract } from '@reefcall/core/users/contracts';
import { retry } from 'es-toolkit';
import { useEffect } from 'react';

import { signOutUser } from '../api/auth';
import { callFunction } from '../api/callFunction';
import { useServices } from '../services/appServices';
import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { usePendingSignUpStore } from '../stores/pendingSignUpStore';
import { useFeedback } from './useFeedback';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

/** For a sign-up that began on another phone. Part of the e-mail address would make that address public. */
const DEFAULT_DISPLAY_NAME = 'New diver';

async function createOwnProfile(firebase: FirebaseClient): Promise<void> {
  await firebase.auth.authStateReady();
  const { signUp } = usePendingSignUpStore.getState();
  const isOwnSignUp = signUp !== null && signUp.email === firebase.auth.currentUser?.email;

  await callFunction(firebase, createProfileContract, {
    displayName: isOwnSignUp ? signUp.displayName : DEFAULT_DISPLAY_NAME,
  });
  usePendingSignUpStore.setState({ signUp: null });
}

/**
 * Creates the profile whenever the signed-in user has none, so a new sign-up and an interrupted one take
 * the same path. The server refuses an account that was removed on another phone, which signs this one out.
 */
export function useProfileCreation(): void {
  const { firebase } = useServices();
  const { userId, account } = useSession();
  const { showMessage } = useFeedback();
  const isOnline = useIsOnline();
  const isProfileMissing = userId !== null && account === null;

  useEffect(() => {
    if (!isProfileMissing || !isOnline) return undefined;

    const controller = new AbortController();
    retry(() => createOwnProfile(firebase), {
      signal: controller.signal,
      delay: (attemptIndex) => Math.min(2 ** attemptIndex * SECOND_MS, MINUTE_MS),
      shouldRetry: (error) => !hasErrorCode(error, 'unauthenticated'),
    }).catch(() => {
      if (controller.signal.aborted) return;
      showMessage('Your account has been removed');
      void signOutUser(firebase);
    });
    return () => controller.abort();
  }, [firebase, isOnline, isProfileMissing, showMessage]);
}
