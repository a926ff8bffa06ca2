import { AppError } from '@reefcall/core/errors';
import type { RsvpInput } from '@reefcall/core/events/contracts';
import { assertActive, isFull } from '@reefcall/core/events/eventState';
import { createRsvp, getRsvpId } from '@reefcall/core/events/rsvp';
import type { UserAccount } from '@reefcall/core/users/user';

import { assertNotBlocked } from '../moderation/blocks';
import { assertSafetyAcknowledged } from '../platform/authorization';
import { readSnapshots, requireVisibleDocument } from '../platform/documents';
import type { ProjectServices } from '../services';

/** Adds `user` to one occurrence. Joining twice counts once. */
export async function joinEvent(
  services: ProjectServices,
  user: UserAccount,
  { eventId }: RsvpInput,
): Promise<void> {
  assertSafetyAcknowledged(user);
  const eventReference = services.collections.events.doc(eventId);
  const rsvpReference = services.collections.rsvps.doc(getRsvpId(eventId, user.id));

  await services.firestore.runTransaction(async (transaction) => {
    const now = services.getCurrentTime();
    const [eventSnapshot, rsvpSnapshot] = await readSnapshots(transaction, eventReference, rsvpReference);
    const event = requireVisibleDocument(eventSnapshot);
    await assertNotBlocked(services, transaction, user.id, event.organiserId);
    assertActive(event, now);
    if (rsvpSnapshot.data()?.status === 'going') return;
    if (isFull(event)) {
      throw new AppError(
        'event_full',
        `attendeeCount=${event.attendeeCount} has reached capacity=${event.capacity}`,
      );
    }

    transaction.update(eventReference, { attendeeCount: event.attendeeCount + 1 });
    transaction.set(rsvpReference, createRsvp(event, user.id, now));
  });
}
