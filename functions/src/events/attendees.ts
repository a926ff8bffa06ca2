import type { DiveEvent } from '@reefcall/core/events/event';
import { getRsvpId, type Rsvp } from '@reefcall/core/events/rsvp';
import { FieldValue, type Query } from 'firebase-admin/firestore';

import { sendNotifications, type NotificationContent } from '../notifications/sendNotifications';
import { readSnapshots } from '../platform/documents';
import { iteratePages } from '../platform/paging';
import type { ProjectServices, ServerServices } from '../services';

export type AttendeeNotification = Omit<NotificationContent, 'target'>;

export function createAttendeesQuery(services: ProjectServices, eventId: string): Query<Rsvp> {
  return services.collections.rsvps.where('eventId', '==', eventId).where('status', '==', 'going');
}

/**
 * Notifies everyone who is going to any of `events`. Each user gets one notification, which opens the first
 * of `events` that the user is going to, so a change to a series does not send one per date.
 */
export async function notifyAttendees(
  services: ServerServices,
  events: DiveEvent[],
  createNotification: (event: DiveEvent, laterEventCount: number) => AttendeeNotification,
): Promise<void> {
  const notifiedUserIds = new Set<string>();
  for (const [index, event] of events.entries()) {
    const notification = createNotification(event, events.length - index - 1);
    for await (const page of iteratePages(createAttendeesQuery(services, event.id))) {
      const recipientIds = page
        .map((rsvp) => rsvp.data().userId)
        .filter((userId) => !notifiedUserIds.has(userId));
      recipientIds.forEach((userId) => notifiedUserIds.add(userId));
      await sendNotifications(services, {
        ...notification,
        recipientIds,
        target: { type: 'event', id: event.id },
      });
    }
  }
}

/** Cancels the RSVP of `userId` and decrements `attendeeCount`. It does nothing when the user is not going. */
export function removeAttendee(services: ProjectServices, eventId: string, userId: string): Promise<void> {
  const { events, rsvps } = services.collections;
  const rsvpReference = rsvps.doc(getRsvpId(eventId, userId));
  return services.firestore.runTransaction(async (transaction) => {
    // The event is read too, as in `joinEvent`, so that concurrent transactions take the same locks.
    const [, rsvpSnapshot] = await readSnapshots(transaction, events.doc(eventId), rsvpReference);
    if (rsvpSnapshot.data()?.status !== 'going') return;
    transaction.update(rsvpReference, { status: 'cancelled' });
    transaction.update(events.doc(eventId), { attendeeCount: FieldValue.increment(-1) });
  });
}
