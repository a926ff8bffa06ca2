import type { Message } from './message';

export const MESSAGE_PAGE_SIZE = 30;

/** The loaded part of a chat: consecutive messages up to the newest one. */
export interface ChatHistory {
  /** Newest first, like the pages that the queries return. */
  messages: Message[];
  hasOlderMessages: boolean;
}

/** Compares in the order of the queries: by `sentAt`, then by `id`. */
function isOlderThan(message: Message, other: Message): boolean {
  return message.sentAt === other.sentAt ? message.id < other.id : message.sentAt < other.sentAt;
}

export function createChatHistory(latestPage: Message[]): ChatHistory {
  return { messages: latestPage, hasOlderMessages: latestPage.length === MESSAGE_PAGE_SIZE };
}

/**
 * Applies a snapshot of the newest messages, and keeps the loaded messages that are older than it. When
 * `latestPage` does not overlap `history`, messages between them can be missing, so the history restarts.
 */
export function mergeLatestPage(history: ChatHistory, latestPage: Message[]): ChatHistory {
  const pageEnd = latestPage[MESSAGE_PAGE_SIZE - 1];
  const newestLoaded = history.messages[0];
  if (pageEnd === undefined || newestLoaded === undefined || isOlderThan(newestLoaded, pageEnd)) {
    return createChatHistory(latestPage);
  }
  const olderMessages = history.messages.filter((message) => isOlderThan(message, pageEnd));
  return { ...history, messages: [...latestPage, ...olderMessages] };
}

/** Appends `page`, which was read after `cursor`. It ignores a page that no longer continues `history`. */
export function appendOlderPage(history: ChatHistory, cursor: Message, page: Message[]): ChatHistory {
  if (history.messages.at(-1)?.id !== cursor.id) return history;
  return { messages: [...history.messages, ...page], hasOlderMessages: page.length === MESSAGE_PAGE_SIZE };
}
