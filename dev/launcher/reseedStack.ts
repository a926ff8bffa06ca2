import { getEmulatorAdminApp } from '../emulatorAdminApp';
import { createDevServerServices } from '../fakes/createDevServerServices';
import { seedDevData } from '../seed';
import { resetStack } from './resetStack';

/** Replaces all data of the stack with the seed. No trigger fires: the seed writes its own derived fields. */
export function reseedStack(portOffset: number): Promise<void> {
  return resetStack(portOffset, () => seedDevData(createDevServerServices(getEmulatorAdminApp(portOffset))));
}
