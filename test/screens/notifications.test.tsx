import { getGeohash } from '@reefcall/core/geo/position';
import { HOUR_MS } from '@reefcall/core/time/durations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { FakeNotificationService } from '../../dev/fakes/fakeNotificationService';
import { seedAlertSubscriber } from '../support/beaconAlerts';
import { buildNotification, DEFAULT_POSITION } from '../support/buildDocuments';
import { confirmDialog } from '../support/confirmDialog';
import { deviceLocation, setDevicePosition } from '../support/device/location';
import { setAppState } from '../support/device/systemEvents';
import { layOutMap } from '../support/map';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import {
  readCollection,
  readDocument,
  seedBeacon,
  seedBlock,
  seedDocuments,
  seedNotification,
  seedUser,
} from '../support/seedDocuments';

const PROFILE_URL = 'reefcall://profile';

let user;
let notifications;

beforeEach(async () => {
  user = await seedUser();
  notifications = Object.assign(new FakeNotificationService(), { permission: 'granted' });
});

async function launchApp(services = {}) {
  await renderApp({ user, url: PROFILE_URL, services: { notifications, ...services } });
  await screen.findByRole('button', { name: /^Notifications/ });
}

async function openInbox(services?) {
  await launchApp(services);
  await pressButton(/^Notifications/);
}

async function openSettings(services?) {
  await openInbox(services);
  await pressButton('Notification settings');
}

function waitForAccount(expected) {
  return waitFor(async () => expect(await readDocument('users', user.id)).toMatchObject(expected));
}

function waitUntilAllRead() {
  return waitFor(async () =>
    expect((await readCollection('notifications')).filter(({ readAt }) => readAt === null)).toEqual([]),
  );
}

async function seedBeaconAlert() {
  const beacon = await seedBeacon({ note: 'Room for two more' });
  return seedNotification({
    userId: user.id,
    title: 'Amira is diving near you',
    target: { type: 'beacon', id: beacon.id },
  });
}

describe('the inbox', () => {
  it('counts unread notifications on the bell and the app icon, without those from a blocked user', async () => {
    await seedBlock(user.id, 'blocked');
    await seedDocuments(
      'notifications',
      [{}, {}, { readAt: Date.now() }, { actorId: 'blocked' }].map((fields) =>
        buildNotification({ userId: user.id, ...fields }),
      ),
    );

    await launchApp();

    await screen.findByRole('button', { name: 'Notifications, 2 unread' });
    await waitFor(() => expect(notifications.badgeCount).toBe(2));
  });

  it('opens the target of a row and marks it read', async () => {
    await seedBeaconAlert();
    await openInbox();

    await pressButton(/^Unread · Amira is diving near you/);

    await screen.findByText('Room for two more');
    await waitUntilAllRead();
  });

  it('marks all as read, beyond the loaded page', async () => {
    await seedDocuments(
      'notifications',
      range(45).map(() => buildNotification({ userId: user.id })),
    );
    await openInbox();

    fireEvent.press(await screen.findByText('Mark all as read'));

    await waitUntilAllRead();
    await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/).length).toBe(0));
  });

  it('adds a notification that arrives while it is open', async () => {
    await openInbox();
    await screen.findByText('No notifications yet');

    await seedNotification({ userId: user.id, title: 'Jonas is in' });

    expect(await screen.findByText('Jonas is in')).toBeOnTheScreen();
  });
});

