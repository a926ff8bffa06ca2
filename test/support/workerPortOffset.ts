import { PORTS_PER_STACK } from '../../dev/emulatorPorts';
import { getPortOffset } from '../../dev/launcher/ports';

/** Equals `maxWorkers` in jest.config.js. */
const JEST_WORKER_COUNT = 2;

/** Each Jest worker has its own emulator stack. `workerId` starts at 1. */
export function getWorkerPortOffset(workerId = Number(process.env.JEST_WORKER_ID)) {
  return getPortOffset('test') + (workerId - 1) * PORTS_PER_STACK;
}

/** The browser tests run at the same time as Jest, so they use the stack after its last worker's. */
export function getBrowserPortOffset() {
  return getWorkerPortOffset(JEST_WORKER_COUNT + 1);
}
