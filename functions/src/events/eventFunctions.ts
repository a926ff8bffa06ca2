import {
  cancelEventContract,
  createEventContract,
  joinEventContract,
  leaveEventContract,
  redeemBoostContract,
  updateEventContract,
} from '@reefcall/core/events/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { requireActiveUser } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { defineJob } from '../platform/defineJob';
import { defineCreateTrigger } from '../platform/defineTrigger';
import { cancelEvent } from './cancelEvent';
import { createEvent } from './createEvent';
import { notifyEventChange } from './eventChanges';
import { joinEvent } from './joinEvent';
import { leaveEvent } from './leaveEvent';
import { redeemBoost } from './redeemBoost';
import { sendEventReminders } from './sendEventReminders';
import { updateEvent } from './updateEvent';

const authorize = requireActiveUser;

export const eventFunctions: AreaFunctions = {
  callables: [
    defineCallable({
      contract: joinEventContract,
      authorize,
      rateLimit: 'joinsAndLeaves',
      handler: joinEvent,
    }),
    defineCallable({
      contract: leaveEventContract,
      authorize,
      rateLimit: 'joinsAndLeaves',
      handler: leaveEvent,
    }),
    defineCallable({ contract: createEventContract, authorize, rateLimit: 'events', handler: createEvent }),
    defineCallable({ contract: updateEventContract, authorize, handler: updateEvent }),
    defineCallable({ contract: cancelEventContract, authorize, handler: cancelEvent }),
    defineCallable({ contract: redeemBoostContract, authorize, handler: redeemBoost }),
  ],
  triggers: [
    defineCreateTrigger({
      name: 'notifyEventChange',
      collectionName: 'eventChanges',
      handler: notifyEventChange,
    }),
  ],
  jobs: [defineJob({ name: 'sendEventReminders', intervalMinutes: 5, handler: sendEventReminders })],
};
