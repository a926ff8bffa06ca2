import { hasErrorCode } from '@reefcall/core/errors';
import { createDefaultProfile, type Profile } from '@reefcall/core/users/user';
import { getDocFromServer } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { getDocumentReference } from './firestore';
import { runRequest } from './request';

export const ANONYMOUS_NAME = 'Diver';

/** Resolves to null for a removed user, and to an anonymous profile when the rules deny a hidden one. */
export async function fetchProfile(firebase: FirebaseClient, userId: string): Promise<Profile | null> {
  try {
    const snapshot = await runRequest(() =>
      getDocFromServer(getDocumentReference(firebase, 'profiles', userId)),
    );
    return snapshot.data() ?? null;
  } catch (error) {
    if (!hasErrorCode(error, 'permission_denied')) throw error;
    return { ...createDefaultProfile(userId, ANONYMOUS_NAME, 0), hidden: true };
  }
}
