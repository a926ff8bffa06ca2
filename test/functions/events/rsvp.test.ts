import { DAY_MS, HOUR_MS } from '@reefcall/core/time/durations';
import { joinEvent } from '@reefcall/functions/events/joinEvent';
import { leaveEvent } from '@reefcall/functions/events/leaveEvent';
import { range } from 'es-toolkit';

import {
  readCollection,
  readDocument,
  seedBlock,
  seedEvent,
  seedRsvp,
  seedUser,
  type TestUser,
} from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const services = createTestServices();
let user: TestUser;

beforeEach(async () => {
  user = await seedUser();
});

async function readAttendance(eventId: string) {
  const rsvps = await readCollection('rsvps');
  return {
    attendeeCount: (await readDocument('events', eventId))?.attendeeCount,
    userIds: rsvps
      .filter((rsvp) => rsvp.eventId === eventId && rsvp.status === 'going')
      .map((rsvp) => rsvp.userId),
  };
}

describe('joinEvent', () => {
  it('leaves exactly two going after five simultaneous joins at capacity 2', async () => {
    const { id: eventId } = await seedEvent({ capacity: 2 });
    const users = await Promise.all(range(5).map(() => seedUser()));

    const results = await Promise.allSettled(users.map((joiner) => joinEvent(services, joiner, { eventId })));

    const errorCodes = results.flatMap((result) =>
      result.status === 'rejected' ? [result.reason.code] : [],
    );
    expect(errorCodes).toEqual(['event_full', 'event_full', 'event_full']);
    expect(await readAttendance(eventId)).toEqual({
      attendeeCount: 2,
      userIds: [expect.any(String), expect.any(String)],
    });
  });

  it('counts a repeated join once, also when the first join filled the event', async () => {
    const { id: eventId } = await seedEvent({ capacity: 1 });

    await joinEvent(services, user, { eventId });
    await joinEvent(services, user, { eventId });

    expect(await readAttendance(eventId)).toEqual({ attendeeCount: 1, userIds: [user.id] });
  });

  it('accepts an event that is in progress', async () => {
    const { id: eventId } = await seedEvent({ startAt: Date.now() - HOUR_MS });

    await joinEvent(services, user, { eventId });

    expect(await readAttendance(eventId)).toEqual({ attendeeCount: 1, userIds: [user.id] });
  });

  it.each([
    ['event_cancelled', { status: 'cancelled' }],
    ['event_ended', { startAt: Date.now() - DAY_MS }],
    ['not_found', { hidden: true }],
  ] as const)('rejects with %s for an event that takes no RSVP', async (code, overrides) => {
    const { id: eventId } = await seedEvent(overrides);

    await expect(joinEvent(services, user, { eventId })).rejects.toMatchObject({ code });
  });

  it('rejects a user whom the organiser has blocked, as if the event did not exist', async () => {
    const event = await seedEvent();
    await seedBlock(event.organiserId, user.id);

    await expect(joinEvent(services, user, { eventId: event.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('rejects a user who has not acknowledged the safety notice', async () => {
    const { id: eventId } = await seedEvent();

    const result = joinEvent(services, { ...user, safetyAcknowledgedAt: null }, { eventId });

    await expect(result).rejects.toMatchObject({ code: 'safety_notice_required' });
  });
});

describe('leaveEvent', () => {
  it('frees capacity in a full event', async () => {
    const event = await seedEvent({ capacity: 1 });
    const nextUser = await seedUser();
    await seedRsvp(event, user.id);

    await leaveEvent(services, user, { eventId: event.id });
    await joinEvent(services, nextUser, { eventId: event.id });

    expect(await readAttendance(event.id)).toEqual({ attendeeCount: 1, userIds: [nextUser.id] });
  });

  it('counts a repeated leave once', async () => {
    const event = await seedEvent();
    await seedRsvp(event, user.id);

    await leaveEvent(services, user, { eventId: event.id });
    await leaveEvent(services, user, { eventId: event.id });

    expect(await readAttendance(event.id)).toEqual({ attendeeCount: 0, userIds: [] });
  });

  it('lets the user join again', async () => {
    const event = await seedEvent();
    await seedRsvp(event, user.id, { status: 'cancelled' });

    await joinEvent(services, user, { eventId: event.id });

    expect(await readAttendance(event.id)).toEqual({ attendeeCount: 1, userIds: [user.id] });
  });
});
