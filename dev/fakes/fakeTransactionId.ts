const CHECKSUM_MULTIPLIER = 31;
const CHECKSUM_MODULUS = 1_000_000_007;

/** The fake store and the fake verifier run in different processes, so a checksum replaces a shared ledger. */
function formatTransactionId(eventId: string, nonce: string): string {
  const checksum = [...`${eventId}.${nonce}`].reduce(
    (sum, character) => (sum * CHECKSUM_MULTIPLIER + character.charCodeAt(0)) % CHECKSUM_MODULUS,
    0,
  );
  return `fake.${nonce}.${checksum}`;
}

export function createFakeTransactionId(eventId: string): string {
  return formatTransactionId(eventId, Math.random().toString(36).slice(2));
}

/** Returns true when `createFakeTransactionId(eventId)` produced `transactionId`. */
export function isFakeTransactionId(transactionId: string, eventId: string): boolean {
  const [, nonce = ''] = transactionId.split('.');
  return transactionId === formatTransactionId(eventId, nonce);
}
