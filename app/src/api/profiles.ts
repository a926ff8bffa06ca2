import { AUTHOR_FIELDS } from '@reefcall/core/moderation/authorship';
import type { Profile } from '@reefcall/core/users/user';
import type { ProfileDetails } from '@reefcall/core/users/userSchemas';
import { query, updateDoc, where } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchCount, getCollection, getDocumentReference } from './firestore';
import { runRequest } from './request';

export type ProfileChanges = ProfileDetails & Partial<Pick<Profile, 'avatarUrl'>>;

export type ContributionType = 'reviews' | 'sightings' | 'sites';

export function updateProfile(
  firebase: FirebaseClient,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  return runRequest(() => updateDoc(getDocumentReference(firebase, 'profiles', userId), changes));
}

/** Counts the visible documents of `type` whose author is `userId`. */
export function fetchContributionCount(
  firebase: FirebaseClient,
  type: ContributionType,
  userId: string,
): Promise<number> {
  return fetchCount(
    query(
      getCollection(firebase, type),
      where(AUTHOR_FIELDS[type], '==', userId),
      where('hidden', '==', false),
    ),
  );
}
