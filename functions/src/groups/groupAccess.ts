import { AppError } from '@reefcall/core/errors';
import type { Membership } from '@reefcall/core/groups/membership';
import type { UserAccount } from '@reefcall/core/users/user';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { assertEditable } from '../platform/authorization';
import { requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { getMembershipReference, type MemberKey } from './memberships';

/** Throws unless `user` is the organiser of `groupId` and the group is not hidden. */
export async function assertOrganiser(
  services: ProjectServices,
  transaction: Transaction,
  user: UserAccount,
  groupId: string,
): Promise<void> {
  const group = requireDocument(await transaction.get(services.collections.groups.doc(groupId)));
  assertEditable(group, group.ownerId, user);
}

/** Throws when `userId` is the organiser, whose membership ends only by a transfer or a deletion. */
export function assertNotOrganiser(organiserId: string, userId: string): void {
  if (userId === organiserId) {
    throw new AppError('organiser_cannot_leave', `userId=${userId} is the ownerId of the group`);
  }
}

export function assertMembershipExists(snapshot: DocumentSnapshot<Membership>): void {
  if (!snapshot.exists) throw new AppError('not_a_member', `${snapshot.ref.path} does not exist`);
}

export async function assertMember(
  services: ProjectServices,
  transaction: Transaction,
  member: MemberKey,
): Promise<void> {
  assertMembershipExists(await transaction.get(getMembershipReference(services, member)));
}
