import { DAY_MS, SECOND_MS } from '@reefcall/core/time/durations';

import { DEFAULT_POSITION } from '../support/buildDocuments';
import { layOutMap, moveMapCamera, waitForPins } from '../support/map';
import { renderApp } from '../support/renderApp';
import { readDocument, seedBeacon } from '../support/seedDocuments';

const NEARBY_POSITION = { ...DEFAULT_POSITION, lat: DEFAULT_POSITION.lat + 0.02 };

describe('Acceptance check 4: Beacon expiry', () => {
  it('omits a Beacon that was created 24 hours ago after a reload', async () => {
    const [oldBeacon, newBeacon] = await Promise.all([seedBeacon(), seedBeacon(NEARBY_POSITION)]);
    const app = await renderApp();
    await moveMapCamera(DEFAULT_POSITION);
    await waitForPins('beacon', [oldBeacon, newBeacon]);
    await app.goOffline();
    await seedBeacon({ id: oldBeacon.id, createdAt: Date.now() - DAY_MS });

    await app.restartApp({ isOffline: false });
    await layOutMap();

    await waitForPins('beacon', [newBeacon]);
  });

  it('removes a Beacon from the open map at expiresAt, before the sweep', async () => {
    const newBeacon = await seedBeacon(NEARBY_POSITION);
    await renderApp();
    await moveMapCamera(DEFAULT_POSITION);
    await waitForPins('beacon', [newBeacon]);

    const expiringBeacon = await seedBeacon({ createdAt: Date.now() - DAY_MS + 6 * SECOND_MS });
    await waitForPins('beacon', [newBeacon, expiringBeacon]);

    await waitForPins('beacon', [newBeacon]);
    expect(await readDocument('beacons', expiringBeacon.id)).toMatchObject({ status: 'active' });
  });
});
