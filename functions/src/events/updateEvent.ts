import { AppError } from '@reefcall/core/errors';
import { getBoostEnd, type Boost } from '@reefcall/core/events/boost';
import type { UpdateEventInput } from '@reefcall/core/events/contracts';
import type { DiveEvent } from '@reefcall/core/events/event';
import { assertActive, isEventActive, isBoosted } from '@reefcall/core/events/eventState';
import type { UserAccount } from '@reefcall/core/users/user';
import type { Transaction } from 'firebase-admin/firestore';

import { assertEditable } from '../platform/authorization';
import { getDocuments, requireDocument } from '../platform/documents';
import type { ProjectServices } from '../services';
import { applyEdit } from './applyEdit';
import { assertGroupAttachable } from './assertGroupAttachable';
import { assertFutureStart } from './convertSchedule';
import { recordEventChange } from './eventChanges';
import { getEventLocation, matchesLocation, resolveLocation } from './eventLocation';
import { readScope } from './readScope';

/** A change to one of these fields notifies the attendees and resets their reminders. */
const TIME_AND_LOCATION_FIELDS = ['startAt', 'endAt', 'locationName', 'lat', 'lng'] as const;

/** An edited occurrence, and what else its edit affects. */
interface PendingUpdate {
  event: DiveEvent;
  affectsAttendees: boolean;
  staleBoost: Boost | undefined;
}

function assertValidEdit(before: DiveEvent, after: DiveEvent, now: number): void {
  if (after.startAt !== before.startAt) assertFutureStart(after, now);
  if (after.capacity !== null && after.capacity < after.attendeeCount) {
    throw new AppError(
      'capacity_below_attendance',
      `capacity=${after.capacity} is below attendeeCount=${after.attendeeCount} of events/${after.id}`,
    );
  }
}

async function prepareUpdate(
  services: ProjectServices,
  transaction: Transaction,
  before: DiveEvent,
  after: DiveEvent,
): Promise<PendingUpdate> {
  const now = services.getCurrentTime();
  assertValidEdit(before, after, now);
  const isMoved = TIME_AND_LOCATION_FIELDS.some((field) => before[field] !== after[field]);
  const isBoostStale = isBoosted(before, now) && before.endAt !== after.endAt;
  const boostsQuery = services.collections.boosts.where('eventId', '==', after.id);
  const boosts = isBoostStale ? getDocuments(await transaction.get(boostsQuery)) : [];
  return {
    event: after,
    affectsAttendees: isMoved && after.attendeeCount > 0,
    staleBoost: boosts.find((boost) => boost.endsAt > now),
  };
}

function writeUpdate(
  { collections }: ProjectServices,
  transaction: Transaction,
  { event, staleBoost }: PendingUpdate,
): void {
  const boost = staleBoost && { ...staleBoost, endsAt: getBoostEnd(event, staleBoost.startsAt) };
  if (boost) transaction.set(collections.boosts.doc(boost.id), boost);
  transaction.set(collections.events.doc(event.id), {
    ...event,
    boostedUntil: boost?.endsAt ?? event.boostedUntil,
  });
}

/** Applies an edit inside a transaction, so it keeps the `attendeeCount` of a concurrent join. */
export function updateEvent(
  services: ProjectServices,
  user: UserAccount,
  { eventId, scope, details }: UpdateEventInput,
): Promise<void> {
  return services.firestore.runTransaction(async (transaction) => {
    const now = services.getCurrentTime();
    const original = requireDocument(await transaction.get(services.collections.events.doc(eventId)));
    assertEditable(original, original.organiserId, user);
    assertActive(original, now);
    if (details.groupId !== original.groupId) await assertGroupAttachable(services, user, details.groupId);
    // An unchanged location is not resolved again, because its site can have been deleted.
    const location = matchesLocation(original, details.location)
      ? getEventLocation(original)
      : await resolveLocation(services, transaction, details.location);

    const occurrences = await readScope(services, transaction, original, scope);
    const pendingUpdates = await Promise.all(
      occurrences
        .filter((occurrence) => isEventActive(occurrence, now))
        .map((before) =>
          prepareUpdate(services, transaction, before, applyEdit(before, { original, details, location })),
        ),
    );
    pendingUpdates.forEach((update) => writeUpdate(services, transaction, update));

    const eventIds = pendingUpdates
      .filter(({ affectsAttendees }) => affectsAttendees)
      .map(({ event }) => event.id);
    recordEventChange(services, transaction, { type: 'event_changed', eventIds });
  });
}
