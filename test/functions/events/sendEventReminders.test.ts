import type { DiveEvent } from '@reefcall/core/events/event';
import { HOUR_MS } from '@reefcall/core/time/durations';
import { joinEvent } from '@reefcall/functions/events/joinEvent';
import { leaveEvent } from '@reefcall/functions/events/leaveEvent';
import { sendEventReminders } from '@reefcall/functions/events/sendEventReminders';
import { updateEvent } from '@reefcall/functions/events/updateEvent';

import { deliverEventChanges } from '../../support/eventChanges';
import { readCollection, seedDocument, seedRsvp, seedUser, type TestUser } from '../../support/seedDocuments';
import { buildDetails, createOccurrences, createServicesAt, NOW, readEvents } from './eventFixtures';

let organiser: TestUser;
let attendee: TestUser;
let event: DiveEvent;

beforeEach(async () => {
  [organiser, attendee] = await Promise.all([seedUser(), seedUser()]);
  [event] = await createOccurrences(organiser);
  await joinEvent(createServicesAt(NOW), attendee, { eventId: event.id });
});

function createServicesBeforeStart(hourCount: number, { startAt } = event) {
  return createServicesAt(startAt - hourCount * HOUR_MS);
}

async function readRemindedUserIds() {
  const notifications = await readCollection('notifications');
  return notifications.filter(({ type }) => type === 'event_reminder').map(({ userId }) => userId);
}

async function rescheduleEvent(date: string, services = createServicesAt(NOW)) {
  const details = buildDetails({ schedule: { start: `${date}T19:00`, end: `${date}T21:00` } });
  await updateEvent(services, organiser, { eventId: event.id, scope: 'occurrence', details });
  const [rescheduledEvent] = await readEvents();
  return rescheduledEvent;
}

describe('sendEventReminders', () => {
  it('sends nothing more than 24 hours before the start', async () => {
    await sendEventReminders(createServicesBeforeStart(24.01));

    expect(await readRemindedUserIds()).toEqual([]);
  });

  it('sends the local start time 24 hours before it', async () => {
    await sendEventReminders(createServicesBeforeStart(24));

    expect(await readCollection('notifications')).toMatchObject([
      {
        userId: attendee.id,
        title: 'Coming up: Pool night',
        body: 'Starts Tue 23 Mar, 19:00 local time at Lambeth pool.',
      },
    ]);
  });

  it('sets reminderSent', async () => {
    await sendEventReminders(createServicesBeforeStart(24));

    expect(await readCollection('rsvps')).toMatchObject([{ reminderSent: true }]);
  });

  it('pushes once when two runs overlap', async () => {
    const services = createServicesBeforeStart(24);

    await Promise.all([sendEventReminders(services), sendEventReminders(services)]);

    expect(services.pushSender.sentMessages).toHaveLength(1);
  });

  it('pushes once when a run was interrupted before it set reminderSent', async () => {
    const services = createServicesBeforeStart(24);
    await sendEventReminders(services);
    await seedRsvp(event, attendee.id, { reminderSent: false });

    await sendEventReminders(services);

    expect(services.pushSender.sentMessages).toHaveLength(1);
  });

  it('still sends when the job runs 20 hours late', async () => {
    await sendEventReminders(createServicesBeforeStart(4));

    expect(await readRemindedUserIds()).toEqual([attendee.id]);
  });

  it('sends nothing once the event has started', async () => {
    await sendEventReminders(createServicesBeforeStart(0));

    expect(await readRemindedUserIds()).toEqual([]);
  });

  it('reminds again after the event is postponed', async () => {
    await sendEventReminders(createServicesBeforeStart(24));
    const postponedEvent = await rescheduleEvent('2027-03-30', createServicesBeforeStart(23));
    await deliverEventChanges();

    await sendEventReminders(createServicesBeforeStart(24, postponedEvent));

    expect(await readRemindedUserIds()).toEqual([attendee.id, attendee.id]);
  });

  it('sends nothing for the old time before the trigger of a postponement has run', async () => {
    await rescheduleEvent('2027-03-30');

    await sendEventReminders(createServicesBeforeStart(24));

    expect(await readRemindedUserIds()).toEqual([]);
  });

  it('sends for an earlier time once a late trigger has run', async () => {
    const advancedEvent = await rescheduleEvent('2027-03-16');
    await sendEventReminders(createServicesBeforeStart(24, advancedEvent));
    await deliverEventChanges();

    await sendEventReminders(createServicesBeforeStart(23, advancedEvent));

    expect(await readRemindedUserIds()).toEqual([attendee.id]);
  });

  it('skips a user who left', async () => {
    await leaveEvent(createServicesAt(NOW), attendee, { eventId: event.id });

    await sendEventReminders(createServicesBeforeStart(24));

    expect(await readRemindedUserIds()).toEqual([]);
  });

  it('skips a user who joined less than 24 hours before the start', async () => {
    await joinEvent(createServicesBeforeStart(23), await seedUser(), { eventId: event.id });

    await sendEventReminders(createServicesBeforeStart(22));

    expect(await readRemindedUserIds()).toEqual([attendee.id]);
  });

  it.each([{ status: 'cancelled' }, { hidden: true }] as const)(
    'skips an event with %j',
    async (overrides) => {
      await seedDocument('events', { ...event, ...overrides });

      await sendEventReminders(createServicesBeforeStart(24));

      expect(await readRemindedUserIds()).toEqual([]);
    },
  );
});
