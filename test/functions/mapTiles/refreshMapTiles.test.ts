import { DAY_MS } from '@reefcall/core/time/durations';
import { rebuildAllMapTiles } from '@reefcall/functions/mapTiles/rebuildAllMapTiles';
import { refreshMapTiles } from '@reefcall/functions/mapTiles/refreshMapTiles';

import { readRootDocuments } from '../../support/mapTiles';
import { seedBeacon, seedEvent, seedSite } from '../../support/seedDocuments';
import { createTestServices } from '../../support/testServices';

const services = createTestServices();

describe('refreshMapTiles', () => {
  function refreshAt(time) {
    return refreshMapTiles(createTestServices({ getCurrentTime: () => time }));
  }

  it('removes a Beacon at expiresAt', async () => {
    const [beacon, site] = await Promise.all([seedBeacon(), seedSite()]);
    await rebuildAllMapTiles(services);

    await refreshAt(beacon.expiresAt);

    expect(await readRootDocuments()).toMatchObject([{ id: site.id }]);
  });

  it('moves a series to its next date at endAt', async () => {
    const firstDate = await seedEvent({ seriesId: 'series' });
    const secondDate = await seedEvent({ seriesId: 'series', startAt: firstDate.startAt + 7 * DAY_MS });
    await rebuildAllMapTiles(services);

    await refreshAt(firstDate.endAt);

    expect(await readRootDocuments()).toMatchObject([{ id: secondDate.id }]);
  });
});
