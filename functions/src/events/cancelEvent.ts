import type { CancelEventInput } from '@reefcall/core/events/contracts';
import type { DiveEvent } from '@reefcall/core/events/event';
import { assertActive } from '@reefcall/core/events/eventState';
import type { UserAccount } from '@reefcall/core/users/user';

import { assertEditable } from '../platform/authorization';
import { requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { recordEventChange } from './eventChanges';
import { readScope } from './readScope';

/** Cancels one event, or dates of one series in order. A repeated call changes nothing. */
export function cancelOccurrences(services: ProjectServices, occurrences: DiveEvent[]): Promise<void> {
  const references = occurrences.map(({ id }) => services.collections.events.doc(id));
  return services.firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    const scheduledEvents = snapshots.filter((snapshot) => snapshot.data()?.status === 'scheduled');
    scheduledEvents.forEach(({ ref }) => transaction.update(ref, { status: 'cancelled' }));
    const eventIds = scheduledEvents.map(({ id }) => id);
    recordEventChange(services, transaction, { type: 'event_cancelled', eventIds });
  });
}

export async function cancelEvent(
  services: ProjectServices,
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
