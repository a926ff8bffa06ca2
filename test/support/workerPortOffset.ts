import { PORTS_PER_STACK } from '../../dev/emulatorPorts';
import { getPortOffset } from '../../dev/launcher/ports';

/** Each Jest worker has its own emulator stack. `workerId` starts at 1. */
export function getWorkerPortOffset(workerId = Number(process.env.JEST_WORKER_ID)) {
  return getPortOffset('test') + (workerId - 1) * PORTS_PER_STACK;
}
