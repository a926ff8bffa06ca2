import type { BoostPurchase } from '@reefcall/core/events/contracts';

export interface PurchaseVerifier {
  /**
   * Resolves to true when the store confirms that `transactionId` paid for a Boost of `eventId`. Rejects when
   * the store is unreachable, so that the phone keeps the purchase and retries.
   */
  verifyPurchase(purchase: BoostPurchase): Promise<boolean>;
}
