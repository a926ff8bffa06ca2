import { searchSpeciesContract } from '@reefcall/core/sightings/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { requireActiveUser } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { defineWriteTrigger } from '../platform/defineTrigger';
import { deleteUnusedSightingPhotos } from './deleteUnusedSightingPhotos';
import { searchSpecies } from './searchSpecies';

export const sightingFunctions: AreaFunctions = {
  callables: [
    defineCallable({ contract: searchSpeciesContract, authorize: requireActiveUser, handler: searchSpecies }),
  ],
  triggers: [
    defineWriteTrigger({
      name: 'deleteUnusedSightingPhotos',
      collectionName: 'sightings',
      handler: deleteUnusedSightingPhotos,
    }),
  ],
};
