import { DAY_MS } from '@reefcall/core/time/durations';
import { screen } from '@testing-library/react-native';

import { failRequests } from '../support/device/network';
import { findButton, getEventUrl } from '../support/events';
import { openOwnEvent } from '../support/openOwnEvent';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { readCollection, seedEvent, seedUser, type TestUser } from '../support/seedDocuments';

let user: TestUser;

beforeEach(async () => {
  user = await seedUser();
});

async function buyBoost() {
  await pressButton('Boost');
  await pressButton('Buy Boost');
}

it('labels the event Boosted after a purchase', async () => {
  await openOwnEvent(user);

  await buyBoost();

  expect(await screen.findByText('Boosted')).toBeOnTheScreen();
});

it.each(['cancelled', 'refused'] as const)('creates no Boost from a %s purchase', async (status) => {
  const { app } = await openOwnEvent(user);
  app.purchases.status = status;

  await buyBoost();

  await screen.findByText(/You haven’t been charged/);
  expect(await readCollection('boosts')).toEqual([]);
});

it('offers no payment while a Boost is active', async () => {
  await openOwnEvent(user, { boostedUntil: Date.now() + DAY_MS });

  await pressButton('Boost');

  expect(await screen.findByText('This event is already Boosted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy Boost' })).toBeNull();
});

it('shows the boost_unavailable message when there is no store', async () => {
  await renderApp({
    user,
    url: getEventUrl(await seedEvent({ organiserId: user.id })),
    services: { purchases: null },
  });

  await pressButton('Boost');

  expect(await screen.findByText('Boosts are not on sale yet.')).toBeOnTheScreen();
});

it('redeems an interrupted purchase on the next start', async () => {
  const { event, app } = await openOwnEvent(user);
  failRequests(/redeemBoost/);
  await buyBoost();
  await findButton('Finish Boost');

  await app.restartApp({ url: getEventUrl(event), isOffline: false });

  expect(await screen.findByText('Boosted')).toBeOnTheScreen();
});

it('finishes an interrupted purchase without a second payment', async () => {
  const { app } = await openOwnEvent(user);
  failRequests(/redeemBoost/);
  await buyBoost();
  await findButton('Finish Boost');
  await app.goOnline();

  await pressButton('Finish Boost');

  await screen.findByText('Boosted');
  expect(app.purchases.transactionIds).toHaveLength(1);
});
