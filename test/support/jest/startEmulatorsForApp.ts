import { resetStack } from '../../../dev/launcher/resetStack';
import { ensureWorkerStacks } from './workerStacks';

/** A stack that was already running may hold an old bundle, and data whose deletion would fire triggers. */
export default async function startEmulatorsForApp({ maxWorkers }: { maxWorkers: number }) {
  const reusedStacks = (await ensureWorkerStacks(maxWorkers)).filter(({ isReused }) => isReused);
  await Promise.all(reusedStacks.map(({ portOffset }) => resetStack(portOffset)));
}
