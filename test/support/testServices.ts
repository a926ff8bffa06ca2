import type { ServerServices } from '@reefcall/functions/services';

import { createDevServerServices } from '../../dev/fakes/createDevServerServices';
import { getTestAdminApp } from './testFirebase';

/** Returns the server's services on the emulators, with new fakes for everything outside Firebase. */
export function createTestServices<Overrides extends Partial<ServerServices>>(overrides?: Overrides) {
  return { ...createDevServerServices(getTestAdminApp()), ...overrides };
}
