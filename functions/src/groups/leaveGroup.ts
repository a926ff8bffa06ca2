import type { GroupInput } from '@reefcall/core/groups/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import type { ProjectServices } from '../services';
import { assertNotOrganiser } from './groupAccess';
import { deleteMembership, getMembershipReference, type MemberKey } from './memberships';

/** Deletes the membership of `member`, who must not be the organiser. A second call changes nothing. */
export function removeMembership(services: ProjectServices, member: MemberKey): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    const [groupSnapshot, membershipSnapshot] = await Promise.all([
      transaction.get(services.collections.groups.doc(member.groupId)),
      transaction.get(getMembershipReference(services, member)),
    ]);
    const group = groupSnapshot.data();
    // `deleteGroupContent` deletes the memberships of a deleted group.
    if (group === undefined || !membershipSnapshot.exists) return;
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
