import type { EventDetails } from '@reefcall/core/events/eventSchemas';
import { createRsvp } from '@reefcall/core/events/rsvp';
import { addCalendarDays, getCalendarDate } from '@reefcall/core/time/calendarDate';
import { DAY_MS, HOUR_MS } from '@reefcall/core/time/durations';
import { createDefaultAccount } from '@reefcall/core/users/user';
import { cancelEvent } from '@reefcall/functions/events/cancelEvent';
import { createEvent } from '@reefcall/functions/events/createEvent';
import { notifyEventChange } from '@reefcall/functions/events/eventChanges';
import { readScope } from '@reefcall/functions/events/readScope';
import { redeemBoost } from '@reefcall/functions/events/redeemBoost';
import { createDocumentId, requireDocument } from '@reefcall/functions/platform/documents';
import type { ServerServices } from '@reefcall/functions/services';
import { difference, pick, sortBy } from 'es-toolkit';

import { createFakeTransactionId } from '../fakes/fakeTransactionId';
import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_EVENTS, type SampleEvent } from './sampleEvents';
import { getSeededSiteId } from './seedSites';
import { SEED_USER_IDS } from './seedUsers';

type SampleEventName = keyof typeof SAMPLE_EVENTS;

/** The events are created this long ago, so that some of them have started or ended by now. */
const EVENT_AGE_MS = 20 * DAY_MS;

const OTHER_USER_IDS = difference<string>(
  SEED_USER_IDS,
  Object.values(TEST_LOGINS).map((login) => login.userId),
);

/** Returns the id of the first occurrence. */
export function getSeededEventId(name: SampleEventName): string {
  return createDocumentId(SAMPLE_EVENTS[name].organiserId, name);
}

function createDetails(sample: SampleEvent, now: number): EventDetails {
  const { location, itinerary = [], capacity = null, groupId = null } = sample;
  const [dayOffset, startTime, endTime, dayCount = 1] = sample.schedule;
  const firstDate = addCalendarDays(getCalendarDate(now, 'UTC'), dayOffset);
  return {
    ...pick(sample, ['type', 'title', 'description']),
    location:
      typeof location === 'string'
        ? { kind: 'site', siteId: getSeededSiteId(location) }
        : { kind: 'venue', name: location[0], position: { lat: location[1], lng: location[2] } },
    schedule: {
      start: `${firstDate}T${startTime}`,
      end: `${addCalendarDays(firstDate, dayCount - 1)}T${endTime}`,
    },
    itinerary: itinerary.map(([title, notes]) => ({ title, notes })),
    capacity,
    groupId,
  };
}

/** Each later date of a series has half the attendees of the one before. */
function selectAttendeeIds(sample: SampleEvent, occurrenceIndex: number): string[] {
  const candidates = OTHER_USER_IDS.map((id) => ({ id, sortKey: createDocumentId(sample.title, id) }));
  const loginIds = occurrenceIndex === 0 ? (sample.loginIds ?? []) : [];
  const userIds = [...loginIds, ...sortBy(candidates, ['sortKey']).map(({ id }) => id)];
  return userIds.slice(0, Math.floor(sample.attendeeCount / 2 ** occurrenceIndex));
}

function seedRsvps(services: ServerServices, eventId: string, sample: SampleEvent): Promise<void> {
  const { events, rsvps } = services.collections;
  return services.firestore.runTransaction(async (transaction) => {
    const firstEvent = requireDocument(await transaction.get(events.doc(eventId)));
    const occurrences = await readScope(services, transaction, firstEvent, 'following');
    for (const [occurrenceIndex, event] of occurrences.entries()) {
      const attendeeIds = selectAttendeeIds(sample, occurrenceIndex);
      transaction.update(events.doc(event.id), { attendeeCount: attendeeIds.length });
      attendeeIds
        .map((userId, index) => createRsvp(event, userId, event.createdAt + index * HOUR_MS))
        .forEach((rsvp) => transaction.set(rsvps.doc(rsvp.id), rsvp));
    }
  });
}

/** Creates the events through the real handlers. The users, sites and groups must exist. */
export async function seedEvents(services: ServerServices): Promise<void> {
  const now = services.getCurrentTime();
  const servicesAtCreation = { ...services, getCurrentTime: () => now - EVENT_AGE_MS };
  for (const [requestId, sample] of Object.entries<SampleEvent>(SAMPLE_EVENTS)) {
    const organiser = createDefaultAccount(sample.organiserId, now);
    const input = {
      requestId,
      details: createDetails(sample, now),
      occurrenceCount: sample.occurrenceCount ?? 1,
    };
    const { eventId } = await createEvent(servicesAtCreation, organiser, input);
    await seedRsvps(services, eventId, sample);
    if (sample.state === 'cancelled')
      await cancelEvent(services, organiser, { eventId, scope: 'occurrence' });
    if (sample.state === 'boosted') {
      await redeemBoost(services, organiser, { eventId, transactionId: createFakeTransactionId(eventId) });
    }
  }
  // Triggers are off while seeding.
  const changes = await services.collections.eventChanges.get();
  await Promise.all(changes.docs.map((change) => notifyEventChange(services, change.data())));
}
