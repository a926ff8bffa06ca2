import type { MemberInput } from '@reefcall/core/groups/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import { assertNotBlocked } from '../moderation/blocks';
import { assertEditable } from '../platform/authorization';
import { requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { assertMember } from './groupAccess';

/** Makes `member` the organiser. `user` stays a member. A second call changes nothing. */
export function transferGroup(
  services: ProjectServices,
  user: UserAccount,
  member: MemberInput,
): Promise<void> {
  const reference = services.collections.groups.doc(member.groupId);
  return services.firestore.runTransaction(async (transaction) => {
    const group = requireDocument(await transaction.get(reference));
    if (group.ownerId === member.userId) return;
    assertEditable(group, group.ownerId, user);
    await assertMember(services, transaction, member);
    await assertNotBlocked(services, transaction, user.id, member.userId);
    transaction.update(reference, { ownerId: member.userId });
  });
}
