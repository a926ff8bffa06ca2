import { getEmulatorAdminApp } from '../emulatorAdminApp';
import { DEV_PROJECT_ID } from '../emulatorPorts';
import { createDevServerServices } from '../fakes/createDevServerServices';
import { seedDevData } from '../seed';
import { clearEmulatorData } from './clearEmulatorData';
import { runWithoutTriggers } from './functionsEmulator';

/** Replaces all data of the stack on `portOffset` with the seed, which writes its own derived fields. */
export function reseedStack(portOffset: number): Promise<void> {
  return runWithoutTriggers(portOffset, async () => {
    await clearEmulatorData(portOffset, DEV_PROJECT_ID);
    await seedDevData(createDevServerServices(getEmulatorAdminApp(portOffset)));
  });
}
