import { AppError } from '@reefcall/core/errors';
import type { GroupInput } from '@reefcall/core/groups/contracts';
import type { UserAccount } from '@reefcall/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { readSnapshots } from '../platform/documents';
import type { ProjectServices } from '../services';
import { assertNotOrganiser } from './groupAccess';
import { deleteMembership, getMembershipReference, type MemberKey } from './memberships';
import { handOverGroup } from './removeOrganiser';

/** Throws when `userId` wrote what moderators removed, because hidden content is read-only for its author. */
async function assertInherited(
  services: ProjectServices,
  transaction: Transaction,
  { groupId, userId }: MemberKey,
): Promise<void> {
  const ownRemovals = services.collections.reportCases
    .where('targetType', '==', 'group')
    .where('targetId', '==', groupId)
    .where('authorId', '==', userId)
    .where('status', '==', 'actioned');
  if (!(await transaction.get(ownRemovals)).empty) {
    throw new AppError('content_hidden', `userId=${userId} is the author of the hidden groupId=${groupId}`);
  }
}

/**
 * Deletes the membership of `member`. An organiser can leave only a hidden group that they inherited, which
 * they can neither transfer nor delete. A second call changes nothing.
 */
export function removeMembership(services: ProjectServices, member: MemberKey): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    const [groupSnapshot, membershipSnapshot] = await readSnapshots(
      transaction,
      services.collections.groups.doc(member.groupId),
      getMembershipReference(services, member),
    );
    const group = groupSnapshot.data();
    // `deleteGroupContent` deletes the memberships of a deleted group.
    if (group === undefined || !membershipSnapshot.exists) return;
    if (group.hidden && group.ownerId === member.userId) {
      await assertInherited(services, transaction, member);
      await handOverGroup(services, transaction, member);
      return;
    }
    assertNotOrganiser(group.ownerId, member.userId);
    deleteMembership(services, transaction, member);
  });
}

export function leaveGroup(
  services: ProjectServices,
  user: UserAccount,
  { groupId }: GroupInput,
): Promise<void> {
  return removeMembership(services, { groupId, userId: user.id });
}
