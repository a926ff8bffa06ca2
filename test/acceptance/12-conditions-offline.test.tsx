import { rebuildMapTiles } from '@reefcall/functions/mapTiles/rebuildMapTiles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failRequests } from '../support/device/network';
import { moveMapCamera, pressPin, waitForPins } from '../support/map';
import { renderApp } from '../support/renderApp';
import { seedSite } from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

const UNAVAILABLE_TEXT = 'Conditions unavailable – retry';

async function openSiteInAirplaneMode() {
  const site = await seedSite({ name: 'Test Reef' });
  await rebuildMapTiles(createTestServices(), [site.geohash]);
  const app = await renderApp();
  await moveMapCamera(site);
  await waitForPins('site', [site]);
  await app.goOffline();
  await pressPin('site', { id: site.id });
  return app;
}

describe('Acceptance check 12: conditions offline', () => {
  it('shows the unavailable card for a site with no cached conditions', async () => {
    await openSiteInAirplaneMode();

    expect(await screen.findByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('heading', { name: 'Test Reef' })).toBeOnTheScreen());
  });

  it('loads the conditions when the connection returns', async () => {
    const app = await openSiteInAirplaneMode();
    await screen.findByText(UNAVAILABLE_TEXT);

    await app.goOnline();

    expect(await screen.findByText('At the surface')).toBeOnTheScreen();
  });

  it('loads the conditions on retry after a failed request', async () => {
    const site = await seedSite();
    failRequests(/getConditions/);
    const app = await renderApp({ url: `reefcall://site/${site.id}` });
    await screen.findByText(UNAVAILABLE_TEXT);
    await app.goOnline();

    fireEvent.press(screen.getByText(UNAVAILABLE_TEXT));

    expect(await screen.findByText('At the surface')).toBeOnTheScreen();
  });
});
