import type { Delivery, OutboxEntry } from '@reefcall/core/groups/outbox';
import { randomUUID } from 'expo-crypto';

import { createPersistedStore } from './persistedStore';

export const useOutboxStore = createPersistedStore<{ entries: OutboxEntry[] }>({
  name: 'outbox',
  scope: 'user',
  initialState: { entries: [] },
});

export function enqueueMessage(message: Pick<OutboxEntry, 'userId' | 'groupId' | 'text'>): void {
  const entry: OutboxEntry = {
    ...message,
    requestId: randomUUID(),
    createdAt: Date.now(),
    delivery: { status: 'queued' },
  };
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

export function setDelivery(requestId: string, delivery: Delivery): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.requestId === requestId ? { ...entry, delivery } : entry)),
  }));
}

export function removeOutboxEntry(requestId: string): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.requestId !== requestId),
  }));
}
