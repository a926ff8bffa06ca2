import { AppError, hasErrorCode } from '@reefcall/core/errors';
import { assertBoostable } from '@reefcall/core/events/boost';
import { redeemBoostContract, type BoostPurchase } from '@reefcall/core/events/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callFunction } from '../api/callFunction';
import { fetchDocument, getDocumentReference } from '../api/firestore';
import { useServices } from '../services/appServices';
import type { FirebaseClient } from '../services/firebase/firebaseClient';
import type { PurchaseResult } from '../services/purchases/purchases';
import { addPendingBoost, getPendingBoosts, removePendingBoost } from '../stores/pendingBoostsStore';
import { useFeedback } from './useFeedback';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

export const BOOST_SUCCESS_MESSAGE = 'Your event is Boosted';
const BOOST_REFUND_MESSAGE = 'Your Boost couldn’t be applied. Ask your app store for a refund.';

/** Returns true when no later attempt can redeem the transaction. */
function isFinalRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'purchase_invalid', 'event_cancelled', 'event_ended', 'not_found');
}

async function redeemPurchase(
  firebase: FirebaseClient,
  { eventId, transactionId }: BoostPurchase,
): Promise<void> {
  try {
    await callFunction(firebase, redeemBoostContract, { eventId, transactionId });
  } catch (error) {
    if (isFinalRefusal(error)) removePendingBoost(transactionId);
    // `purchase_already_redeemed` means that an earlier attempt succeeded and its reply was lost.
    if (!hasErrorCode(error, 'purchase_already_redeemed')) throw error;
  }
  removePendingBoost(transactionId);
}

/** Returns a mutation of the buyer's id that pays for a Boost and redeems it. It never charges twice. */
export function useBoostPurchase(
  eventId: string,
): UseMutationResult<PurchaseResult['status'], Error, string> {
  const { firebase, purchases } = useServices();

  async function payForBoost(userId: string): Promise<PurchaseResult> {
    const pendingBoost = getPendingBoosts(userId).find((boost) => boost.eventId === eventId);
    if (pendingBoost) return { status: 'purchased', transactionId: pendingBoost.transactionId };

    if (purchases === null) throw new AppError('boost_unavailable', 'purchases is null');
    const event = await fetchDocument(getDocumentReference(firebase, 'events', eventId));
    if (event === null || event.hidden)
      throw new AppError('not_found', `events/${eventId} is missing or hidden`);
    assertBoostable(event, Date.now());

    const result = await purchases.buy(eventId);
    if (result.status === 'purchased')
      addPendingBoost({ userId, eventId, transactionId: result.transactionId });
    return result;
  }

  return useMutation({
    mutationFn: async (userId: string) => {
      const result = await payForBoost(userId);
      if (result.status === 'purchased') await redeemPurchase(firebase, { eventId, ...result });
      return result.status;
    },
    meta: { invalidates: ['events'] },
  });
}

/** Redeems the purchases that an earlier run could not, at start, sign-in and reconnection. Mount it once. */
export function usePendingBoostRedemption(): void {
  const { firebase } = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const { showSuccess, showMessage } = useFeedback();
  const { mutate } = useMutation({
    mutationFn: (purchase: BoostPurchase) => redeemPurchase(firebase, purchase),
    meta: { invalidates: ['events'] },
    onSuccess: () => showSuccess(BOOST_SUCCESS_MESSAGE),
    onError: (error) => {
      if (isFinalRefusal(error)) showMessage(BOOST_REFUND_MESSAGE);
    },
  });

  useEffect(() => {
    if (userId !== null && isOnline) getPendingBoosts(userId).forEach((boost) => mutate(boost));
  }, [isOnline, mutate, userId]);
}
