import type { ContentLink } from '../contentLink';

export type NotificationType =
  | 'beacon_nearby'
  | 'beacon_joined'
  | 'beacon_cancelled'
  | 'event_reminder'
  | 'event_changed'
  | 'event_cancelled'
  | 'event_hidden'
  | 'event_restored'
  | 'content_removed'
  | 'content_restored'
  | 'account_suspended'
  | 'account_restored';

/** `notifications/{id}`. `userId` is the recipient. */
export interface InboxNotification {
  id: string;
  userId: string;
  /** The user whose action caused it. Null for moderation, which ignores blocks. */
  actorId: string | null;
  type: NotificationType;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  target: ContentLink | null;
  createdAt: number;
  expiresAt: number;
  readAt: number | null;
}
