import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEV_PROJECT_ID, getEmulatorPorts } from '../emulatorPorts';
import { startStorageServer } from '../storage/storageServer';
import { startBackgroundProcess, type Stoppable } from './backgroundProcess';
import { assertFunctionsLoaded } from './functionsEmulator';
import { assertPortsFree, isPortInUse, LOOPBACK_HOST } from './ports';
import { findExecutable } from './prerequisites';
import {
  bundleDevFunctions,
  getStackLogPath,
  getStackPath,
  readStackLog,
  writeStackConfig,
} from './stackFiles';
import { waitUntil } from './waitUntil';

const READY_TIMEOUT_MS = 120_000;

/** Starts the Auth, Firestore and Functions emulators and the Storage server on the ports of `portOffset`. */
export async function startEmulatorStack(portOffset: number, host = LOOPBACK_HOST): Promise<Stoppable> {
  const firebasePath = findExecutable('The Firebase CLI', 'firebase');
  findExecutable('Java', 'java');
  const ports = getEmulatorPorts(portOffset);
  await assertPortsFree(ports);

  await bundleDevFunctions(portOffset);
  await writeStackConfig(portOffset, host);
  // The CLI writes one hub locator file per project id to TMPDIR, and every stack has the same project id.
  const temporaryDirectory = path.join(tmpdir(), `reefcall-emulators-${portOffset}`);
  await mkdir(temporaryDirectory, { recursive: true });

  const storageServer = await startStorageServer(host, ports.storage);
  const emulators = await startBackgroundProcess({
    name: 'The Firebase CLI',
    command: firebasePath,
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      // Runs all functions in one process. By default each concurrent request starts its own.
      `--inspect-functions=${ports.inspector}`,
    ],
    cwd: getStackPath(portOffset),
    env: {
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FIREBASE_STORAGE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.storage}`,
      FUNCTIONS_DISCOVERY_TIMEOUT: '90',
      JAVA_TOOL_OPTIONS: '-Xms256m -Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
      METADATA_SERVER_DETECTION: 'none',
      TMPDIR: temporaryDirectory,
      // Each load of the functions runs `npm view`, which blocks the CLI for 10 s without a network.
      npm_config_offline: 'true',
    },
    logPath: getStackLogPath(portOffset),
    isReady: () => isStackReady(portOffset),
  });
  assertFunctionsLoaded(portOffset);

  return {
    stop: async () => {
      await emulators.stop();
      await storageServer.stop();
    },
  };
}

/** Reuses the stack that runs on `portOffset`, or starts one. `stop` leaves a reused stack running. */
export async function ensureEmulatorStack(portOffset: number): Promise<Stoppable> {
  if (!(await isStackRunning(portOffset))) return startEmulatorStack(portOffset);

  await waitUntil('the emulators are ready', () => isStackReady(portOffset), READY_TIMEOUT_MS);
  return { stop: () => Promise.resolve() };
}

export function isStackRunning(portOffset: number): Promise<boolean> {
  return isPortInUse(getEmulatorPorts(portOffset).storage);
}

function isStackReady(portOffset: number): boolean {
  return readStackLog(portOffset).includes('All emulators ready');
}
