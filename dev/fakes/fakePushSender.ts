import type { PushPayload, PushSender } from '@reefcall/functions/notifications/pushSender';

export interface FakePushSender extends PushSender {
  tokensByUserId: Map<string, string | null>;
  sentMessages: { userIds: string[]; payload: PushPayload }[];
}

/** Returns a `PushSender` that records its calls in memory. */
export function createFakePushSender(): FakePushSender {
  return {
    tokensByUserId: new Map(),
    sentMessages: [],
    async register(userId, token): Promise<void> {
      this.tokensByUserId.set(userId, token);
    },
    async send(userIds, payload): Promise<void> {
      this.sentMessages.push({ userIds, payload });
    },
  };
}
