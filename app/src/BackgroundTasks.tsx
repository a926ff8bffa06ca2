import { useNotificationTasks } from './hooks/notifications/useNotificationTasks';
import { usePendingBoostRedemption } from './hooks/useBoosts';
import { useEventReminders } from './hooks/useEventReminders';
import { useOutboxSender } from './hooks/useOutboxSender';
import { useProfileCreation } from './hooks/useProfileCreation';

/** Runs the work that continues whichever screen is open. */
export function BackgroundTasks(): null {
  useProfileCreation();
  useNotificationTasks();
  useEventReminders();
  usePendingBoostRedemption();
  useOutboxSender();
  return null;
}
