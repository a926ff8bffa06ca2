import {
  createReportContract,
  resolveReportContract,
  undoResolutionContract,
} from '@reefcall/core/moderation/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { requireActiveUser, requireModerator } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { defineCreateTrigger, defineWriteTrigger } from '../platform/defineTrigger';
import { createReport } from './createReport';
import { handleCaseWrite } from './handleCaseWrite';
import { resolveReport } from './resolveReport';
import { separateBlockedUsers } from './separateBlockedUsers';
import { undoResolution } from './undoResolution';

export const moderationFunctions: AreaFunctions = {
  callables: [
    defineCallable({
      contract: createReportContract,
      authorize: requireActiveUser,
      rateLimit: 'reports',
      handler: createReport,
    }),
    defineCallable({ contract: resolveReportContract, authorize: requireModerator, handler: resolveReport }),
    defineCallable({
      contract: undoResolutionContract,
      authorize: requireModerator,
      handler: undoResolution,
    }),
  ],
  triggers: [
    defineWriteTrigger({ name: 'handleCaseWrite', collectionName: 'reportCases', handler: handleCaseWrite }),
    defineCreateTrigger({
      name: 'separateBlockedUsers',
      collectionName: 'blocks',
      handler: separateBlockedUsers,
    }),
  ],
};
