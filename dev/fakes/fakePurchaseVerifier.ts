import type { PurchaseVerifier } from '@reefcall/functions/events/purchaseVerifier';

import { isFakeTransactionId } from './fakeTransactionId';

/** Confirms only a transaction that `FakePurchases` issued for the same event. */
export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    verifyPurchase: async ({ transactionId, eventId }) => isFakeTransactionId(transactionId, eventId),
  };
}
