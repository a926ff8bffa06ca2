import type { ChatHistory } from '@reefcall/core/groups/chatHistory';
import type { Message } from '@reefcall/core/groups/message';
import { isBlockedByRefusedEntry, type OutboxEntry } from '@reefcall/core/groups/outbox';
import { getCalendarDate } from '@reefcall/core/time/calendarDate';
import { MINUTE_MS } from '@reefcall/core/time/durations';

/** A run is consecutive messages by one author on one day, each within `MAX_RUN_GAP_MS` of the one before. */
export interface RunPosition {
  isFirstOfRun: boolean;
  isLastOfRun: boolean;
}

type RowContent = { key: string; time: number } & (
  | { type: 'day'; authorId: null }
  | { type: 'message'; authorId: string; message: Message }
  | { type: 'outbox'; authorId: string; entry: OutboxEntry; isBlockedByRefusal: boolean }
);

export type ChatRow = RowContent & RunPosition;

const MAX_RUN_GAP_MS = 10 * MINUTE_MS;

function isSameRun(row: RowContent | undefined, nextRow: RowContent | undefined): boolean {
  if (row === undefined || nextRow === undefined) return false;
  return row.authorId === nextRow.authorId && nextRow.time - row.time <= MAX_RUN_GAP_MS;
}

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
  const rows: RowContent[] = [];
  let latestDate =
    history.hasOlderMessages && messages[0] ? getCalendarDate(messages[0].sentAt, timeZone) : '';

  function addRow(row: RowContent): void {
    const date = getCalendarDate(row.time, timeZone);
    if (date > latestDate) {
      rows.push({ type: 'day', key: `day-${date}`, time: row.time, authorId: null });
      latestDate = date;
    }
    rows.push(row);
  }

  for (const message of messages) {
    addRow({ type: 'message', key: message.id, time: message.sentAt, authorId: message.userId, message });
  }
  for (const entry of outboxEntries) {
    addRow({
      type: 'outbox',
      key: entry.requestId,
      time: entry.createdAt,
      authorId: entry.userId,
      entry,
      isBlockedByRefusal: isBlockedByRefusedEntry(outboxEntries, entry),
    });
  }

  return rows.map((row, index) => ({
    ...row,
    isFirstOfRun: !isSameRun(rows[index - 1], row),
    isLastOfRun: !isSameRun(row, rows[index + 1]),
  }));
}
