import type { DiveEvent } from '@reefcall/core/events/event';
import type { EventChange } from '@reefcall/core/events/eventChange';
import { describeEnd, formatEventStart } from '@reefcall/core/events/reminders';
import type { Transaction } from 'firebase-admin/firestore';

import type { PushPayload } from '../notifications/pushSender';
import { copyToQueryResults } from '../platform/paging';
import type { ProjectServices, ServerServices } from '../services';
import { createAttendeesQuery, notifyAttendees } from './attendees';

type NotificationText = Pick<PushPayload, 'title' | 'body'>;

function describeCancellation(event: DiveEvent, laterEventCount: number): NotificationText {
  return {
    title: `Cancelled: ${event.title}`,
    body:
      laterEventCount === 0
        ? `The event on ${formatEventStart(event)} will not take place.`
        : `Every date from ${formatEventStart(event)} is cancelled.`,
  };
}

function describeEdit(event: DiveEvent, laterEventCount: number): NotificationText {
  const summary = `It runs from ${formatEventStart(event)} to ${describeEnd(event)} local time at ${event.locationName}.`;
  return {
    title: `New time or place: ${event.title}`,
    body: laterEventCount === 0 ? summary : `${summary} Later dates have changed too.`,
  };
}

/** Records `change` in the transaction that makes it, so a crash after the commit loses no notification. */
export function recordEventChange(
  services: ProjectServices,
  transaction: Transaction,
  change: Omit<EventChange, 'id'>,
): void {
  if (change.eventIds.length === 0) return;
  const reference = services.collections.eventChanges.doc();
  transaction.create(reference, { ...change, id: reference.id });
}

/** Copies the current times of `eventId` to its RSVPs, and resets their reminders. */
function rescheduleRsvps(services: ProjectServices, eventId: string): Promise<void> {
  return copyToQueryResults(
    services.collections.events.doc(eventId),
    createAttendeesQuery(services, eventId),
    ({ startAt, endAt }) => ({ startAt: new Date(startAt), endAt: new Date(endAt), reminderSent: false }),
  );
}

/**
 * Reschedules the reminders of an edit, notifies each attendee of `change` once, then deletes it. It runs as
 * a trigger, which is retried.
 */
export async function notifyEventChange(services: ServerServices, change: EventChange): Promise<void> {
  const { eventChanges, events } = services.collections;
  const isCancellation = change.type === 'event_cancelled';
  if (!isCancellation)
    await Promise.all(change.eventIds.map((eventId) => rescheduleRsvps(services, eventId)));

  const snapshots = await Promise.all(change.eventIds.map((eventId) => events.doc(eventId).get()));
  // A trigger can be delivered after the event was hidden, or after an edited event was cancelled.
  const changedEvents = snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter((event) => !event.hidden && (isCancellation || event.status === 'scheduled'));

  const describeChange = isCancellation ? describeCancellation : describeEdit;
  await notifyAttendees(services, changedEvents, (event, laterEventCount) => ({
    ...describeChange(event, laterEventCount),
    type: change.type,
    actorId: event.organiserId,
    deduplicationKey: change.id,
  }));
  await eventChanges.doc(change.id).delete();
}
