import { AppError, hasErrorCode, type ErrorCode } from '@reefcall/core/errors';
import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { runRequest } from './request';

export interface Credentials {
  email: string;
  password: string;
}

const ERROR_CODE_BY_AUTH_CODE: Partial<Record<string, ErrorCode>> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_input',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'invalid_credentials',
  'auth/weak-password': 'weak_password',
  'auth/wrong-password': 'invalid_credentials',
};

/** Like `runRequest`, and also converts the refusals of Firebase Auth to an `AppError`. */
export async function runAuthRequest(sendRequest: () => Promise<unknown>): Promise<void> {
  try {
    await runRequest(sendRequest);
  } catch (error) {
    const code = error instanceof FirebaseError && ERROR_CODE_BY_AUTH_CODE[error.code];
    throw code ? new AppError(code, String(error)) : error;
  }
}

export function signInUser({ auth }: FirebaseClient, { email, password }: Credentials): Promise<void> {
  return runAuthRequest(() => signInWithEmailAndPassword(auth, email, password));
}

/** Creates the Auth user and signs it in. `createProfile` creates its documents. */
export function createAuthUser({ auth }: FirebaseClient, { email, password }: Credentials): Promise<void> {
  return runAuthRequest(() => createUserWithEmailAndPassword(auth, email, password));
}

/** Resolves for an unknown `email` too, so the result does not reveal who has an account. */
export async function requestPasswordReset({ auth }: FirebaseClient, email: string): Promise<void> {
  try {
    await runAuthRequest(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_credentials')) throw error;
  }
}

export function signOutUser({ auth }: FirebaseClient): Promise<void> {
  return signOut(auth);
}
