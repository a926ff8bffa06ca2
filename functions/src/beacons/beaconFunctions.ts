import {
  cancelBeaconContract,
  createBeaconContract,
  joinBeaconContract,
  leaveBeaconContract,
} from '@reefcall/core/beacons/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { requireActiveUser } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { defineJob } from '../platform/defineJob';
import { defineWriteTrigger } from '../platform/defineTrigger';
import { cancelBeacon } from './cancelBeacon';
import { createBeacon } from './createBeacon';
import { expireBeacons } from './expireBeacons';
import { joinBeacon } from './joinBeacon';
import { leaveBeacon } from './leaveBeacon';
import { sendBeaconNotifications } from './sendBeaconNotifications';

const authorize = requireActiveUser;

export const beaconFunctions: AreaFunctions = {
  callables: [
    defineCallable({
      contract: createBeaconContract,
      authorize,
      rateLimit: 'beacons',
      handler: createBeacon,
    }),
    defineCallable({ contract: cancelBeaconContract, authorize, handler: cancelBeacon }),
    defineCallable({
      contract: joinBeaconContract,
      authorize,
      rateLimit: 'joinsAndLeaves',
      handler: joinBeacon,
    }),
    defineCallable({
      contract: leaveBeaconContract,
      authorize,
      rateLimit: 'joinsAndLeaves',
      handler: leaveBeacon,
    }),
  ],
  triggers: [
    defineWriteTrigger({
      name: 'sendBeaconNotifications',
      collectionName: 'beacons',
      handler: sendBeaconNotifications,
    }),
  ],
  jobs: [defineJob({ name: 'expireBeacons', intervalMinutes: 15, handler: expireBeacons })],
};
