import { AppError } from '@reefcall/core/errors';
import { MINUTE_MS } from '@reefcall/core/time/durations';

import type { Caller } from '../platform/authorization';
import type { ProjectServices } from '../services';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Ends the user's access. The Auth user is deleted first, so that no other phone can recreate the profile. */
export async function deleteIdentity(services: ProjectServices, userId: string): Promise<void> {
  await services.auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await services.firestore
    .batch()
    .delete(services.collections.users.doc(userId))
    .delete(services.collections.profiles.doc(userId))
    .commit();
}

/** Removes the account at once. The `accountRemovals` document makes the server delete the rest. */
export async function deleteAccount(services: ProjectServices, caller: Caller): Promise<void> {
  const createdAt = services.getCurrentTime();
  const signInAgeMs = createdAt - caller.authenticatedAt;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
    throw new AppError('recent_sign_in_required', `signInAgeMs=${signInAgeMs} exceeds ${MAX_SIGN_IN_AGE_MS}`);
  }
  await services.collections.accountRemovals.doc(caller.id).set({ id: caller.id, createdAt });
  await deleteIdentity(services, caller.id);
}
