import type { ChatHistory } from '@reefcall/core/groups/chatHistory';
import type { Message } from '@reefcall/core/groups/message';
import { isBlockedByRefusedEntry, type OutboxEntry } from '@reefcall/core/groups/outbox';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';

export type ChatRow = { key: string } & (
  | { type: 'day'; time: number }
  | { type: 'message'; message: Message; isLastOfRun: boolean }
  | { type: 'outbox'; entry: OutboxEntry; isBlockedByRefusal: boolean }
);

/**
 * Returns the rows of a chat, oldest first, with `outboxEntries` at the end. The oldest loaded message has a
 * day separator only when it starts the chat, so an older page never moves a row that is already listed.
 */
export function createChatRows(history: ChatHistory, outboxEntries: OutboxEntry[]): ChatRow[] {
  const messages = [...history.messages].reverse();
  const rows: ChatRow[] = [];
  let latestTime = history.hasOlderMessages ? (messages[0]?.sentAt ?? 0) : 0;

  function addDaySeparator(time: number): void {
    if (time <= latestTime) return;
    if (!isSameDay(time, latestTime))
      rows.push({ type: 'day', key: `day-${startOfDay(time).getTime()}`, time });
    latestTime = time;
  }

  messages.forEach((message, index) => {
    const nextMessage = messages[index + 1];
    const isLastOfRun =
      nextMessage?.userId !== message.userId || !isSameDay(nextMessage.sentAt, message.sentAt);
    addDaySeparator(message.sentAt);
    rows.push({ type: 'message', key: message.id, message, isLastOfRun });
  });

  for (const entry of outboxEntries) {
    addDaySeparator(entry.createdAt);
    rows.push({
      type: 'outbox',
      key: entry.requestId,
      entry,
      isBlockedByRefusal: isBlockedByRefusedEntry(outboxEntries, entry),
    });
  }
  return rows;
}
