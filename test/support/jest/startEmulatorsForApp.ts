import { reloadFunctions } from '../../../dev/launcher/functionsEmulator';
import { ensureWorkerStacks } from './workerStacks';

/** App tests call the deployed functions, so a stack that was already running gets the current source. */
export default async function startEmulatorsForApp({ maxWorkers }: { maxWorkers: number }) {
  const portOffsets = await ensureWorkerStacks(maxWorkers);
  await Promise.all(portOffsets.map(reloadFunctions));
}
