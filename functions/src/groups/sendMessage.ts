import type { SendMessageInput } from '@reefcall/core/groups/contracts';
import type { Message } from '@reefcall/core/groups/message';
import type { UserAccount } from '@reefcall/core/users/user';

import { createDocumentId, requireVisibleDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { assertMember } from './groupAccess';

/** Stores one message by `user` and returns it. A retry with the same `requestId` returns the stored message. */
export function sendMessage(
  services: ProjectServices,
  user: UserAccount,
  { groupId, requestId, text }: SendMessageInput,
): Promise<Message> {
  const reference = services.collections.messages.doc(createDocumentId(user.id, requestId));

  return services.firestore.runTransaction(async (transaction) => {
    const [messageSnapshot, groupSnapshot] = await Promise.all([
      transaction.get(reference),
      transaction.get(services.collections.groups.doc(groupId)),
    ]);
    const storedMessage = messageSnapshot.data();
    if (storedMessage !== undefined) return storedMessage;
    requireVisibleDocument(groupSnapshot);
    await assertMember(services, transaction, { groupId, userId: user.id });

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
