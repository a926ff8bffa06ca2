import {
  appendOlderPage,
  createChatHistory,
  mergeLatestPage,
  MESSAGE_PAGE_SIZE,
  type ChatHistory,
} from '@reefcall/core/groups/chatHistory';
import type { Message } from '@reefcall/core/groups/message';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { createLatestMessagesQuery, deleteMessage, fetchOlderMessages } from '../api/messages';
import { useServices } from '../services/appServices';
import { mapResource, type Resource } from './query/resource';
import { useLiveList } from './query/useLists';

export interface Chat {
  history: Resource<ChatHistory>;
  olderPageStatus: 'idle' | 'pending' | 'success' | 'error';
  loadOlderPage: () => void;
  deleteOwnMessage: (messageId: string) => Promise<void>;
}

/**
 * Listens to the newest page of a chat, which is also the part that is cached for offline use, and loads
 * older pages on request. It includes the messages of blocked users, whose rows show no content.
 */
export function useChatHistory(groupId: string, enabled: boolean): Chat {
  const { firebase } = useServices();
  const latestPage = useLiveList({
    collectionName: 'messages',
    queryKey: ['latestPage', groupId],
    enabled,
    isUserData: true,
    isBlockExempt: () => true,
    createQuery: () => createLatestMessagesQuery(firebase, groupId, MESSAGE_PAGE_SIZE),
  });

  const [history, setHistory] = useState(() => createChatHistory([]));
  const [mergedPage, setMergedPage] = useState<Message[]>();
  if (latestPage.data !== mergedPage) {
    setMergedPage(latestPage.data);
    setHistory(mergeLatestPage(history, latestPage.data ?? []));
  }

  const olderPage = useMutation({
    mutationFn: (cursor: Message) => fetchOlderMessages(firebase, cursor),
    onSuccess: (page, cursor) => setHistory((current) => appendOlderPage(current, cursor, page)),
  });
  const deletion = useMutation({
    mutationFn: (messageId: string) => deleteMessage(firebase, messageId),
    onSuccess: (_result, messageId) =>
      setHistory((current) => ({
        ...current,
        messages: current.messages.filter(({ id }) => id !== messageId),
      })),
  });

  function loadOlderPage(): void {
    const cursor = history.messages.at(-1);
    if (enabled && cursor && history.hasOlderMessages && !olderPage.isPending) olderPage.mutate(cursor);
  }

  return {
    history: mapResource(latestPage, () => history),
    olderPageStatus: olderPage.status,
    loadOlderPage,
    deleteOwnMessage: deletion.mutateAsync,
  };
}
