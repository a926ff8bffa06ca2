import type { PurchaseResult, Purchases } from '@reefcall/app/src/services/purchases/purchases';

import { createFakeTransactionId } from './fakeTransactionId';

export class FakePurchases implements Purchases {
  /** How the next purchases end. */
  status: PurchaseResult['status'] = 'purchased';
  readonly transactionIds: string[] = [];

  buy = async (eventId: string): Promise<PurchaseResult> => {
    if (this.status !== 'purchased') return { status: this.status };
    const transactionId = createFakeTransactionId(eventId);
    this.transactionIds.push(transactionId);
    return { status: 'purchased', transactionId };
  };
}
