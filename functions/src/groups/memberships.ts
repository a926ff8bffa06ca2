import { getMembershipId, type GroupBan, type Membership } from '@reefcall/core/groups/membership';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import type { ProjectServices } from '../services';

export type MemberKey = Pick<Membership, 'groupId' | 'userId'>;

export function getMembershipReference(
  services: ProjectServices,
  { groupId, userId }: MemberKey,
): DocumentReference<Membership> {
  return services.collections.memberships.doc(getMembershipId(groupId, userId));
}

export function getBanReference(
  services: ProjectServices,
  { groupId, userId }: MemberKey,
): DocumentReference<GroupBan> {
  return services.collections.groupBans.doc(getMembershipId(groupId, userId));
}

/** Creates a membership with no roles. The caller counts it in `memberCount` within `transaction`. */
export function createMembership(
  services: ProjectServices,
  transaction: Transaction,
  member: MemberKey,
): void {
  const reference = getMembershipReference(services, member);
  transaction.create(reference, {
    ...member,
    id: reference.id,
    roles: [],
    joinedAt: services.getCurrentTime(),
  });
}

/** Deletes a membership that `transaction` has read as existing, and decrements `memberCount`. */
export function deleteMembership(
  services: ProjectServices,
  transaction: Transaction,
  member: MemberKey,
): void {
  transaction.delete(getMembershipReference(services, member));
  transaction.update(services.collections.groups.doc(member.groupId), {
    memberCount: FieldValue.increment(-1),
  });
}
