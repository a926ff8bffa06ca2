import type { SendMessageInput } from '@reefcall/core/groups/contracts';
import type { Message } from '@reefcall/core/groups/message';
import type { UserAccount } from '@reefcall/core/users/user';

import { createDocumentId, readSnapshots, requireVisibleDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { assertMembershipExists } from './groupAccess';
import { getMembershipReference } from './memberships';

/** Stores one message by `user` and returns it. A retry with the same `requestId` returns the stored message. */
export function sendMessage(
  services: ProjectServices,
  user: UserAccount,
  { groupId, requestId, text }: SendMessageInput,
): Promise<Message> {
  const reference = services.collections.messages.doc(createDocumentId(user.id, requestId));

  return services.firestore.runTransaction(async (transaction) => {
    const [groupSnapshot, membershipSnapshot, messageSnapshot] = await readSnapshots(
      transaction,
      services.collections.groups.doc(groupId),
      getMembershipReference(services, { groupId, userId: user.id }),
      reference,
    );
    const storedMessage = messageSnapshot.data();
    if (storedMessage !== undefined) return storedMessage;
    requireVisibleDocument(groupSnapshot);
    assertMembershipExists(membershipSnapshot);

    const message: Message = {
      id: reference.id,
      groupId,
      userId: user.id,
      requestId,
      text,
      sentAt: services.getCurrentTime(),
      hidden: false,
    };
    transaction.create(reference, message);
    return message;
  });
}
