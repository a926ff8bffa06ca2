import { StackActions, useNavigation } from '@react-navigation/native';
import { AppError, hasErrorCode, isTransientError } from '@reefcall/core/errors';
import { sendMessageContract } from '@reefcall/core/groups/contracts';
import { findNextEntry, type Delivery, type OutboxEntry } from '@reefcall/core/groups/outbox';
import { SECOND_MS } from '@reefcall/core/time/durations';
import { isEqual, retry } from 'es-toolkit';
import { useCallback, useEffect } from 'react';

import { callFunction } from '../api/callFunction';
import { useServices } from '../services/appServices';
import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { setDelivery, useOutboxStore } from '../stores/outboxStore';
import { useFeedback } from './useFeedback';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

function isRetryableError(error: unknown): boolean {
  // The Functions SDK omits an expired ID token when a weak signal prevents its refresh.
  return isTransientError(error) || hasErrorCode(error, 'unauthenticated');
}

/**
 * Sends an entry with exponential backoff until the server accepts or refuses it; its `requestId` makes a
 * retry safe. Resolves to null when `signal` aborts first.
 */
async function sendEntry(
  firebase: FirebaseClient,
  { groupId, requestId, text }: OutboxEntry,
  signal: AbortSignal,
): Promise<Delivery | null> {
  const input = { groupId, requestId, text };
  try {
    const { sentAt } = await retry(() => callFunction(firebase, sendMessageContract, input), {
      signal,
      shouldRetry: isRetryableError,
      delay: (attemptIndex) => Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS),
    });
    return { status: 'sent', sentAt };
  } catch (error) {
    // After an abort, `retry` rejects with the last retryable error.
    if (isRetryableError(error)) return null;
    return { status: 'refused', errorCode: error instanceof AppError ? error.code : 'unknown' };
  }
}

/** Returns a function that announces a refused message, unless its chat is open and shows the error. */
function useAnnounceRefusal(): (groupId: string) => void {
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  return useCallback(
    (groupId) => {
      const currentRoute = navigation.getState()?.routes.at(-1);
      if (currentRoute?.name === 'Chat' && isEqual(currentRoute.params, { groupId })) return;
      const openChat = (): void => navigation.dispatch(StackActions.push('Chat', { groupId }));
      showMessage('A group message wasn’t sent.', { label: 'View', onPress: openChat });
    },
    [navigation, showMessage],
  );
}

/** Sends the signed-in user's outbox one entry at a time while the phone is online. Mount it once. */
export function useOutboxSender(): void {
  const { firebase } = useServices();
  const { userId } = useSession();
  const announceRefusal = useAnnounceRefusal();
  const isOnline = useIsOnline();
  const nextEntry = useOutboxStore(({ entries }) =>
    findNextEntry(entries.filter((entry) => entry.userId === userId)),
  );

  useEffect(() => {
    if (!isOnline || nextEntry === undefined) return;
    const controller = new AbortController();
    void sendEntry(firebase, nextEntry, controller.signal).then((delivery) => {
      if (delivery === null) return;
      setDelivery(nextEntry.requestId, delivery);
      if (delivery.status === 'refused') announceRefusal(nextEntry.groupId);
    });
    return () => controller.abort();
  }, [announceRefusal, firebase, isOnline, nextEntry]);
}
