import type { InboxNotification } from '@reefcall/core/notifications/notification';
import {
  isNotificationEnabled,
  NOTIFICATION_RETENTION_MS,
} from '@reefcall/core/notifications/notificationRules';
import type { UserAccount } from '@reefcall/core/users/user';
import { compact, uniq } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { fetchBlockedUserIds } from '../moderation/blocks';
import { createDocumentId } from '../platform/documents';
import type { ServerServices } from '../services';
import type { PushPayload } from './pushSender';

export interface NotificationContent extends PushPayload, Pick<InboxNotification, 'actorId'> {
  /** Identifies the cause. Each recipient gets one notification per `type` and key, however often it is sent. */
  deduplicationKey: string;
}

export interface NotificationRequest extends NotificationContent {
  recipientIds: string[];
}

interface StoreResult {
  /** The recipients who did not have the notification before. */
  storedUserIds: string[];
  errors: Error[];
}

async function storeNotifications(
  services: ServerServices,
  recipients: UserAccount[],
  { deduplicationKey, ...fields }: NotificationContent,
): Promise<StoreResult> {
  const createdAt = services.getCurrentTime();
  const expiresAt = createdAt + NOTIFICATION_RETENTION_MS;
  const result: StoreResult = { storedUserIds: [], errors: [] };
  const writer = services.firestore.bulkWriter({ throttling: false });
  const writes = recipients.map(({ id: userId }) => {
    const id = createDocumentId(fields.type, deduplicationKey, userId);
    const notification = { ...fields, id, userId, createdAt, expiresAt, readAt: null };
    return writer.create(services.collections.notifications.doc(id), notification).then(
      () => result.storedUserIds.push(userId),
      (error: Error & { code: GrpcStatus }) => {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) result.errors.push(error);
      },
    );
  });
  await Promise.all([...writes, writer.close()]);
  return result;
}

/** A push failure is only logged: the inbox has the notification, and a retry could deliver it twice. */
async function sendPush(services: ServerServices, userIds: string[], payload: PushPayload): Promise<void> {
  try {
    await services.pushSender?.send(userIds, payload);
  } catch (error) {
    logger.error(`PushSender.send failed for type=${payload.type}, recipientCount=${userIds.length}`, error);
  }
}

/** The form of `sendNotifications` for a caller that has already read the recipients' accounts. */
export async function notifyUsers(
  services: ServerServices,
  users: UserAccount[],
  content: NotificationContent,
): Promise<void> {
  const { actorId, type, title, body, target } = content;
  const subscribers = users.filter((user) => user.id !== actorId && isNotificationEnabled(user, type));
  if (subscribers.length === 0) return;

  const blockedUserIds = actorId === null ? new Set() : await fetchBlockedUserIds(services, actorId);
  const recipients = subscribers.filter((user) => !blockedUserIds.has(user.id));
  const { storedUserIds, errors } = await storeNotifications(services, recipients, content);
  if (storedUserIds.length > 0) await sendPush(services, storedUserIds, { type, title, body, target });
  if (errors.length > 0) {
    throw new AggregateError(errors, `Failed to store ${errors.length} notifications of type=${type}`);
  }
}

/**
 * Stores a notification in each recipient's inbox and passes it to the `PushSender`. It skips the actor,
 * missing users, users who turned the type off, and users with a block to or from the actor.
 */
export async function sendNotifications(
  services: ServerServices,
  { recipientIds, ...content }: NotificationRequest,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const references = uniq(recipientIds).map((id) => services.collections.users.doc(id));
  const snapshots = await services.firestore.getAll(...references);
  const users = compact(snapshots.map((snapshot) => snapshot.data() as UserAccount | undefined));
  await notifyUsers(services, users, content);
}
