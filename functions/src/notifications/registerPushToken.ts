import type { UserAccount } from '@reefcall/core/users/user';

import type { DocumentChange } from '../platform/defineTrigger';
import type { ServerServices } from '../services';

/** A user who signed out offline still has the device's token, and must not get push on that device. */
async function removeTokenFromOtherUsers(
  services: ServerServices,
  userId: string,
  token: string,
): Promise<void> {
  const { docs } = await services.collections.users.where('pushToken', '==', token).get();
  await Promise.all(docs.filter(({ id }) => id !== userId).map(({ ref }) => ref.update({ pushToken: null })));
}

/** Passes a changed `pushToken` to the `PushSender`. Sign-out and account removal register null. */
export async function registerPushToken(
  services: ServerServices,
  { before, after }: DocumentChange<UserAccount>,
): Promise<void> {
  const userId = (after ?? before)?.id;
  const hasChanged = (before?.pushToken ?? null) !== (after?.pushToken ?? null);
  if (userId === undefined || !hasChanged) return;

  // Triggers can arrive out of order, so the stored token is used and not the one in `after`.
  const token = (await services.collections.users.doc(userId).get()).data()?.pushToken ?? null;
  if (token !== null) await removeTokenFromOtherUsers(services, userId, token);
  await services.pushSender?.register(userId, token);
}
