import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reefcall/core/time/durations';
import { consumeRateLimit } from '@reefcall/functions/platform/rateLimit';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../support/buildDocuments';
import { confirmDialog } from '../support/confirmDialog';
import { deviceLocation, setDevicePosition } from '../support/device/location';
import { failRequests } from '../support/device/network';
import { pickDateTime } from '../support/pickDateTime';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import {
  readCollection,
  readDocument,
  seedBeacon,
  seedBlock,
  seedSite,
  seedUser,
} from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

let user;

beforeEach(async () => {
  user = await seedUser();
});

describe('Drop Beacon', () => {
  async function openFormAtSite() {
    const site = await seedSite({ name: 'Jackson Reef' });
    const app = await renderApp({ user, url: `reefcall://site/${site.id}` });
    await pressButton('Drop Beacon here');
    await screen.findByRole('radio', { name: 'Jackson Reef', checked: true });
    return app;
  }

  it('saves a nearby site, a picked time and a note', async () => {
    const site = await seedSite({ name: 'Jackson Reef' });
    const plannedAt = Date.now() + 20 * HOUR_MS;
    setDevicePosition(DEFAULT_POSITION);
    await renderApp({ user });

    await pressButton('Drop Beacon');
    fireEvent.press(await screen.findByRole('radio', { name: 'Jackson Reef' }));
    await pickDateTime(/^Planned time/, plannedAt);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Dawn dive');
    await pressButton('Send Beacon');

    await screen.findByText('Live Beacon');
    expect(await readCollection('beacons')).toMatchObject([
      { siteId: site.id, plannedAt, note: 'Dawn dive' },
    ]);
  });

  it('shows the safety notice before the first Beacon', async () => {
    await renderApp({ user: await seedUser({ safetyAcknowledgedAt: null }) });

    await pressButton('Drop Beacon');
    await pressButton(/^I understand/);

    expect(await screen.findByRole('button', { name: 'Send Beacon' })).toBeOnTheScreen();
  });

  it('asks for the notification permission only after the drop', async () => {
    const app = await openFormAtSite();
    expect(app.notifications.promptCount).toBe(0);

    await pressButton('Send Beacon');

    await waitFor(() => expect(app.notifications.promptCount).toBe(1));
  });

  it('asks for a location when the permission is denied and no site is chosen', async () => {
    deviceLocation.promptResponse = 'denied';
    await renderApp({ user });
    await pressButton('Drop Beacon');

    fireEvent.press(await screen.findByRole('radio', { name: 'My current position' }));
    await screen.findByRole('button', { name: 'Settings' });
    await pressButton('Send Beacon');

    expect(await screen.findByText('Choose a site or your current position')).toBeOnTheScreen();
  });

  it('rejects a time more than 24 hours ahead', async () => {
    await openFormAtSite();

    await pickDateTime(/^Planned time/, Date.now() + DAY_MS + HOUR_MS);
    await pressButton('Send Beacon');

    expect(await screen.findByText('Choose a time in the next 24 hours')).toBeOnTheScreen();
  });

  it('names the daily limit and keeps the note', async () => {
    await consumeRateLimit(createTestServices(), { limitName: 'beacons', userId: user.id, requestCount: 5 });
    await openFormAtSite();

    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'One more');
    await pressButton('Send Beacon');

    await screen.findByText(/You can drop 5 Beacons a day/);
    expect(screen.getByDisplayValue('One more')).toBeOnTheScreen();
  });

  it('opens the Beacon when the server stored it and the reply was lost', async () => {
    const app = await openFormAtSite();
    app.loseNextReply('createBeacon');

    await pressButton('Send Beacon');

    await screen.findByText('Live Beacon');
    expect(await readCollection('beacons')).toHaveLength(1);
  });
});

describe('the Beacon screen', () => {
  async function openBeacon(overrides = {}) {
    const author = await seedUser({ displayName: 'Amira', profile: { certification: 'Rescue Diver' } });
    const beacon = await seedBeacon({ userId: author.id, ...overrides });
    return { beacon, app: await renderApp({ user, url: `reefcall://beacon/${beacon.id}` }) };
  }

  it('shows the author, the location and the time left', async () => {
    await openBeacon({ createdAt: Date.now() - 150 * MINUTE_MS });

    for (const text of ['Amira', 'Rescue Diver (self-stated)', 'Approximate area', 'Ends in 21 h']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('names the joiners without a blocked one', async () => {
    const joiners = await Promise.all(
      ['Jonas', 'Blocked', 'Sofia'].map((displayName) => seedUser({ displayName })),
    );
    await seedBlock(joiners[1].id, user.id);

    await openBeacon({ joinerIds: joiners.map(({ id }) => id) });

    expect(await screen.findByText('Jonas and Sofia are in')).toBeOnTheScreen();
  });

  it("notifies the author after I'm in", async () => {
    const { beacon } = await openBeacon();

    await pressButton("I'm in");

    await screen.findByText('You are in');
    await waitFor(async () =>
      expect(await readCollection('notifications')).toMatchObject([
        { userId: beacon.userId, type: 'beacon_joined' },
      ]),
    );
  });

  it('reverts a reply when the request fails', async () => {
    await openBeacon();
    failRequests(/joinBeacon/);

    await pressButton("I'm in");

    await screen.findByText(/Can.t reach Reefcall/);
    expect(await screen.findByRole('button', { name: "I'm in" })).toBeOnTheScreen();
  });

  it('removes the user after Undo', async () => {
    const { beacon } = await openBeacon({ joinerIds: [user.id] });

    await pressButton('Undo');

    await screen.findByText(/Nobody is in yet/);
    await waitFor(async () =>
      expect(await readDocument('beacons', beacon.id)).toMatchObject({ joinerIds: [] }),
    );
  });

  it('lets the author cancel after a confirmation', async () => {
    const { beacon } = await openBeacon({ userId: user.id });

    await pressButton('Cancel Beacon');
    await confirmDialog('Cancel Beacon');

    await screen.findByText('Cancelled');
    await waitFor(async () =>
      expect(await readDocument('beacons', beacon.id)).toMatchObject({ status: 'cancelled' }),
    );
  });

  it('offers no reply to an expired but unswept Beacon', async () => {
    await openBeacon({ createdAt: Date.now() - DAY_MS });

    await screen.findByText('Ended');
    expect(screen.queryByRole('button', { name: "I'm in" })).toBeNull();
  });

  it('shows the author that a hidden Beacon was removed', async () => {
    await openBeacon({ userId: user.id, hidden: true });

    expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
  });

  it('shows other users that a hidden Beacon is unavailable', async () => {
    await openBeacon({ hidden: true });

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });

  it('offers Report in its menu', async () => {
    await openBeacon();

    await pressButton('More options');

    expect(await screen.findByText(/^Report Beacon/)).toBeOnTheScreen();
  });
});
