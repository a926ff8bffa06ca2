import { DEV_PROJECT_ID, getEmulatorPorts } from '../emulatorPorts';
import { LOOPBACK_HOST } from './ports';
import { bundleDevFunctions, getStackLogPath, readStackLog } from './stackFiles';

type BackendList = {
  backends: { functionTriggers: { name: string; region: string; httpsTrigger?: object }[] }[];
};

/** The emulator keeps running when the functions fail to load, and reports that only in its log. */
export function assertFunctionsLoaded(portOffset: number): void {
  const log = readStackLog(portOffset);
  if (
    log.lastIndexOf('Failed to load function definition') > log.lastIndexOf('Loaded functions definitions')
  ) {
    throw new Error(`The functions failed to load. See ${getStackLogPath(portOffset)}.`);
  }
}

/** Rebundles the functions of a running stack and, if they changed, has the emulator load them again. */
export async function reloadFunctions(portOffset: number): Promise<void> {
  if (await bundleDevFunctions(portOffset)) {
    // The hub answers this request after it has reloaded all function definitions.
    const hubOrigin = `http://${LOOPBACK_HOST}:${getEmulatorPorts(portOffset).hub}`;
    await fetch(`${hubOrigin}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  }
  assertFunctionsLoaded(portOffset);
}

/**
 * Resolves once the functions runtime has started and has run every trigger queued so far.
 * The emulator serves requests in sequence, so it answers a CORS preflight only after them.
 */
export async function waitForQueuedFunctions(portOffset: number): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${getEmulatorPorts(portOffset).functions}`;
  const { backends } = (await (await fetch(`${origin}/backends`)).json()) as BackendList;
  const callable = backends
    .flatMap((backend) => backend.functionTriggers)
    .find((entry) => entry.httpsTrigger);
  if (!callable) return;
  await fetch(`${origin}/${DEV_PROJECT_ID}/${callable.region}/${callable.name}`, { method: 'OPTIONS' });
}
