import { type Firestore, GrpcStatus } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * The SDK resends a read that a lock timeout aborted. The emulator has closed that transaction and
 * answers INVALID_ARGUMENT, which the SDK does not retry. This restores the ABORTED status.
 */
export function retryClosedTransactions(firestore: Firestore) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction(async (transaction) => {
      try {
        return await update(transaction);
      } catch (error) {
        if (String(error).includes(CLOSED_TRANSACTION_MESSAGE)) error.code = GrpcStatus.ABORTED;
        throw error;
      }
    }, options);
}
