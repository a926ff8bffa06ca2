import { AppError } from '@reefcall/core/errors';
import type { CreateProfileInput } from '@reefcall/core/users/contracts';
import { createDefaultAccount, createDefaultProfile } from '@reefcall/core/users/user';

import type { Caller } from '../platform/authorization';
import type { ServerServices } from '../services';

/** A removed user's ID token stays valid for an hour, and must not recreate the account. */
async function assertAuthUserEnabled(services: ServerServices, userId: string): Promise<void> {
  const [authUser] = (await services.auth.getUsers([{ uid: userId }])).users;
  if (authUser === undefined || authUser.disabled) {
    throw new AppError('unauthenticated', `The Auth user with uid=${userId} is deleted or disabled`);
  }
}

/** Creates the caller's `users` and `profiles` documents. A repeated call changes nothing. */
export async function createProfile(
  services: ServerServices,
  caller: Caller,
  { displayName }: CreateProfileInput,
): Promise<void> {
  const { users, profiles } = services.collections;

  await services.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(users.doc(caller.id))).exists) return;
    await assertAuthUserEnabled(services, caller.id);

    const createdAt = services.getCurrentTime();
    transaction.set(users.doc(caller.id), createDefaultAccount(caller.id, createdAt));
    transaction.set(profiles.doc(caller.id), createDefaultProfile(caller.id, displayName, createdAt));
  });
}
