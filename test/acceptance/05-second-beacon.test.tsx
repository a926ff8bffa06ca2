import { randomUUID } from 'node:crypto';

import { callFunction } from '@reefcall/app/src/api/callFunction';
import { createBeaconContract } from '@reefcall/core/beacons/contracts';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { readCollection, seedBeacon, seedSite, seedUser } from '../support/seedDocuments';
import { createTestClient } from '../support/testClient';

let user;
let site;

beforeEach(async () => {
  [user, site] = await Promise.all([seedUser(), seedSite()]);
  await seedBeacon({ userId: user.id, note: 'My first Beacon' });
});

it('shows the one-Beacon limit when the user tries to drop another', async () => {
  await renderApp({ user, url: `reefcall://site/${site.id}` });

  await pressButton('Drop Beacon here');

  expect(await screen.findByText(/Only one active Beacon is allowed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send Beacon' })).toBeDisabled();
});

it('shows the active Beacon on the map instead of Drop Beacon', async () => {
  await renderApp({ user });

  const button = await screen.findByRole('button', { name: /^Your Beacon/ });
  expect(screen.queryByRole('button', { name: 'Drop Beacon' })).toBeNull();
  fireEvent.press(button);

  expect(await screen.findByText('My first Beacon')).toBeOnTheScreen();
});

it('refuses a second Beacon on the server', async () => {
  const input = { requestId: randomUUID(), location: { siteId: site.id }, plannedAt: Date.now(), note: '' };

  const result = callFunction(await createTestClient(user), createBeaconContract, input);

  await expect(result).rejects.toMatchObject({ code: 'beacon_already_active' });
  expect(await readCollection('beacons')).toHaveLength(1);
});
