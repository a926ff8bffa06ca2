import { createProfileContract } from '@reefcall/core/users/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { requireIdToken } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { defineWriteTrigger } from '../platform/defineTrigger';
import { createProfile } from './createProfile';
import { deleteReplacedAvatar } from './deleteReplacedAvatar';

export const accountFunctions: AreaFunctions = {
  callables: [
    defineCallable({ contract: createProfileContract, authorize: requireIdToken, handler: createProfile }),
  ],
  triggers: [
    defineWriteTrigger({
      name: 'deleteReplacedAvatar',
      collectionName: 'profiles',
      handler: deleteReplacedAvatar,
    }),
  ],
};
