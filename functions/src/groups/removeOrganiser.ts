import type { Transaction } from 'firebase-admin/firestore';

import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';
import { deleteGroupDocument } from './deleteGroup';
import { deleteMembership, type MemberKey } from './memberships';

/** The two earliest memberships include one that is not the organiser's, if the group has any. */
const SUCCESSOR_CANDIDATE_COUNT = 2;

/**
 * Ends the membership of `organiser`. The group passes to its longest-standing other member, or is deleted
 * when it has none.
 */
export async function handOverGroup(
  services: ProjectServices,
  transaction: Transaction,
  organiser: MemberKey,
): Promise<void> {
  const candidatesQuery = services.collections.memberships
    .where('groupId', '==', organiser.groupId)
    .orderBy('joinedAt')
    .limit(SUCCESSOR_CANDIDATE_COUNT);
  const candidates = getDocuments(await transaction.get(candidatesQuery));
  const successor = candidates.find((candidate) => candidate.userId !== organiser.userId);
  if (successor === undefined) {
    deleteGroupDocument(services, transaction, organiser);
    return;
  }
  deleteMembership(services, transaction, organiser);
  transaction.update(services.collections.groups.doc(organiser.groupId), { ownerId: successor.userId });
}

/** Hands the group over for an account removal. It changes nothing when `member` is not the organiser. */
export function removeOrganiser(services: ProjectServices, member: MemberKey): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    const group = (await transaction.get(services.collections.groups.doc(member.groupId))).data();
    if (group?.ownerId === member.userId) await handOverGroup(services, transaction, member);
  });
}
