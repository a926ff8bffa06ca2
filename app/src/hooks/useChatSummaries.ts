import type { Group } from '@reefcall/core/groups/group';
import type { Message } from '@reefcall/core/groups/message';
import { orderBy } from 'es-toolkit';

import { createLatestMessagesQuery } from '../api/messages';
import { useServices } from '../services/appServices';
import { useChatStore } from '../stores/chatStore';
import { mapResource, type Resource } from './query/resource';
import { useLiveLists } from './query/useLists';
import { useMyGroups } from './useGroups';
import { useOwnMemberships } from './useMemberships';
import { useSession } from './useSession';

export interface ChatSummary {
  group: Group;
  /** Null when the chat is empty or has not loaded, or when a blocked user wrote its newest message. */
  latestMessage: Message | null;
  isUnread: boolean;
  lastActivityAt: number;
}

/** Returns one summary for each group that the user belongs to, with the most recently active first. */
export function useChatSummaries(): Resource<ChatSummary[]> {
  const { firebase } = useServices();
  const { userId } = useSession();
  const groups = useMyGroups();
  const memberships = useOwnMemberships().data ?? [];
  const readUntilByGroupId = useChatStore((state) => state.readUntilByGroupId);
  // The rules deny the chat of a hidden group, which `groups` omits once it has loaded.
  const groupIds = groups.data?.map(({ id }) => id) ?? memberships.map(({ groupId }) => groupId);
  const latestMessages = useLiveLists({
    collectionName: 'messages',
    sources: groupIds.map((groupId) => ({
      queryKey: ['newest', groupId],
      createQuery: () => createLatestMessagesQuery(firebase, groupId, 1),
    })),
    isUserData: true,
  }).flatMap((messages) => messages.data ?? []);

  function createSummary(group: Group): ChatSummary {
    const joinedAt = memberships.find(({ groupId }) => groupId === group.id)?.joinedAt ?? 0;
    const latestMessage = latestMessages.find(({ groupId }) => groupId === group.id) ?? null;
    const latestSentAt = latestMessage?.sentAt ?? 0;
    const isUnread =
      latestMessage?.userId !== userId && latestSentAt > (readUntilByGroupId[group.id] ?? joinedAt);
    return { group, latestMessage, isUnread, lastActivityAt: Math.max(joinedAt, latestSentAt) };
  }

  return mapResource(groups, (items) => orderBy(items.map(createSummary), ['lastActivityAt'], ['desc']));
}
