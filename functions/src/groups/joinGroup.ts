import { AppError } from '@reefcall/core/errors';
import type { GroupInput } from '@reefcall/core/groups/contracts';
import type { UserAccount } from '@reefcall/core/users/user';
import { FieldValue } from 'firebase-admin/firestore';

import { assertNotBlocked } from '../moderation/blocks';
import { readSnapshots, requireVisibleDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { createMembership, getBanReference, getMembershipReference } from './memberships';

/** Adds `user` to a group. A second call changes nothing. */
export function joinGroup(
  services: ProjectServices,
  user: UserAccount,
  { groupId }: GroupInput,
): Promise<void> {
  const member = { groupId, userId: user.id };
  const groupReference = services.collections.groups.doc(groupId);

  return services.firestore.runTransaction(async (transaction) => {
    const [groupSnapshot, membershipSnapshot, banSnapshot] = await readSnapshots(
      transaction,
      groupReference,
      getMembershipReference(services, member),
      getBanReference(services, member),
    );
    const group = requireVisibleDocument(groupSnapshot);
    if (membershipSnapshot.exists) return;
    await assertNotBlocked(services, transaction, user.id, group.ownerId);
    if (banSnapshot.exists) throw new AppError('member_banned', `${banSnapshot.ref.path} exists`);

    createMembership(services, transaction, member);
    transaction.update(groupReference, { memberCount: FieldValue.increment(1) });
  });
}
