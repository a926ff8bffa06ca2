import type { AccountSettings } from '@reefcall/core/users/user';
import { setDoc } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getDocumentReference } from './firestore';
import { runRequest } from './request';

export function updateAccountSettings(
  firebase: FirebaseClient,
  userId: string,
  changes: Partial<AccountSettings>,
): Promise<void> {
  return runRequest(() => setDoc(getDocumentReference(firebase, 'users', userId), changes, { merge: true }));
}
