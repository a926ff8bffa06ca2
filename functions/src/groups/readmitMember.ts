import type { MemberInput } from '@reefcall/core/groups/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import type { ProjectServices } from '../services';
import { assertOrganiser } from './groupAccess';
import { getBanReference } from './memberships';

/** Deletes the ban of `member`, who can then call `joinGroup`. */
export function readmitMember(
  services: ProjectServices,
  user: UserAccount,
  member: MemberInput,
): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    await assertOrganiser(services, transaction, user, member.groupId);
    transaction.delete(getBanReference(services, member));
  });
}
