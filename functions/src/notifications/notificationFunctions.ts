import type { AreaFunctions } from '../platform/areaFunctions';
import { defineJob } from '../platform/defineJob';
import { defineWriteTrigger } from '../platform/defineTrigger';
import { deleteExpiredNotifications } from './deleteExpiredNotifications';
import { registerPushToken } from './registerPushToken';

export const notificationFunctions: AreaFunctions = {
  triggers: [
    defineWriteTrigger({ name: 'registerPushToken', collectionName: 'users', handler: registerPushToken }),
  ],
  jobs: [
    defineJob({
      name: 'deleteExpiredNotifications',
      intervalMinutes: 60,
      handler: deleteExpiredNotifications,
    }),
  ],
};
