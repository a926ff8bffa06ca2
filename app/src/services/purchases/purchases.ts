export type PurchaseResult =
  { status: 'purchased'; transactionId: string } | { status: 'cancelled' } | { status: 'refused' };

/** The store that sells Boosts. The server verifies `transactionId` before it creates one. */
export interface Purchases {
  buy(eventId: string): Promise<PurchaseResult>;
}
