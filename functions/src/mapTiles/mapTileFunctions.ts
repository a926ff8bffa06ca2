import type { AreaFunctions } from '../platform/areaFunctions';
import { defineJob } from '../platform/defineJob';
import { defineWriteTrigger } from '../platform/defineTrigger';
import { refreshMapTiles, updateMapTiles, updateSiteTiles } from './updateMapTiles';

export const mapTileFunctions: AreaFunctions = {
  triggers: [
    defineWriteTrigger({ name: 'updateBeaconTiles', collectionName: 'beacons', handler: updateMapTiles }),
    defineWriteTrigger({ name: 'updateEventTiles', collectionName: 'events', handler: updateMapTiles }),
    defineWriteTrigger({ name: 'updateSiteTiles', collectionName: 'sites', handler: updateSiteTiles }),
  ],
  jobs: [defineJob({ name: 'refreshMapTiles', intervalMinutes: 1, handler: refreshMapTiles })],
};
