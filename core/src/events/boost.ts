/** `boosts/{hash of purchaseTransactionId}`. `userId` is the buyer, or null after account removal. */
export interface Boost {
  id: string;
  eventId: string;
  userId: string | null;
  purchaseTransactionId: string;
  startsAt: number;
  endsAt: number;
}
