import type { CancelEventInput } from '@reefcall/core/events/contracts';
import type { DiveEvent } from '@reefcall/core/events/event';
import { assertActive } from '@reefcall/core/events/eventState';
import { describeStart } from '@reefcall/core/events/reminders';
import type { UserAccount } from '@reefcall/core/users/user';

import { assertEditable } from '../platform/authorization';
import { requireDocument } from '../platform/documents';
import type { ServerServices } from '../services';
import { notifyAttendees } from './attendees';
import { readScope } from './readScope';

/**
 * Cancels one event, or consecutive dates of one series in order, and notifies each attendee once. A repeated
 * call only sends the notifications that an interrupted call did not.
 */
export async function cancelOccurrences(services: ServerServices, occurrences: DiveEvent[]): Promise<void> {
  const batch = services.firestore.batch();
  occurrences.forEach(({ id }) => batch.update(services.collections.events.doc(id), { status: 'cancelled' }));
  await batch.commit();

  await notifyAttendees(services, occurrences, (event, laterEventCount) => ({
    type: 'event_cancelled',
    actorId: event.organiserId,
    deduplicationKey: event.id,
    title: `Cancelled: ${event.title}`,
    body:
      laterEventCount === 0
        ? `The event on ${describeStart(event)} will not take place.`
        : `Every date from ${describeStart(event)} is cancelled.`,
  }));
}

export async function cancelEvent(
  services: ServerServices,
  user: UserAccount,
  { eventId, scope }: CancelEventInput,
): Promise<void> {
  const occurrences = await services.firestore.runTransaction(
    async (transaction) => {
      const event = requireDocument(await transaction.get(services.collections.events.doc(eventId)));
      assertEditable(event, event.organiserId, user);
      // Cancelling a cancelled event is a retry.
      if (event.status === 'scheduled') assertActive(event, services.getCurrentTime());
      return readScope(services, transaction, event, scope);
    },
    { readOnly: true },
  );
  await cancelOccurrences(services, occurrences);
}
