import type { AreaFunctions } from '../platform/areaFunctions';
import { defineJob } from '../platform/defineJob';
import { defineWriteTrigger } from '../platform/defineTrigger';
import { refreshMapTiles } from './refreshMapTiles';
import { updateMapTiles } from './updateMapTiles';

// Sites have no trigger, because an import writes thousands and then rebuilds the tiles once.
export const mapTileFunctions: AreaFunctions = {
  triggers: [
    defineWriteTrigger({
      name: 'updateBeaconTiles',
      collectionName: 'beacons',
      handler: (services, change) => updateMapTiles(services, 'beacons', change),
    }),
    defineWriteTrigger({
      name: 'updateEventTiles',
      collectionName: 'events',
      handler: (services, change) => updateMapTiles(services, 'events', change),
    }),
  ],
  jobs: [defineJob({ name: 'refreshMapTiles', intervalMinutes: 1, handler: refreshMapTiles })],
};
