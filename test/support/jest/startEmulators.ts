import { ensureWorkerStacks } from './workerStacks';

export default async function startEmulators({ maxWorkers }: { maxWorkers: number }) {
  await ensureWorkerStacks(maxWorkers);
}
