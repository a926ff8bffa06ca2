import { cancelEvent } from '@reefcall/functions/events/cancelEvent';
import { notifyEventChange } from '@reefcall/functions/events/eventChanges';

import { deliverEventChanges } from '../../support/eventChanges';
import { readCollection, seedRsvp, seedUser, type TestUser } from '../../support/seedDocuments';
import { createOccurrences, createServicesAt, NOW, readEvents } from './eventFixtures';

const services = createServicesAt(NOW);
let organiser: TestUser;
let attendee: TestUser;

beforeEach(async () => {
  [organiser, attendee] = await Promise.all([seedUser(), seedUser()]);
});

describe('cancelEvent', () => {
  it.each([
    ['occurrence', ['scheduled', 'cancelled', 'scheduled']],
    ['following', ['scheduled', 'cancelled', 'cancelled']],
  ] as const)('cancels the second date with scope=%s', async (scope, expectedStatuses) => {
    const [, second] = await createOccurrences(organiser, {}, 3);

    await cancelEvent(services, organiser, { eventId: second.id, scope });

    expect((await readEvents()).map((event) => event.status)).toEqual(expectedStatuses);
  });

  it('notifies the attendees, and not a user who left', async () => {
    const [[event], formerAttendee] = await Promise.all([createOccurrences(organiser), seedUser()]);
    await Promise.all([
      seedRsvp(event, attendee.id),
      seedRsvp(event, formerAttendee.id, { status: 'cancelled' }),
    ]);

    await cancelEvent(services, organiser, { eventId: event.id, scope: 'occurrence' });

    expect(await deliverEventChanges()).toMatchObject([
      { userId: attendee.id, type: 'event_cancelled', title: 'Cancelled: Pool night' },
    ]);
  });

  it('sends one notification for several dates, also after a retry', async () => {
    const events = await createOccurrences(organiser, {}, 3);
    await Promise.all(events.map((event) => seedRsvp(event, attendee.id)));
    const input = { eventId: events[0].id, scope: 'following' } as const;

    await cancelEvent(services, organiser, input);
    await cancelEvent(services, organiser, input);

    expect(await deliverEventChanges()).toMatchObject([
      { body: 'Every date from Tue 23 Mar, 19:00 is cancelled.' },
    ]);
  });

  it('notifies a user who is going to an already cancelled date and a later one', async () => {
    const [first, second, third] = await createOccurrences(organiser, {}, 3);
    await Promise.all([seedRsvp(second, attendee.id), seedRsvp(third, attendee.id)]);
    await cancelEvent(services, organiser, { eventId: second.id, scope: 'occurrence' });

    await cancelEvent(services, organiser, { eventId: first.id, scope: 'following' });

    const targetIds = (await deliverEventChanges()).map(({ target }) => target?.id);
    expect(targetIds.sort()).toEqual([second.id, third.id]);
  });

  it('notifies once and leaves no record when the trigger repeats', async () => {
    const [event] = await createOccurrences(organiser);
    await seedRsvp(event, attendee.id);
    await cancelEvent(services, organiser, { eventId: event.id, scope: 'occurrence' });
    const [change] = await readCollection('eventChanges');

    await notifyEventChange(services, change);
    await notifyEventChange(services, change);

    expect(await readCollection('notifications')).toHaveLength(1);
    expect(await readCollection('eventChanges')).toEqual([]);
  });

  it('rejects a user who is not the organiser', async () => {
    const [event] = await createOccurrences(organiser);

    const result = cancelEvent(services, attendee, { eventId: event.id, scope: 'occurrence' });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('rejects an event that has ended', async () => {
    const [event] = await createOccurrences(organiser);

    const result = cancelEvent(createServicesAt(event.endAt), organiser, {
      eventId: event.id,
      scope: 'occurrence',
    });

    await expect(result).rejects.toMatchObject({ code: 'event_ended' });
  });
});
