import { setGlobalOptions } from 'firebase-functions/options';

import { accountDataFunctions } from './accountData/accountDataFunctions';
import { accountFunctions } from './accounts/accountFunctions';
import { beaconFunctions } from './beacons/beaconFunctions';
import { conditionsFunctions } from './conditions/conditionsFunctions';
import { eventFunctions } from './events/eventFunctions';
import { groupFunctions } from './groups/groupFunctions';
import { mapTileFunctions } from './mapTiles/mapTileFunctions';
import { moderationFunctions } from './moderation/moderationFunctions';
import { notificationFunctions } from './notifications/notificationFunctions';
import type { AreaFunctions } from './platform/areaFunctions';
import type { Callable } from './platform/defineCallable';
import type { ScheduledJob } from './platform/defineJob';
import { reviewFunctions } from './reviews/reviewFunctions';
import type { ServerServices } from './services';
import { sightingFunctions } from './sightings/sightingFunctions';
import { siteFunctions } from './sites/siteFunctions';

/** Per function. It caps the cost of a traffic spike. */
const MAX_INSTANCES = 10;

const AREAS: AreaFunctions[] = [
  accountDataFunctions,
  accountFunctions,
  beaconFunctions,
  conditionsFunctions,
  eventFunctions,
  groupFunctions,
  mapTileFunctions,
  moderationFunctions,
  notificationFunctions,
  reviewFunctions,
  sightingFunctions,
  siteFunctions,
];

export const CALLABLES: Callable[] = AREAS.flatMap((area) => area.callables ?? []);
export const SCHEDULED_JOBS: ScheduledJob[] = AREAS.flatMap((area) => area.jobs ?? []);
const TRIGGERS = AREAS.flatMap((area) => area.triggers ?? []);

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(services: ServerServices): Record<string, unknown> {
  setGlobalOptions({ maxInstances: MAX_INSTANCES, memory: '512MiB' });
  const definitions = [...CALLABLES, ...TRIGGERS, ...SCHEDULED_JOBS];
  return Object.fromEntries(definitions.map(({ name, createFunction }) => [name, createFunction(services)]));
}
