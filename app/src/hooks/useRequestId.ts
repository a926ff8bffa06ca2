import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns one `requestId` for the lifetime of a form, so a double tap or a retry creates one document. */
export function useRequestId(): string {
  const [requestId] = useState(randomUUID);
  return requestId;
}
