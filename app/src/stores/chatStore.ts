import { createPersistedStore } from './persistedStore';

interface ChatState {
  /** The text in each chat's composer. */
  draftByGroupId: Record<string, string>;
  /** The `sentAt` of the newest message that each chat has shown. */
  readUntilByGroupId: Record<string, number>;
}

export const useChatStore = createPersistedStore<ChatState>({
  name: 'chats',
  scope: 'user',
  initialState: { draftByGroupId: {}, readUntilByGroupId: {} },
});

export function setChatDraft(groupId: string, text: string): void {
  useChatStore.setState((state) => ({ draftByGroupId: { ...state.draftByGroupId, [groupId]: text } }));
}

export function markChatRead(groupId: string, sentAt: number): void {
  useChatStore.setState((state) => ({
    readUntilByGroupId: { ...state.readUntilByGroupId, [groupId]: sentAt },
  }));
}
