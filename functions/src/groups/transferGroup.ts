import type { MemberInput } from '@reefcall/core/groups/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import { assertNotBlocked } from '../moderation/blocks';
import type { ProjectServices } from '../services';
import { assertMember, assertOrganiser } from './groupAccess';

/** Makes `member` the organiser. `user` stays a member. */
export function transferGroup(
  services: ProjectServices,
  user: UserAccount,
  member: MemberInput,
): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    await assertOrganiser(services, transaction, user, member.groupId);
    await assertMember(services, transaction, member);
    await assertNotBlocked(services, transaction, user.id, member.userId);
    transaction.update(services.collections.groups.doc(member.groupId), { ownerId: member.userId });
  });
}
