import type { PurchaseResult, Purchases } from '@reefcall/app/src/services/purchases/purchases';

export class FakePurchases implements Purchases {
  /** How the next purchases end. */
  status: PurchaseResult['status'] = 'purchased';
  readonly transactionIds: string[] = [];

  buy = async (eventId: string): Promise<PurchaseResult> => {
    if (this.status !== 'purchased') return { status: this.status };
    const transactionId = `fake-${eventId}-${Math.random().toString(36).slice(2)}`;
    this.transactionIds.push(transactionId);
    return { status: 'purchased', transactionId };
  };
}
