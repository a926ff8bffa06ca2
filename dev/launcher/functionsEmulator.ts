import { DEV_PROJECT_ID, getEmulatorPorts } from '../emulatorPorts';
import { sendEmulatorRequest } from './sendEmulatorRequest';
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
  if (await bundleDevFunctions(portOffset)) await setTriggersEnabled(portOffset, true);
  assertFunctionsLoaded(portOffset);
}

/** Runs `action` so that none of its writes fires a trigger. */
export async function runWithoutTriggers<Result>(
  portOffset: number,
  action: () => Promise<Result>,
): Promise<Result> {
  await setTriggersEnabled(portOffset, false);
  try {
    return await action();
  } finally {
    await setTriggersEnabled(portOffset, true);
    await waitForQueuedFunctions(portOffset);
  }
}

/** Enabling the triggers also reloads the bundle, and the hub answers when that is complete. */
export async function setTriggersEnabled(portOffset: number, isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  await sendEmulatorRequest(getEmulatorPorts(portOffset).hub, 'PUT', `/functions/${action}`);
}

/**
 * Resolves once the functions runtime has started and has run every trigger queued so far.
 * The emulator serves requests in sequence, so it answers a CORS preflight only after them.
 */
export async function waitForQueuedFunctions(portOffset: number): Promise<void> {
  const port = getEmulatorPorts(portOffset).functions;
  const { backends } = JSON.parse(await sendEmulatorRequest(port, 'GET', '/backends')) as BackendList;
  const callable = backends
    .flatMap((backend) => backend.functionTriggers)
    .find((entry) => entry.httpsTrigger);
  if (!callable) return;
  await sendEmulatorRequest(port, 'OPTIONS', `/${DEV_PROJECT_ID}/${callable.region}/${callable.name}`);
}
