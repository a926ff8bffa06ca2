import { sendBeaconNotifications } from '@reefcall/functions/beacons/sendBeaconNotifications';
import { deleteQueryResults } from '@reefcall/functions/platform/paging';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getPositionAtDistance, seedAlertSubscriber } from '../support/beaconAlerts';
import { DEFAULT_POSITION } from '../support/buildDocuments';
import { setDevicePosition } from '../support/device/location';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { readCollection, seedBeacon } from '../support/seedDocuments';
import { waitForTriggers } from '../support/testFirebase';
import { createTestServices } from '../support/testServices';

let userA;
let userB;

beforeEach(async () => {
  userA = await seedAlertSubscriber(DEFAULT_POSITION, { displayName: 'Amira' });
  userB = await seedAlertSubscriber(getPositionAtDistance(DEFAULT_POSITION, 10));
  await seedAlertSubscriber(getPositionAtDistance(DEFAULT_POSITION, 40));
});

async function waitForAlerts() {
  await waitFor(async () => expect(await readCollection('notifications')).not.toEqual([]));
  await waitForTriggers();
}

it('alerts B at 10 km, and not C at 40 km, when A drops a Beacon in three taps', async () => {
  setDevicePosition(DEFAULT_POSITION);
  await renderApp({ user: userA });

  await pressButton('Drop Beacon');
  fireEvent.press(await screen.findByRole('radio', { name: 'My current position' }));
  await screen.findByRole('radio', { checked: true });
  await pressButton('Send Beacon');

  await screen.findByText('Live Beacon');
  await waitForAlerts();
  expect(await readCollection('notifications')).toMatchObject([{ userId: userB.id, type: 'beacon_nearby' }]);
});

it('sends a push to B only', async () => {
  const services = createTestServices();
  const beacon = await seedBeacon({ userId: userA.id });
  // The emulator's PushSender is in another process, so its alerts are deleted and the trigger runs here.
  await waitForAlerts();
  await deleteQueryResults(services.collections.notifications);

  await sendBeaconNotifications(services, { before: null, after: beacon });

  expect(services.pushSender.sentMessages).toMatchObject([
    { userIds: [userB.id], payload: { title: 'Amira is diving near you' } },
  ]);
});

it("shows the alert on B's phone while the app is open", async () => {
  const app = await renderApp({ user: userB });
  app.notifications.permission = 'granted';
  await screen.findByRole('button', { name: 'Drop Beacon' });

  const beacon = await seedBeacon({ userId: userA.id });

  await waitFor(() =>
    expect(app.notifications.presented).toMatchObject([
      { title: 'Amira is diving near you', target: { type: 'beacon', id: beacon.id } },
    ]),
  );
});
