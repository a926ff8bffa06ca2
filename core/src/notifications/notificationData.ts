import { z } from 'zod';

import { CONTENT_TYPES, type ContentLink } from '../contentLink';
import { idSchema } from '../schemas';

const targetSchema: z.ZodType<ContentLink> = z.object({
  type: z.enum(CONTENT_TYPES),
  id: idSchema,
});

/** Returns the data of a push or a local notification. It is flat because FCM carries only string values. */
export function encodeNotificationTarget(target: ContentLink | null): Record<string, string> {
  return target === null ? {} : { targetType: target.type, targetId: target.id };
}

/** Returns null when `data` has no target, or has one that this version of the app cannot open. */
export function decodeNotificationTarget(data: Record<string, unknown>): ContentLink | null {
  return targetSchema.safeParse({ type: data.targetType, id: data.targetId }).data ?? null;
}
