import { z } from 'zod';

import { idSchema } from '../schemas';
import type { NotificationTarget } from './notification';

const targetSchema: z.ZodType<NotificationTarget> = z.object({
  type: z.enum(['beacon', 'event', 'group', 'site', 'sighting', 'profile']),
  id: idSchema,
});

/** Returns the data of a push or a local notification. It is flat because FCM carries only string values. */
export function encodeNotificationTarget(target: NotificationTarget | null): Record<string, string> {
  return target === null ? {} : { targetType: target.type, targetId: target.id };
}

/** Returns null when `data` has no target, or has one that this version of the app cannot open. */
export function decodeNotificationTarget(data: Record<string, unknown>): NotificationTarget | null {
  return targetSchema.safeParse({ type: data.targetType, id: data.targetId }).data ?? null;
}
