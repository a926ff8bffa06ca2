import type { SaveGroupInput } from '@reefcall/core/groups/contracts';
import { createGroupQueryFields } from '@reefcall/core/groups/groupQueryFields';
import type { UserAccount } from '@reefcall/core/users/user';

import { assertEditable } from '../platform/authorization';
import { createDocumentId, requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { createMembership } from './memberships';

/** Creates a group with `user` as its first member, or edits one. A repeated create edits the first result. */
export async function saveGroup(
  services: ProjectServices,
  user: UserAccount,
  input: SaveGroupInput,
): Promise<{ groupId: string }> {
  const groupId = input.groupId ?? createDocumentId(user.id, input.requestId);
  const reference = services.collections.groups.doc(groupId);
  const fields = { ...input.fields, ...createGroupQueryFields(input.fields) };

  await services.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (input.groupId === null && !snapshot.exists) {
      transaction.create(reference, {
        ...fields,
        id: groupId,
        ownerId: user.id,
        memberCount: 1,
        hidden: false,
        createdAt: services.getCurrentTime(),
      });
      createMembership(services, transaction, { groupId, userId: user.id });
      return;
    }

    const group = requireDocument(snapshot);
    assertEditable(group, group.ownerId, user);
    transaction.update(reference, fields);
  });
  return { groupId };
}
