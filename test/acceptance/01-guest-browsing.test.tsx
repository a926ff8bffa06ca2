import { rebuildMapTiles } from '@reefcall/functions/mapTiles/rebuildMapTiles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { submitSignIn } from '../support/authForm';
import { DEFAULT_POSITION } from '../support/buildDocuments';
import { findButton } from '../support/events';
import { moveMapCamera, waitForPins } from '../support/map';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import { readCollection, seedBeacon, seedEvent, seedSite, seedUser } from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

describe('Acceptance check 1: guest browsing', () => {
  it('shows a guest the pins of sites, Beacons and events', async () => {
    const [site, beacon, event] = await Promise.all([seedSite(), seedBeacon(), seedEvent()]);
    await rebuildMapTiles(createTestServices(), [site.geohash]);
    await renderApp();

    await moveMapCamera(DEFAULT_POSITION);

    await waitForPins('site', [site]);
    await waitForPins('beacon', [beacon]);
    await waitForPins('event', [event]);
  });

  it('opens sign-in when a guest taps Join on an event from the list', async () => {
    const event = await seedEvent();
    await renderApp();

    fireEvent.press(await screen.findByRole('tab', { name: 'Events' }));
    fireEvent.press(await screen.findByTestId(`event-card-${event.id}`));
    await pressButton('Join');

    expect(await screen.findByText('Sign in to join this event')).toBeOnTheScreen();
  });

  it('completes the join after sign-in and the safety notice', async () => {
    const [event, user] = await Promise.all([seedEvent(), seedUser({ safetyAcknowledgedAt: null })]);
    await renderApp({ url: `reefcall://event/${event.id}` });

    await pressButton('Join');
    await submitSignIn(user);
    await pressButton('I understand');

    expect(await findButton('Leave')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readCollection('rsvps')).toMatchObject([
        { eventId: event.id, userId: user.id, status: 'going' },
      ]),
    );
  });
});
