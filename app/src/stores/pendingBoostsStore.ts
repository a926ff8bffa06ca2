import type { BoostPurchase } from '@reefcall/core/events/contracts';

import { createPersistedStore } from './persistedStore';

export interface PendingBoost extends BoostPurchase {
  userId: string;
}

/** Paid transactions that the server has not redeemed. They outlast a sign-out, so no payment is lost. */
export const usePendingBoostsStore = createPersistedStore<{ pendingBoosts: PendingBoost[] }>({
  name: 'pendingBoosts',
  scope: 'device',
  initialState: { pendingBoosts: [] },
});

export function getPendingBoosts(userId: string): PendingBoost[] {
  return usePendingBoostsStore.getState().pendingBoosts.filter((boost) => boost.userId === userId);
}

export function addPendingBoost(boost: PendingBoost): void {
  usePendingBoostsStore.setState(({ pendingBoosts }) => ({ pendingBoosts: [...pendingBoosts, boost] }));
}

export function removePendingBoost(transactionId: string): void {
  usePendingBoostsStore.setState(({ pendingBoosts }) => ({
    pendingBoosts: pendingBoosts.filter((boost) => boost.transactionId !== transactionId),
  }));
}
