import type { DiveEvent } from '@reefcall/core/events/event';
import type { EventDetails, SeriesScope } from '@reefcall/core/events/eventSchemas';
import { getSchedule } from '@reefcall/core/events/schedule';
import { HOUR_MS } from '@reefcall/core/time/durations';
import { notifyEventChange } from '@reefcall/functions/events/eventChanges';
import { joinEvent } from '@reefcall/functions/events/joinEvent';
import { updateEvent } from '@reefcall/functions/events/updateEvent';
import { sortBy } from 'es-toolkit';

import { deliverEventChanges } from '../../support/eventChanges';
import {
  readCollection,
  seedDocument,
  seedGroup,
  seedRsvp,
  seedUser,
  type TestUser,
} from '../../support/seedDocuments';
import {
  buildDetails,
  createOccurrences,
  createServicesAt,
  getStartTimes,
  HURGHADA_MARINA,
  NOW,
  readEvents,
} from './eventFixtures';

const WEDNESDAY_EVENING = { start: '2027-03-24T20:00', end: '2027-03-24T22:00' };

let organiser: TestUser;
let attendee: TestUser;

beforeEach(async () => {
  [organiser, attendee] = await Promise.all([seedUser(), seedUser()]);
});

async function editEvent(
  event: DiveEvent,
  changes: Partial<EventDetails>,
  scope: SeriesScope = 'occurrence',
  now = NOW,
) {
  const details = buildDetails({ schedule: getSchedule(event), ...changes });
  await updateEvent(createServicesAt(now), organiser, { eventId: event.id, scope, details });
  return readEvents();
}

