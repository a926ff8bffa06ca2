import type { ErrorCode } from '../errors';
import type { SendMessageInput } from './contracts';
import type { Message } from './message';

/** A `sent` entry stays in the outbox until the chat's listener has delivered it, so it never disappears. */
export type Delivery =
  { status: 'queued' } | { status: 'refused'; errorCode: ErrorCode } | { status: 'sent'; sentAt: number };

/** A message that was written on this phone. An outbox lists its entries in the order of writing. */
export interface OutboxEntry extends SendMessageInput {
  userId: string;
  createdAt: number;
  delivery: Delivery;
}

/** Returns true when an earlier refused entry of the same group blocks `entry`, which preserves the order. */
export function isBlockedByRefusedEntry(entries: OutboxEntry[], entry: OutboxEntry): boolean {
  return entries
    .slice(0, entries.indexOf(entry))
    .some(({ groupId, delivery }) => groupId === entry.groupId && delivery.status === 'refused');
}

export function findNextEntry(entries: OutboxEntry[]): OutboxEntry | undefined {
  return entries.find(
    (entry) => entry.delivery.status === 'queued' && !isBlockedByRefusedEntry(entries, entry),
  );
}

/** Returns true when `messages` contains the message of `entry`, or one that was stored after it. */
export function isEntryDelivered(entry: OutboxEntry, messages: Message[]): boolean {
  const { userId, requestId, delivery } = entry;
  return messages.some(
    (message) =>
      (message.userId === userId && message.requestId === requestId) ||
      (delivery.status === 'sent' && message.sentAt > delivery.sentAt),
  );
}
