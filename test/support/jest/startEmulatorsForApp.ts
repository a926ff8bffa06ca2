import { DEV_PROJECT_ID } from '../../../dev/emulatorPorts';
import { clearEmulatorData } from '../../../dev/launcher/clearEmulatorData';
import { assertFunctionsLoaded, runWithoutTriggers } from '../../../dev/launcher/functionsEmulator';
import { bundleDevFunctions } from '../../../dev/launcher/stackFiles';
import { ensureWorkerStacks } from './workerStacks';

/** A stack that was already running may hold an old bundle, and data whose deletion would fire triggers. */
async function resetStack(portOffset: number) {
  await bundleDevFunctions(portOffset);
  await runWithoutTriggers(portOffset, () => clearEmulatorData(portOffset, DEV_PROJECT_ID));
  assertFunctionsLoaded(portOffset);
}

export default async function startEmulatorsForApp({ maxWorkers }: { maxWorkers: number }) {
  const portOffsets = await ensureWorkerStacks(maxWorkers);
  await Promise.all(portOffsets.map(resetStack));
}
