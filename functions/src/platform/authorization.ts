import { AppError } from '@reefcall/core/errors';
import type { UserAccount } from '@reefcall/core/users/user';

import type { ServerServices } from '../services';

/** The verified ID token of a request. */
export interface Caller {
  id: string;
  /** When the user last entered the password. */
  authenticatedAt: number;
}

/** Resolves to the `user` argument of a handler, or throws. `caller` is null for a guest. */
export type Authorizer<User> = (services: ServerServices, caller: Caller | null) => User | Promise<User>;

export function allowGuests(_services: ServerServices, caller: Caller | null): Caller | null {
  return caller;
}

/** Accepts any valid ID token, also of a suspended user or one with no `users` document. */
export function requireIdToken(_services: ServerServices, caller: Caller | null): Caller {
  if (caller === null) throw new AppError('unauthenticated', 'The request has no ID token');
  return caller;
}

/** Reads `users/{uid}` on every call, because a removed user's ID token stays valid for an hour. */
export async function requireAccount(services: ServerServices, caller: Caller | null): Promise<UserAccount> {
  const { id } = requireIdToken(services, caller);
  const user = (await services.collections.users.doc(id).get()).data();
  if (user === undefined) throw new AppError('account_missing', `users/${id} does not exist`);
  return user;
}

export async function requireActiveUser(
  services: ServerServices,
  caller: Caller | null,
): Promise<UserAccount> {
  const user = await requireAccount(services, caller);
  if (user.suspended) throw new AppError('account_suspended', `users/${user.id} has suspended=true`);
  return user;
}

export async function requireModerator(
  services: ServerServices,
  caller: Caller | null,
): Promise<UserAccount> {
  const user = await requireActiveUser(services, caller);
  if (!user.isModerator) throw new AppError('permission_denied', `users/${user.id} has isModerator=false`);
  return user;
}

/** Throws unless `user` has acknowledged the safety notice, which a Beacon and an RSVP require. */
export function assertSafetyAcknowledged(user: UserAccount): void {
  if (user.safetyAcknowledgedAt === null) {
    throw new AppError('safety_notice_required', `users/${user.id} has safetyAcknowledgedAt=null`);
  }
}

/** Throws unless `user` is the author and the content is not hidden: hidden content is read-only. */
export function assertEditable(
  content: { id: string; hidden: boolean },
  authorId: string | null,
  user: UserAccount,
): void {
  if (authorId !== user.id) {
    throw new AppError('permission_denied', `userId=${user.id} is not the author of id=${content.id}`);
  }
  if (content.hidden) throw new AppError('content_hidden', `id=${content.id} has hidden=true`);
}
