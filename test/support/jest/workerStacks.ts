import { range } from 'es-toolkit';

import type { Stoppable } from '../../../dev/launcher/backgroundProcess';
import { ensureEmulatorStack } from '../../../dev/launcher/emulatorStack';
import { getWorkerPortOffset } from '../workerPortOffset';

let stacks: Promise<Stoppable[]> | undefined;

export function getWorkerPortOffsets(workerCount: number) {
  return range(1, workerCount + 1).map((workerId) => getWorkerPortOffset(workerId));
}

/** Gives each of `workerCount` workers a running stack, once per run, and returns their port offsets. */
export async function ensureWorkerStacks(workerCount: number) {
  const portOffsets = getWorkerPortOffsets(workerCount);
  stacks ??= Promise.all(portOffsets.map(ensureEmulatorStack));
  await stacks;
  return portOffsets;
}

export async function stopWorkerStacks() {
  await Promise.all(((await stacks) ?? []).map((stack) => stack.stop()));
  stacks = undefined;
}
