import type { MemberInput } from '@reefcall/core/groups/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import { requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { assertNotOrganiser, assertOrganiser } from './groupAccess';
import { deleteMembership, getBanReference, getMembershipReference } from './memberships';

/**
 * Ends the membership of `member` and bans them until `readmitMember`. A user who has already left is banned
 * too, so leaving first does not avoid the ban.
 */
export function removeMember(
  services: ProjectServices,
  user: UserAccount,
  member: MemberInput,
): Promise<void> {
  const banReference = getBanReference(services, member);

  return services.firestore.runTransaction(async (transaction) => {
    await assertOrganiser(services, transaction, user, member.groupId);
    assertNotOrganiser(user.id, member.userId);
    const [accountSnapshot, membershipSnapshot] = await Promise.all([
      transaction.get(services.collections.users.doc(member.userId)),
      transaction.get(getMembershipReference(services, member)),
    ]);
    requireDocument(accountSnapshot);

    if (membershipSnapshot.exists) deleteMembership(services, transaction, member);
    transaction.set(banReference, { ...member, id: banReference.id, createdAt: services.getCurrentTime() });
  });
}
