import {
  getConditionsContract,
  getCurrentConditionsContract,
  getTidesContract,
} from '@reefcall/core/conditions/contracts';

import type { AreaFunctions } from '../platform/areaFunctions';
import { allowGuests } from '../platform/authorization';
import { defineCallable } from '../platform/defineCallable';
import { getConditions } from './getConditions';
import { getCurrentConditions } from './getCurrentConditions';
import { getTides } from './getTides';

export const conditionsFunctions: AreaFunctions = {
  callables: [
    defineCallable({ contract: getConditionsContract, authorize: allowGuests, handler: getConditions }),
    defineCallable({
      contract: getCurrentConditionsContract,
      authorize: allowGuests,
      handler: getCurrentConditions,
    }),
    defineCallable({ contract: getTidesContract, authorize: allowGuests, handler: getTides }),
  ],
};
