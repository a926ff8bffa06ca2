import { deleteSiteContract, saveSiteContract } from '@reefcall/core/sites/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { requireActiveUser } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { deleteSite } from './deleteSite';
import { saveSite } from './saveSite';

export const siteFunctions: AreaFunctions = {
  callables: [
    defineCallable({
      contract: saveSiteContract,
      authorize: requireActiveUser,
      rateLimit: ({ siteId }) => (siteId === null ? 'sites' : null),
      handler: saveSite,
    }),
    defineCallable({ contract: deleteSiteContract, authorize: requireActiveUser, handler: deleteSite }),
  ],
};