describe('updateEvent on one event', () => {
  it('keeps a join that was made while the form was open', async () => {
    const [event] = await createOccurrences(organiser);
    await joinEvent(createServicesAt(NOW), attendee, { eventId: event.id });

    const [editedEvent] = await editEvent(event, { title: 'Pool and pizza' });

    expect(editedEvent).toEqual({ ...event, title: 'Pool and pizza', attendeeCount: 1 });
  });

  it('rejects a capacity below attendeeCount', async () => {
    const [event] = await createOccurrences(organiser);
    await Promise.all([seedRsvp(event, attendee.id), seedRsvp(event, organiser.id)]);

    await expect(editEvent(event, { capacity: 1 })).rejects.toMatchObject({
      code: 'capacity_below_attendance',
    });
  });

  it('rejects a new start in the past', async () => {
    const [event] = await createOccurrences(organiser);

    const result = editEvent(event, { schedule: { start: '2027-02-28T19:00', end: '2027-03-02T21:00' } });

    await expect(result).rejects.toMatchObject({ code: 'event_start_in_past' });
  });

  it('accepts an unchanged start for an event in progress', async () => {
    const [event] = await createOccurrences(organiser);

    const [editedEvent] = await editEvent(
      event,
      { description: 'Lane 3' },
      'occurrence',
      event.startAt + HOUR_MS,
    );

    expect(editedEvent.description).toBe('Lane 3');
  });

  it('keeps the wall-clock time when the location moves to another time zone', async () => {
    const [event] = await createOccurrences(organiser);

    const events = await editEvent(event, { location: HURGHADA_MARINA });

    expect(getStartTimes(events)).toEqual(['2027-03-23T17:00Z']);
  });

  it('keeps the location of a deleted site', async () => {
    const [event] = await createOccurrences(organiser);
    await seedDocument('events', { ...event, siteId: 'deleted-site' });

    const [editedEvent] = await editEvent(event, {
      location: { kind: 'site', siteId: 'deleted-site' },
      capacity: 5,
    });

    expect(editedEvent).toMatchObject({ locationName: event.locationName, capacity: 5 });
  });

  it('rejects the group of another organiser', async () => {
    const [[event], group] = await Promise.all([createOccurrences(organiser), seedGroup()]);

    await expect(editEvent(event, { groupId: group.id })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it.each([
    ['permission_denied', { organiserId: 'another-user' }],
    ['content_hidden', { hidden: true }],
    ['event_cancelled', { status: 'cancelled' }],
  ] as const)('rejects with %s when the event has %j', async (code, overrides) => {
    const [event] = await createOccurrences(organiser);
    await seedDocument('events', { ...event, ...overrides });

    await expect(editEvent(event, { title: 'New title' })).rejects.toMatchObject({ code });
  });

  it.each([
    [
      'time',
      { schedule: WEDNESDAY_EVENING },
      'It runs from Wed 24 Mar, 20:00 to 22:00 local time at Lambeth pool.',
    ],
    [
      'location',
      { location: HURGHADA_MARINA },
      'It runs from Tue 23 Mar, 19:00 to 21:00 local time at Hurghada marina.',
    ],
    [
      'end date',
      { schedule: { start: '2027-03-23T19:00', end: '2027-03-24T09:00' } },
      'It runs from Tue 23 Mar, 19:00 to Wed 24 Mar, 09:00 local time at Lambeth pool.',
    ],
  ])('notifies attendees of a change of %s', async (_name, changes, body) => {
    const [event] = await createOccurrences(organiser);
    await seedRsvp(event, attendee.id);

    await editEvent(event, changes);

    expect(await deliverEventChanges()).toMatchObject([{ userId: attendee.id, type: 'event_changed', body }]);
  });

  it('notifies nobody when the event was cancelled before the trigger ran', async () => {
    const [event] = await createOccurrences(organiser);
    await seedRsvp(event, attendee.id);
    const [editedEvent] = await editEvent(event, { schedule: WEDNESDAY_EVENING });

    await seedDocument('events', { ...editedEvent, status: 'cancelled' });

    expect(await deliverEventChanges()).toEqual([]);
  });

  it('notifies nobody of a change of title', async () => {
    const [event] = await createOccurrences(organiser);
    await seedRsvp(event, attendee.id);

    await editEvent(event, { title: 'Pool and pizza' });

    expect(await deliverEventChanges()).toEqual([]);
  });

  it('writes no RSVP', async () => {
    const [event] = await createOccurrences(organiser);
    const rsvp = await seedRsvp(event, attendee.id);

    await editEvent(event, { schedule: WEDNESDAY_EVENING });

    expect(await readCollection('rsvps')).toEqual([rsvp]);
  });
});

describe('the trigger of an edit', () => {
  it('copies new times to the RSVPs and resets reminderSent', async () => {
    const [event] = await createOccurrences(organiser);
    const rsvp = await seedRsvp(event, attendee.id, { reminderSent: true });

    const [{ startAt, endAt }] = await editEvent(event, { schedule: WEDNESDAY_EVENING });
    await deliverEventChanges();

    expect(await readCollection('rsvps')).toEqual([{ ...rsvp, startAt, endAt, reminderSent: false }]);
  });

  it('copies the latest times when the triggers of two edits run in reverse order', async () => {
    const [event] = await createOccurrences(organiser);
    await seedRsvp(event, attendee.id);
    await editEvent(event, { schedule: WEDNESDAY_EVENING });
    const [firstChange] = await readCollection('eventChanges');
    const [{ startAt }] = await editEvent(event, {
      schedule: { start: '2027-03-25T20:00', end: '2027-03-25T22:00' },
    });

    await deliverEventChanges();
    await notifyEventChange(createServicesAt(NOW), firstChange);

    expect(await readCollection('rsvps')).toMatchObject([{ startAt }]);
  });

  it('copies new times when the event was hidden before the trigger ran', async () => {
    const [event] = await createOccurrences(organiser);
    await seedRsvp(event, attendee.id);
    const [editedEvent] = await editEvent(event, { schedule: WEDNESDAY_EVENING });
    await seedDocument('events', { ...editedEvent, hidden: true });

    await deliverEventChanges();

    expect(await readCollection('rsvps')).toMatchObject([{ startAt: editedEvent.startAt }]);
  });

  it('copies the times of each date of a series to its own RSVPs', async () => {
    const [first, second] = await createOccurrences(organiser, {}, 2);
    await Promise.all([seedRsvp(first, attendee.id), seedRsvp(second, attendee.id)]);

    const events = await editEvent(first, { schedule: WEDNESDAY_EVENING }, 'following');
    await deliverEventChanges();

    expect(sortBy(await readCollection('rsvps'), ['startAt'])).toMatchObject(
      events.map(({ id, startAt }) => ({ eventId: id, startAt })),
    );
  });
});

describe('updateEvent on a series', () => {
  it.each([
    ['occurrence', ['Pool night', 'Gala', 'Pool night']],
    ['following', ['Pool night', 'Gala', 'Gala']],
  ] as const)('applies an edit of the second date with scope=%s', async (scope, expectedTitles) => {
    const [, second] = await createOccurrences(organiser, {}, 3);

    const events = await editEvent(second, { title: 'Gala' }, scope);

    expect(events.map((event) => event.title)).toEqual(expectedTitles);
  });

  it('moves the following dates to the new weekday and wall-clock time', async () => {
    const [first] = await createOccurrences(organiser, {}, 3);

    const events = await editEvent(first, { schedule: WEDNESDAY_EVENING }, 'following');

    expect(getStartTimes(events)).toEqual(['2027-03-24T20:00Z', '2027-03-31T19:00Z', '2027-04-07T19:00Z']);
  });

  it('keeps an earlier edit of one following date', async () => {
    const [first, , third] = await createOccurrences(organiser, {}, 3);
    const [, , editedThird] = await editEvent(third, {
      location: HURGHADA_MARINA,
      itinerary: [{ title: 'Gala', notes: '' }],
    });

    const events = await editEvent(first, { capacity: 10 }, 'following');

    expect(events[2]).toEqual({ ...editedThird, capacity: 10 });
  });

  it('changes no date when the capacity is below the attendance of a following one', async () => {
    const [first, , third] = await createOccurrences(organiser, {}, 3);
    await Promise.all([seedRsvp(third, attendee.id), seedRsvp(third, organiser.id)]);

    await expect(editEvent(first, { capacity: 1 }, 'following')).rejects.toMatchObject({
      code: 'capacity_below_attendance',
    });

    expect((await readEvents()).map((event) => event.capacity)).toEqual([null, null, null]);
  });

  it('sends one notification to a user who is going to several changed dates', async () => {
    const [first, second, third] = await createOccurrences(organiser, {}, 3);
    await Promise.all([seedRsvp(second, attendee.id), seedRsvp(third, attendee.id)]);

    await editEvent(first, { schedule: WEDNESDAY_EVENING }, 'following');

    expect(await deliverEventChanges()).toMatchObject([{ target: { type: 'event', id: second.id } }]);
  });
});
