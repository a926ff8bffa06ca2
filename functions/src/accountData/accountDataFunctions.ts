import { deleteAccountContract, exportAccountContract } from '@reefcall/core/accountData/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { requireAccount, requireIdToken } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { defineJob } from '../platform/defineJob';
import { defineCreateTrigger } from '../platform/defineTrigger';
import { deleteAccount } from './deleteAccount';
import { deleteOrphanedPhotos } from './deleteOrphanedPhotos';
import { deleteUserData, finishAccountRemovals } from './deleteUserData';
import { exportAccount } from './exportAccount';

export const accountDataFunctions: AreaFunctions = {
  callables: [
    defineCallable({ contract: deleteAccountContract, authorize: requireIdToken, handler: deleteAccount }),
    defineCallable({
      contract: exportAccountContract,
      authorize: requireAccount,
      rateLimit: 'exports',
      handler: exportAccount,
    }),
  ],
  triggers: [
    defineCreateTrigger({
      name: 'deleteUserData',
      collectionName: 'accountRemovals',
      handler: deleteUserData,
    }),
  ],
  jobs: [
    defineJob({ name: 'finishAccountRemovals', intervalMinutes: 15, handler: finishAccountRemovals }),
    defineJob({ name: 'deleteOrphanedPhotos', intervalMinutes: 60, handler: deleteOrphanedPhotos }),
  ],
};
