import type { DiveEvent } from '@reefcall/core/events/event';
import { createReminder, getReminderTime, REMINDER_KEY_PREFIX } from '@reefcall/core/events/reminders';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/appServices';
import type {
  NotificationService,
  ScheduledNotification,
} from '../services/notifications/notificationService';
import { useNotificationPermission } from './notifications/useNotificationPermission';
import { useGoingEvents } from './useMyEvents';
import { useSession } from './useSession';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_SCHEDULED_REMINDER_COUNT = 60;

function createScheduledReminder(event: DiveEvent): ScheduledNotification {
  const { key, title, body } = createReminder(event);
  return { id: key, title, body, target: { type: 'event', id: event.id }, deliverAt: getReminderTime(event) };
}

/** A reminder that is past due stays scheduled, because Android can delay an alarm. It is never added. */
async function synchronizeReminders(
  notifications: NotificationService,
  reminders: ScheduledNotification[],
): Promise<void> {
  const scheduled = await notifications.listScheduled();
  const obsolete = scheduled.filter(
    ({ id }) => id.startsWith(REMINDER_KEY_PREFIX) && !reminders.some((reminder) => reminder.id === id),
  );
  const missing = reminders
    .filter((reminder) => reminder.deliverAt > Date.now())
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT)
    .filter((reminder) => !scheduled.some((notification) => isEqual(notification, reminder)));
  await Promise.all(obsolete.map(({ id }) => notifications.cancel(id)));
  await Promise.all(missing.map((reminder) => notifications.schedule(reminder)));
}

/** Keeps one local notification scheduled for each event that the user is going to. Mount it once. */
export function useEventReminders(): void {
  const { notifications } = useServices();
  const { account } = useSession();
  const { permission } = useNotificationPermission();
  const { data: events } = useGoingEvents();
  const { mutate } = useMutation({
    mutationFn: (reminders: ScheduledNotification[]) => synchronizeReminders(notifications, reminders),
    // Mutations in one scope run in sequence.
    scope: { id: 'eventReminders' },
  });

  const isLoaded = events !== undefined && account !== undefined && permission !== undefined;
  const isEnabled = permission === 'granted' && account?.notificationSettings.eventReminders === true;
  const reminders = isLoaded
    ? events.filter((event) => isEnabled && event.status === 'scheduled').map(createScheduledReminder)
    : null;

  const startSynchronization = useEffectEvent(() => reminders && mutate(reminders));
  const remindersKey = JSON.stringify(reminders);
  useEffect(() => {
    startSynchronization();
  }, [remindersKey]);
}
