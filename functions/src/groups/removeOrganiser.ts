import { getDocuments } from '../platform/documents';
import type { ProjectServices } from '../services';
import { deleteGroupDocument } from './deleteGroup';
import { deleteMembership, type MemberKey } from './memberships';

/** The two earliest memberships include one that is not the organiser's, if the group has any. */
const SUCCESSOR_CANDIDATE_COUNT = 2;

/**
 * Ends the membership of `organiser` for an account removal. The group passes to its longest-standing other
 * member, or is deleted when it has none. It changes nothing when `organiser.userId` is not the organiser.
 */
export function removeOrganiser(services: ProjectServices, organiser: MemberKey): Promise<void> {
  const groupReference = services.collections.groups.doc(organiser.groupId);
  const candidatesQuery = services.collections.memberships
    .where('groupId', '==', organiser.groupId)
    .orderBy('joinedAt')
    .limit(SUCCESSOR_CANDIDATE_COUNT);

  return services.firestore.runTransaction(async (transaction) => {
    const group = (await transaction.get(groupReference)).data();
    if (group?.ownerId !== organiser.userId) return;

    const candidates = getDocuments(await transaction.get(candidatesQuery));
    const successor = candidates.find((candidate) => candidate.userId !== organiser.userId);
    if (successor === undefined) {
      deleteGroupDocument(services, transaction, organiser);
      return;
    }
    deleteMembership(services, transaction, organiser);
    transaction.update(groupReference, { ownerId: successor.userId });
  });
}
