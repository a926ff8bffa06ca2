import {
  decodeNotificationTarget,
  encodeNotificationTarget,
} from '@reefcall/core/notifications/notificationData';
import { noop } from 'es-toolkit';
import * as Notifications from 'expo-notifications';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
} from './notificationService';

/** `app.config.ts` names the same channel as the default for push. */
const ANDROID_CHANNEL_ID = 'default';

/** Android shows its permission prompt only after a channel exists. On iOS this does nothing. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Beacons and events',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** In the foreground the inbox listener presents each notification, so its push would be a duplicate. */
async function getForegroundBehavior({
  request: { trigger },
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
  return {
    shouldShowBanner: !isPush,
    shouldShowList: !isPush,
    shouldPlaySound: !isPush,
    shouldSetBadge: false,
  };
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toContent({ title, body, target }: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: encodeNotificationTarget(target) };
}

function toScheduledNotification({
  identifier,
  content,
}: Notifications.NotificationRequest): ScheduledNotification {
  const { title, body, data = {} } = content;
  return {
    id: identifier,
    title: title ?? '',
    body: body ?? '',
    target: decodeNotificationTarget(data),
    deliverAt: Number(data.deliverAt),
  };
}

export function createNativeNotificationService(): NotificationService {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    // Both token functions can reject offline, and on Android without `googleServicesFile`.
    getPushToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        (token) => String(token.data),
        () => null,
      ),

    deletePushToken: () => Notifications.unregisterForNotificationsAsync().catch(noop),

    async present(notification) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: notification.id,
        content: toContent(notification),
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
    },

    async schedule(notification) {
      const { id, deliverAt } = notification;
      const content = toContent(notification);
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS lists a date trigger as an interval, so `deliverAt` is also kept in the data.
        content: { ...content, data: { ...content.data, deliverAt: String(deliverAt) } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: ANDROID_CHANNEL_ID,
        },
      });
    },

    listScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toScheduledNotification),

    cancel: Notifications.cancelScheduledNotificationAsync,

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener({ target: decodeNotificationTarget(response.notification.request.content.data ?? {}) });
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse !== null) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
