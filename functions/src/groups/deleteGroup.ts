import type { GroupInput } from '@reefcall/core/groups/contracts';
import type { Group } from '@reefcall/core/groups/group';
import type { UserAccount } from '@reefcall/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { assertEditable } from '../platform/authorization';
import { deleteQueryResults, updateQueryResults } from '../platform/paging';
import type { ProjectServices } from '../services';
import { getMembershipReference, type MemberKey } from './memberships';

/** Deletes a group and the membership of its `organiser`. The deletion triggers `deleteGroupContent`. */
export function deleteGroupDocument(
  services: ProjectServices,
  transaction: Transaction,
  organiser: MemberKey,
): void {
  transaction.delete(services.collections.groups.doc(organiser.groupId));
  transaction.delete(getMembershipReference(services, organiser));
}

export function deleteGroup(
  services: ProjectServices,
  user: UserAccount,
  { groupId }: GroupInput,
): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    const group = (await transaction.get(services.collections.groups.doc(groupId))).data();
    // A missing group means that this request is a retry.
    if (group === undefined) return;
    assertEditable(group, group.ownerId, user);
    deleteGroupDocument(services, transaction, { groupId, userId: user.id });
  });
}

/**
 * Deletes the memberships, bans and messages of a deleted `group`, and detaches its events. It runs as a
 * trigger, which is retried until it completes. Memberships are first, because they grant access to the chat.
 */
export async function deleteGroupContent({ collections }: ProjectServices, group: Group): Promise<void> {
  await deleteQueryResults(collections.memberships.where('groupId', '==', group.id));
  await updateQueryResults(collections.events.where('groupId', '==', group.id), { groupId: null });
  await deleteQueryResults(collections.groupBans.where('groupId', '==', group.id));
  await deleteQueryResults(collections.messages.where('groupId', '==', group.id));
}
