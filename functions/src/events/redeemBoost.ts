import { AppError } from '@reefcall/core/errors';
import { assertBoostable, getBoostEnd } from '@reefcall/core/events/boost';
import type { BoostPurchase } from '@reefcall/core/events/contracts';
import type { UserAccount } from '@reefcall/core/users/user';

import { assertEditable } from '../platform/authorization';
import { createDocumentId, requireDocument } from '../platform/documents';
import type { ServerServices } from '../services';

/** Creates a Boost from a verified purchase. The document id is the transaction's hash, so it redeems once. */
export async function redeemBoost(
  services: ServerServices,
  user: UserAccount,
  purchase: BoostPurchase,
): Promise<void> {
  const { eventId, transactionId } = purchase;
  if (services.purchaseVerifier === null) throw new AppError('boost_unavailable', 'purchaseVerifier is null');
  if (!(await services.purchaseVerifier.verifyPurchase(purchase))) {
    throw new AppError('purchase_invalid', `The store did not confirm transactionId for eventId=${eventId}`);
  }

  const eventReference = services.collections.events.doc(eventId);
  const boostReference = services.collections.boosts.doc(createDocumentId(transactionId));
  await services.firestore.runTransaction(async (transaction) => {
    const startsAt = services.getCurrentTime();
    const event = requireDocument(await transaction.get(eventReference));
    assertEditable(event, event.organiserId, user);
    if ((await transaction.get(boostReference)).exists) {
      throw new AppError('purchase_already_redeemed', `${boostReference.path} already exists`);
    }
    assertBoostable(event, startsAt);

    const endsAt = getBoostEnd(event, startsAt);
    transaction.update(eventReference, { boostedUntil: new Date(endsAt) });
    transaction.create(boostReference, {
      id: boostReference.id,
      eventId,
      userId: user.id,
      purchaseTransactionId: transactionId,
      startsAt,
      endsAt,
    });
  });
}
