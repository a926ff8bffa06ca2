import { DAY_MS } from '../time/durations';
import type { NotificationSettings, UserAccount } from '../users/user';
import type { NotificationType } from './notification';

export const NOTIFICATION_RETENTION_MS = 30 * DAY_MS;

/** A type with no entry is a moderation decision, which the user cannot turn off. */
const SETTING_BY_TYPE: Partial<Record<NotificationType, keyof NotificationSettings>> = {
  beacon_joined: 'beaconReplies',
  beacon_cancelled: 'beaconReplies',
  event_reminder: 'eventReminders',
  event_changed: 'eventUpdates',
  event_cancelled: 'eventUpdates',
  event_hidden: 'eventUpdates',
  event_restored: 'eventUpdates',
};

export function isNotificationEnabled(user: UserAccount, type: NotificationType): boolean {
  if (type === 'beacon_nearby') return user.beaconAlerts;
  const setting = SETTING_BY_TYPE[type];
  return setting === undefined || user.notificationSettings[setting];
}
