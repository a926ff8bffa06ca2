import { MINUTE_MS } from '@reefcall/core/time/durations';
import type { Profile } from '@reefcall/core/users/user';

import { ANONYMOUS_NAME, fetchProfile } from '../api/publicProfiles';
import { useServices } from '../services/appServices';
import type { Resource } from './query/resource';
import type { BlockOptions } from './query/useBlockFilter';
import { useDocument, useDocuments, useLiveDocument } from './query/useDocuments';
import { useSession } from './useSession';

const PROFILE_OPTIONS = { collectionName: 'profiles', staleTimeMs: 10 * MINUTE_MS } as const;
const REMOVED_USER_NAME = 'Removed user';

/** What to show for a user, whatever the state of the profile. */
export interface UserDisplay extends Pick<Profile, 'id' | 'displayName' | 'avatarUrl' | 'certification'> {
  /** False while loading, and for a removed or blocked user. */
  hasProfile: boolean;
}

/** The data is null for a removed or blocked user. A hidden profile is anonymous, with `createdAt` 0. */
export function useProfile(
  userId: string | null,
  options?: Pick<BlockOptions<'profiles'>, 'isBlockExempt'>,
): Resource<Profile | null> {
  const { firebase } = useServices();
  return useDocument({
    ...PROFILE_OPTIONS,
    ...options,
    id: userId,
    fetchById: (id) => fetchProfile(firebase, id),
  });
}

export function useOwnProfile(): Resource<Profile | null> {
  return useLiveDocument({ collectionName: 'profiles', id: useSession().userId, isUserData: true });
}

/** Returns one entry for each of `userIds`, which must be unique. */
export function useUserDisplays(userIds: string[]): UserDisplay[] {
  const { firebase } = useServices();
  const { blockedUserIds } = useSession();
  const profiles = useDocuments({
    ...PROFILE_OPTIONS,
    ids: userIds,
    fetchById: (id) => fetchProfile(firebase, id),
  });

  return userIds.map((id, index) => {
    const profile = profiles[index]?.data;
    if (profile) return { ...profile, hasProfile: true };
    const displayName = profile === null && !blockedUserIds.has(id) ? REMOVED_USER_NAME : ANONYMOUS_NAME;
    return { id, displayName, avatarUrl: null, certification: '', hasProfile: false };
  });
}

export function useUserDisplay(userId: string): UserDisplay {
  return useUserDisplays([userId])[0] as UserDisplay;
}

/** Returns null for a null `userId`, while the profile loads, and for a removed or blocked user. */
export function useDisplayName(userId: string | null): string | null {
  return useProfile(userId).data?.displayName ?? null;
}
