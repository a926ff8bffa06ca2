import type { SetMemberRolesInput } from '@reefcall/core/groups/contracts';
import { MEMBER_ROLES } from '@reefcall/core/groups/membership';
import type { UserAccount } from '@reefcall/core/users/user';
import { intersection } from 'es-toolkit';

import type { ProjectServices } from '../services';
import { assertMember, assertOrganiser } from './groupAccess';
import { getMembershipReference } from './memberships';

/** Replaces the roles of a member. They are stored once each, in the order of `MEMBER_ROLES`. */
export function setMemberRoles(
  services: ProjectServices,
  user: UserAccount,
  { roles, ...member }: SetMemberRolesInput,
): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    await assertOrganiser(services, transaction, user, member.groupId);
    await assertMember(services, transaction, member);
    transaction.update(getMembershipReference(services, member), {
      roles: intersection(MEMBER_ROLES, roles),
    });
  });
}