describe('system notifications', () => {
  async function receiveNotification(fields) {
    const expectedCount = notifications.badgeCount + 1;
    await seedNotification({ userId: user.id, ...fields });
    await waitFor(() => expect(notifications.badgeCount).toBe(expectedCount));
  }

  it('presents each arrival in the foreground once', async () => {
    await launchApp();

    await receiveNotification({ title: 'First' });
    await receiveNotification({ title: 'Second' });

    expect(notifications.presented).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
  });

  it.each([
    ['was sent before the launch', { createdAt: Date.now() - HOUR_MS }],
    ['is an event reminder, which the phone schedules itself', { type: 'event_reminder' }],
  ])('does not present one that %s', async (_description, fields) => {
    await launchApp();

    await receiveNotification(fields);

    expect(notifications.presented).toEqual([]);
  });

  it('leaves an arrival in the background to push', async () => {
    await launchApp();

    await setAppState('background');
    await receiveNotification({});
    await setAppState('active');

    expect(notifications.presented).toEqual([]);
  });

  it('opens the target of the tap that launched the app, and marks it read', async () => {
    notifications.emitTap(await seedBeaconAlert());

    await renderApp({ user, services: { notifications } });

    await screen.findByText('Room for two more');
    await waitUntilAllRead();
  });

  it('opens the inbox for a tap with no target', async () => {
    await launchApp();

    act(() => notifications.emitTap({ target: null }));

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });
});

describe('the permission and the push token', () => {
  it('stores the token once the user allows notifications', async () => {
    notifications.permission = 'undetermined';
    await openSettings();

    fireEvent.press(await screen.findByText('Allow'));

    await waitForAccount({ pushToken: notifications.pushToken });
  });

  it("links to the phone's Settings after a denial", async () => {
    notifications.permission = 'denied';
    const services = { openSettings: jest.fn() };
    await openSettings(services);

    fireEvent.press(await screen.findByText('Settings'));

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the token from the account and the phone at sign-out', async () => {
    const { pushToken } = notifications;
    await launchApp();
    await waitForAccount({ pushToken });

    await pressButton('Settings');
    await pressButton('Sign out');
    await confirmDialog('Sign out');

    await waitForAccount({ pushToken: null });
    await waitFor(() => expect(notifications.pushToken).not.toBe(pushToken));
  });
});

describe('settings', () => {
  async function toggleSwitch(name) {
    fireEvent.press(await screen.findByRole('switch', { name, disabled: false }));
  }

  it('stores only the approximate position when Beacon alerts are turned on', async () => {
    deviceLocation.position = { lat: 27.85731, lng: 34.30419 };
    await openSettings();

    await toggleSwitch('Beacon alerts');

    await waitForAccount({
      beaconAlerts: true,
      lastLat: 27.86,
      lastLng: 34.3,
      geohash: getGeohash({ lat: 27.86, lng: 34.3 }),
    });
  });

  it('leaves Beacon alerts off when the location permission is denied', async () => {
    deviceLocation.promptResponse = 'denied';
    await openSettings();

    await toggleSwitch('Beacon alerts');

    await screen.findByText(/Location is off/);
    expect(await readDocument('users', user.id)).toMatchObject({ beaconAlerts: false });
  });

  it('erases the position when Beacon alerts are turned off, also for a suspended user', async () => {
    user = await seedAlertSubscriber(DEFAULT_POSITION, { suspended: true });
    await openSettings();

    await toggleSwitch('Beacon alerts');

    await waitForAccount({ beaconAlerts: false, lastLat: null, lastLng: null, geohash: null });
  });

  it('refreshes the position when the app returns to the foreground', async () => {
    user = await seedAlertSubscriber(DEFAULT_POSITION);
    setDevicePosition(DEFAULT_POSITION);
    await launchApp();

    await setAppState('background');
    setDevicePosition({ lat: 35.98811, lng: 14.32895 });
    await setAppState('active');

    await waitForAccount({ lastLat: 35.98, lastLng: 14.32 });
  });

  it('turns off one kind of notification', async () => {
    await openSettings();

    await toggleSwitch('Beacon replies');

    await waitForAccount({
      notificationSettings: { beaconReplies: false, eventUpdates: true, eventReminders: true },
    });
  });
});

describe('the offer of Beacon alerts on the map', () => {
  it('turns alerts on', async () => {
    await renderApp({ user });
    await layOutMap();

    await pressButton('Turn on alerts');

    await waitForAccount({ beaconAlerts: true });
  });

  it('closes without a permission prompt after Not now', async () => {
    await renderApp({ user });
    await layOutMap();

    await pressButton('Not now');

    expect(screen.queryByText('Hear about dives near you')).toBeNull();
    expect(deviceLocation.promptCount).toBe(0);
  });
});
