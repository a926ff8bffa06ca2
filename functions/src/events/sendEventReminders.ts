import { createReminder, REMINDER_LEAD_TIME_MS } from '@reefcall/core/events/reminders';
import type { Rsvp } from '@reefcall/core/events/rsvp';
import { groupBy } from 'es-toolkit';

import { sendNotifications } from '../notifications/sendNotifications';
import { iteratePages } from '../platform/paging';
import type { ServerServices } from '../services';

/** Sends before it sets `reminderSent`, so an interruption loses nothing. The key prevents a repeat. */
async function remindAttendees(services: ServerServices, eventId: string, rsvps: Rsvp[]): Promise<void> {
  const eventReference = services.collections.events.doc(eventId);
  const event = (await eventReference.get()).data();
  if (event === undefined || event.hidden || event.status === 'cancelled') return;

  // An RSVP has the previous startAt of a rescheduled event until `notifyEventChange` updates it.
  const dueRsvps = rsvps.filter((rsvp) => rsvp.startAt === event.startAt);
  const { key, title, body } = createReminder(event);
  await sendNotifications(services, {
    recipientIds: dueRsvps.map((rsvp) => rsvp.userId),
    deduplicationKey: key,
    actorId: null,
    type: 'event_reminder',
    title,
    body,
    target: { type: 'event', id: eventId },
  });

  await services.firestore.runTransaction(async (transaction) => {
    // A concurrent reschedule resets reminderSent for the new startAt, which must not be overwritten.
    if ((await transaction.get(eventReference)).data()?.startAt !== event.startAt) return;
    dueRsvps.forEach(({ id }) =>
      transaction.update(services.collections.rsvps.doc(id), { reminderSent: true }),
    );
  });
}

/** Reminds everyone who is going to an event that starts within 24 hours and has had no reminder for it. */
export async function sendEventReminders(services: ServerServices): Promise<void> {
  const now = services.getCurrentTime();
  const dueQuery = services.collections.rsvps
    .where('status', '==', 'going')
    .where('reminderSent', '==', false)
    .where('startAt', '>', new Date(now))
    .where('startAt', '<=', new Date(now + REMINDER_LEAD_TIME_MS))
    .orderBy('startAt');

  for await (const page of iteratePages(dueQuery)) {
    const rsvpsByEventId = groupBy(
      page.map((snapshot) => snapshot.data()),
      (rsvp) => rsvp.eventId,
    );
    await Promise.all(
      Object.entries(rsvpsByEventId).map(([eventId, rsvps]) => remindAttendees(services, eventId, rsvps)),
    );
  }
}
