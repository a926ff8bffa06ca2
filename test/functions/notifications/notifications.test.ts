import { DAY_MS } from '@reefcall/core/time/durations';
import { deleteExpiredNotifications } from '@reefcall/functions/notifications/deleteExpiredNotifications';
import { registerPushToken } from '@reefcall/functions/notifications/registerPushToken';
import { sendNotifications } from '@reefcall/functions/notifications/sendNotifications';
import * as logger from 'firebase-functions/logger';

import { readCollection, readDocument, seedBlock, seedUser } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

jest.mock('firebase-functions/logger');

const ALL_SETTINGS_ON = { beaconReplies: true, eventUpdates: true, eventReminders: true };
const ALL_SETTINGS_OFF = { beaconReplies: false, eventUpdates: false, eventReminders: false };

function buildRequest(recipientIds, overrides = {}) {
  return {
    recipientIds,
    deduplicationKey: 'key',
    actorId: null,
    type: 'event_changed',
    title: 'Club night has changed',
    body: 'It starts at a new time.',
    target: null,
    ...overrides,
  };
}

async function readRecipientIds() {
  return (await readCollection('notifications')).map((notification) => notification.userId);
}

describe('sendNotifications', () => {
  it('skips a missing user and a repeated id', async () => {
    const { id } = await seedUser();

    await sendNotifications(createTestServices(), buildRequest([id, 'removed', id]));

    expect(await readRecipientIds()).toEqual([id]);
  });

  it('notifies again only for another deduplicationKey', async () => {
    const { id } = await seedUser();

    for (const deduplicationKey of ['first', 'first', 'second']) {
      await sendNotifications(createTestServices(), buildRequest([id], { deduplicationKey }));
    }

    expect(await readRecipientIds()).toEqual([id, id]);
  });

  it.each([
    ['beacon_joined', 'beaconReplies'],
    ['event_cancelled', 'eventUpdates'],
    ['event_reminder', 'eventReminders'],
  ])('skips type=%s when %s is off', async (type, setting) => {
    const { id } = await seedUser({ notificationSettings: { ...ALL_SETTINGS_ON, [setting]: false } });

    await sendNotifications(createTestServices(), buildRequest([id], { type }));

    expect(await readRecipientIds()).toEqual([]);
  });

  it('sends a moderation decision despite settings and blocks', async () => {
    const { id } = await seedUser({ notificationSettings: ALL_SETTINGS_OFF });
    await seedBlock(id, 'moderator');

    await sendNotifications(createTestServices(), buildRequest([id], { type: 'content_removed' }));

    expect(await readRecipientIds()).toEqual([id]);
  });

  it('stores the notification when there is no PushSender', async () => {
    const { id } = await seedUser();

    await sendNotifications(createTestServices({ pushSender: null }), buildRequest([id]));

    expect(await readRecipientIds()).toEqual([id]);
  });

  it('logs a PushSender failure and keeps the notification', async () => {
    const { id } = await seedUser();
    const pushSender = { send: () => Promise.reject(new Error('Vendor outage')) };

    await sendNotifications(createTestServices({ pushSender }), buildRequest([id]));

    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(await readRecipientIds()).toEqual([id]);
  });
});

describe('deleteExpiredNotifications', () => {
  it.each([
    [29, 1],
    [30, 0],
  ])('after %d days leaves %d notifications', async (dayCount, expectedCount) => {
    await sendNotifications(createTestServices(), buildRequest([(await seedUser()).id]));

    await deleteExpiredNotifications(
      createTestServices({ getCurrentTime: () => Date.now() + dayCount * DAY_MS }),
    );

    expect(await readRecipientIds()).toHaveLength(expectedCount);
  });
});

describe('registerPushToken', () => {
  it('registers the stored token when the trigger carries an older one', async () => {
    const services = createTestServices();
    const user = await seedUser({ pushToken: 'current' });

    await registerPushToken(services, { before: null, after: { ...user, pushToken: 'outdated' } });

    expect(services.pushSender.tokensByUserId.get(user.id)).toBe('current');
  });

  it('registers null for a removed account', async () => {
    const services = createTestServices();

    await registerPushToken(services, { before: { id: 'removed', pushToken: 'token' }, after: null });

    expect(services.pushSender.tokensByUserId.get('removed')).toBeNull();
  });

  it('removes the token from the previous user of the device', async () => {
    const previousUser = await seedUser({ pushToken: 'token' });
    const user = await seedUser({ pushToken: 'token' });

    await registerPushToken(createTestServices(), { before: { ...user, pushToken: null }, after: user });

    expect(await readDocument('users', previousUser.id)).toMatchObject({ pushToken: null });
    expect(await readDocument('users', user.id)).toMatchObject({ pushToken: 'token' });
  });
});
