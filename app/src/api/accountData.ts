import { deleteAccountContract, type RemovalFormValues } from '@reefcall/core/accountData/contracts';
import { AppError, hasErrorCode } from '@reefcall/core/errors';
import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { runAuthRequest, signOutUser } from './auth';
import { callFunction } from './callFunction';

async function verifyPassword({ auth: { currentUser } }: FirebaseClient, password: string): Promise<void> {
  if (!currentUser?.email) throw new AppError('unauthenticated', 'auth.currentUser has no email');
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  try {
    await runAuthRequest(() => reauthenticateWithCredential(currentUser, credential));
  } catch (error) {
    throw hasErrorCode(error, 'invalid_credentials') ? new AppError('wrong_password', String(error)) : error;
  }
}

export async function removeAccount(
  firebase: FirebaseClient,
  { confirmation, password }: RemovalFormValues,
): Promise<void> {
  await verifyPassword(firebase, password);
  await callFunction(firebase, deleteAccountContract, { confirmation });
  await signOutUser(firebase);
}
