import { randomUUID } from 'node:crypto';

import type { DiveEvent } from '@reefcall/core/events/event';
import { sortSoonestFirst } from '@reefcall/core/events/eventFilters';
import type { EventDetails } from '@reefcall/core/events/eventSchemas';
import type { UserAccount } from '@reefcall/core/users/user';
import { createEvent } from '@reefcall/functions/events/createEvent';

import { readCollection } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

export const NOW = Date.parse('2027-03-01T12:00Z');

const LONDON_POOL = {
  kind: 'venue',
  name: 'Lambeth pool',
  position: { lat: 51.49, lng: -0.12 },
} as const;
export const HURGHADA_MARINA = {
  kind: 'venue',
  name: 'Hurghada marina',
  position: { lat: 27.22, lng: 33.84 },
} as const;

export function createServicesAt(time: number) {
  return createTestServices({ getCurrentTime: () => time });
}

/** A pool night in London on Tuesday 23 March 2027, five days before the clocks change. */
export function buildDetails(overrides: Partial<EventDetails> = {}): EventDetails {
  return {
    type: 'club_night',
    title: 'Pool night',
    description: '',
    location: LONDON_POOL,
    schedule: { start: '2027-03-23T19:00', end: '2027-03-23T21:00' },
    itinerary: [],
    capacity: null,
    groupId: null,
    ...overrides,
  };
}

export async function readEvents() {
  return sortSoonestFirst(await readCollection('events')) as [DiveEvent, DiveEvent, DiveEvent];
}

/** Calls `createEvent` at `NOW` and returns every stored event, soonest first. */
export async function createOccurrences(
  organiser: UserAccount,
  overrides: Partial<EventDetails> = {},
  occurrenceCount = 1,
) {
  const input = { requestId: randomUUID(), details: buildDetails(overrides), occurrenceCount };
  await createEvent(createServicesAt(NOW), organiser, input);
  return readEvents();
}

export function getStartTimes(events: DiveEvent[]) {
  return events.map((event) => new Date(event.startAt).toISOString().replace(':00.000', ''));
}
