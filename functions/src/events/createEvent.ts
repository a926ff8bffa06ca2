import type { CreateEventInput, CreateEventOutput } from '@reefcall/core/events/contracts';
import type { DiveEvent } from '@reefcall/core/events/event';
import { createItinerary, expandWeeklySeries } from '@reefcall/core/events/schedule';
import type { UserAccount } from '@reefcall/core/users/user';
import { pick } from 'es-toolkit';

import { createDocumentId } from '../platform/documents';
import type { ServerServices } from '../services';
import { assertGroupAttachable } from './assertGroupAttachable';
import { assertFutureStart, convertSchedule } from './convertSchedule';
import { resolveLocation } from './eventLocation';
import { updateEvent } from './updateEvent';

/** Creates one document per weekly occurrence. A retry with the same `requestId` creates nothing. */
export async function createEvent(
  services: ServerServices,
  user: UserAccount,
  { requestId, details, occurrenceCount }: CreateEventInput,
): Promise<CreateEventOutput> {
  const { events } = services.collections;
  const now = services.getCurrentTime();
  const eventId = createDocumentId(user.id, requestId);

  const isRetry = await services.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(events.doc(eventId))).exists) return true;
    const [location] = await Promise.all([
      resolveLocation(services, transaction, details.location),
      assertGroupAttachable(services, user, details.groupId),
    ]);

    const occurrences = expandWeeklySeries(details.schedule, occurrenceCount).map(
      (schedule, index): DiveEvent => ({
        id: index === 0 ? eventId : `${eventId}-${index}`,
        organiserId: user.id,
        ...pick(details, ['type', 'title', 'description', 'capacity', 'groupId']),
        ...location,
        ...convertSchedule(schedule, location.timeZone),
        itinerary: createItinerary(schedule, details.itinerary),
        attendeeCount: 0,
        seriesId: occurrenceCount > 1 ? eventId : null,
        boostedUntil: null,
        status: 'scheduled',
        hidden: false,
        createdAt: now,
      }),
    );

    for (const occurrence of occurrences) {
      assertFutureStart(occurrence, now);
      transaction.create(events.doc(occurrence.id), occurrence);
    }
    return false;
  });
  // After a lost reply the organiser can edit the form before retrying, and those edits must apply.
  if (isRetry) await updateEvent(services, user, { eventId, scope: 'following', details });
  return { eventId };
}
