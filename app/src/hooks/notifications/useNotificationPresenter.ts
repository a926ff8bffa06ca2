import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../../services/appServices';
import { getPagedListKey } from '../query/queryKeys';
import { useIsAppInForeground } from '../useIsAppInForeground';
import { useUnreadNotifications } from './useInbox';

/**
 * Presents each notification that arrives while the app is in the foreground, and keeps the inbox and the
 * icon badge current. Push presents those that arrive at any other time.
 */
export function useNotificationPresenter(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const unreadNotifications = useUnreadNotifications();
  const isInForeground = useIsAppInForeground();
  const foregroundStartTime = useRef(Infinity);
  const handledIds = useRef(new Set<string>());

  useEffect(() => {
    foregroundStartTime.current = isInForeground ? Date.now() : Infinity;
  }, [isInForeground]);

  useEffect(() => {
    const newNotifications = unreadNotifications.filter(({ id }) => !handledIds.current.has(id));
    for (const { id, type, title, body, target, createdAt } of newNotifications) {
      handledIds.current.add(id);
      // The phone schedules its own event reminders.
      if (type !== 'event_reminder' && createdAt >= foregroundStartTime.current) {
        void notifications.present({ id, title, body, target });
        // A list would otherwise contradict the notification, with the old time or a cancelled event.
        if (target?.type === 'event') void queryClient.invalidateQueries({ queryKey: ['events'] });
      }
    }
    if (newNotifications.length > 0)
      void queryClient.invalidateQueries({ queryKey: getPagedListKey('notifications') });
  }, [notifications, queryClient, unreadNotifications]);

  useEffect(() => {
    void notifications.setBadgeCount(unreadNotifications.length);
  }, [notifications, unreadNotifications.length]);
}
