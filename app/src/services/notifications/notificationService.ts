import type { ContentLink } from '@reefcall/core/contentLink';

/** `undetermined` means that the system will show its prompt. After `denied`, only Settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  target: ContentLink | null;
}

export interface ScheduledNotification extends LocalNotification {
  deliverAt: number;
}

export type NotificationTap = Pick<LocalNotification, 'target'>;

/** The device's notification centre. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `undetermined`. */
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the APNs or FCM token, or null when the device or the build cannot receive push. */
  getPushToken(): Promise<string | null>;
  /** Asks the system to stop delivering push to this device. Never rejects. */
  deletePushToken(): Promise<void>;
  present(notification: LocalNotification): Promise<void>;
  /** iOS keeps only the 64 earliest scheduled notifications. */
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses every delivered one. */
  cancelAll(): Promise<void>;
  /** Sets the count on the app's icon. */
  setBadgeCount(count: number): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): () => void;
}
