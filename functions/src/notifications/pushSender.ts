import type { InboxNotification } from '@reefcall/core/notifications/notification';

export type PushPayload = Pick<InboxNotification, 'type' | 'title' | 'body' | 'target'>;

/** A push vendor. It keeps each user's APNs or FCM token. */
export interface PushSender {
  /** A null `token` removes the user's registration. */
  register(userId: string, token: string | null): Promise<void>;
  /**
   * The message's data must be `encodeNotificationTarget(payload.target)`, so that a tap opens the target.
   * An `event_reminder` must show no alert, because the phone schedules its own.
   */
  send(userIds: string[], payload: PushPayload): Promise<void>;
}
