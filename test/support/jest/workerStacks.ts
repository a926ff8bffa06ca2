import { range } from 'es-toolkit';

import type { Stoppable } from '../../../dev/launcher/backgroundProcess';
import { ensureEmulatorStack, isStackRunning } from '../../../dev/launcher/emulatorStack';
import { getWorkerPortOffset } from '../workerPortOffset';

type WorkerStack = Stoppable & { portOffset: number; isReused: boolean };

let stacks: Promise<WorkerStack[]> | undefined;

export function getWorkerPortOffsets(workerCount: number) {
  return range(1, workerCount + 1).map((workerId) => getWorkerPortOffset(workerId));
}

async function ensureWorkerStack(portOffset: number) {
  const isReused = await isStackRunning(portOffset);
  return { ...(await ensureEmulatorStack(portOffset)), portOffset, isReused };
}

/** Gives each of `workerCount` workers a running stack, once per run. */
export function ensureWorkerStacks(workerCount: number) {
  stacks ??= Promise.all(getWorkerPortOffsets(workerCount).map(ensureWorkerStack));
  return stacks;
}

export async function stopWorkerStacks() {
  await Promise.all(((await stacks) ?? []).map((stack) => stack.stop()));
  stacks = undefined;
}
