import type { ChatHistory } from '@reefcall/core/groups/chatHistory';
import type { Message } from '@reefcall/core/groups/message';
import { isBlockedByRefusedEntry, type OutboxEntry } from '@reefcall/core/groups/outbox';
import { getCalendarDate } from '@reefcall/core/time/calendarDate';

export type ChatRow = { key: string } & (
  | { type: 'day'; time: number }
  | { type: 'message'; message: Message; isLastOfRun: boolean }
  | { type: 'outbox'; entry: OutboxEntry; isBlockedByRefusal: boolean }
);

/**
 * Returns the rows of a chat, oldest first, with `outboxEntries` at the end. The oldest loaded message has a
 * day separator only when it starts the chat, so an older page never moves a row that is already listed.
 */
export function createChatRows(
  history: ChatHistory,
  outboxEntries: OutboxEntry[],
  timeZone: string,
): ChatRow[] {
  const messages = [...history.messages].reverse();
  const rows: ChatRow[] = [];
  let latestTime = history.hasOlderMessages ? (messages[0]?.sentAt ?? 0) : 0;

  function addDaySeparator(time: number): void {
    if (time <= latestTime) return;
    const date = getCalendarDate(time, timeZone);
    if (date !== getCalendarDate(latestTime, timeZone)) rows.push({ type: 'day', key: `day-${date}`, time });
    latestTime = time;
  }

  messages.forEach((message, index) => {
    const nextMessage = messages[index + 1];
    const isLastOfRun =
      nextMessage?.userId !== message.userId ||
      getCalendarDate(nextMessage.sentAt, timeZone) !== getCalendarDate(message.sentAt, timeZone);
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
