import type { InboxNotification } from '@reefcall/core/notifications/notification';
import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  createUnreadQuery,
  fetchInboxPage,
  markInboxRead,
  markNotificationsRead,
} from '../../api/notifications';
import type { Page } from '../../api/paging';
import { useServices } from '../../services/appServices';
import { getPagedListKey } from '../query/queryKeys';
import type { PagedResource } from '../query/resource';
import { useOwnLiveList } from '../query/useLists';
import { usePagedList } from '../query/usePagedList';

type InboxPages = InfiniteData<Page<InboxNotification>>;

/** Bounds the reads of the listener that runs for the whole session. */
const MAX_UNREAD_COUNT = 20;
const NO_NOTIFICATIONS: InboxNotification[] = [];

/** Returns the newest unread notifications, live. */
export function useUnreadNotifications(): InboxNotification[] {
  const { firebase } = useServices();
  const notifications = useOwnLiveList({
    collectionName: 'notifications',
    queryKey: ['unread'],
    createQuery: (userId) => createUnreadQuery(firebase, userId, MAX_UNREAD_COUNT),
  });
  return notifications.data ?? NO_NOTIFICATIONS;
}

export function useInbox(userId: string): PagedResource<InboxNotification> {
  const { firebase } = useServices();
  return usePagedList({
    collectionName: 'notifications',
    queryKey: [userId],
    fetchPage: (cursor) => fetchInboxPage(firebase, userId, cursor),
    isUserData: true,
  });
}

/** Marks one notification read, or the whole inbox. The loaded pages change at once. */
export function useMarkRead(userId: string): UseMutationResult<void, Error, InboxNotification | 'all'> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getPagedListKey('notifications', [userId]);

  function markCachedPages(selection: InboxNotification | 'all'): void {
    const markItem = (item: InboxNotification): InboxNotification =>
      selection === 'all' || selection.id === item.id ? { ...item, readAt: item.readAt ?? Date.now() } : item;
    queryClient.setQueryData<InboxPages>(
      queryKey,
      (data) =>
        data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(markItem) })) },
    );
  }

  return useMutation({
    mutationFn: (selection) =>
      selection === 'all' ? markInboxRead(firebase, userId) : markNotificationsRead(firebase, [selection]),
    onMutate: markCachedPages,
    onSettled: (_output, error, selection) => {
      // A page that loaded while the whole inbox was being marked is out of date.
      if (error !== null || selection === 'all') void queryClient.invalidateQueries({ queryKey });
    },
  });
}
