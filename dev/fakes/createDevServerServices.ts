import { createProjectServices, type ServerServices } from '@reefcall/functions/services';
import type { App } from 'firebase-admin/app';

import { createFakeConditionsSource } from './fakeConditionsSource';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier';
import { createFakePushSender, type FakePushSender } from './fakePushSender';
import { createFakeSpeciesSource } from './fakeSpeciesSource';

export interface DevServerServices extends ServerServices {
  pushSender: FakePushSender;
}

/** Returns the server's services for `app`, with a fake for each service outside Firebase. */
export function createDevServerServices(app: App): DevServerServices {
  return {
    ...createProjectServices(app),
    conditionsSource: createFakeConditionsSource(),
    pushSender: createFakePushSender(),
    purchaseVerifier: createFakePurchaseVerifier(),
    speciesSource: createFakeSpeciesSource(),
  };
}
