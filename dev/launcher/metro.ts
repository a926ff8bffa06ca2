import { getRepositoryPath } from '../../scripts/repositoryPath';
import { startBackgroundProcess, type Stoppable } from './backgroundProcess';
import { assertPortsFree, isPortInUse, LOOPBACK_HOST } from './ports';

export const METRO_PORTS = { phone: 8081, preview: 8082 };

export const PREVIEW_ORIGIN = `http://${LOOPBACK_HOST}:${METRO_PORTS.preview}`;

const PREVIEW_DIRECTORY = getRepositoryPath('dev/browser');

export const EXPO_CLI_PATH = getRepositoryPath('node_modules/.bin/expo');

/** Bundling needs neither an Expo account nor a network. */
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_OFFLINE: '1' };

/** Returns the address of `path` in the browser preview, connected to the stack on `portOffset`. */
export function getPreviewUrl(portOffset: number, path = '/'): string {
  const url = new URL(path, PREVIEW_ORIGIN);
  if (portOffset !== 0) url.searchParams.set('portOffset', String(portOffset));
  return url.href;
}

/** Reuses the preview's Metro server, or starts one. `stop` leaves a reused server running. */
export async function ensurePreviewServer(): Promise<Stoppable> {
  if (await isPreviewServerRunning()) return { stop: () => Promise.resolve() };
  await assertPortsFree({ "the preview's Metro": METRO_PORTS.preview });

  return startBackgroundProcess({
    name: "The preview's Metro server",
    command: EXPO_CLI_PATH,
    args: ['start', '--localhost', `--port=${METRO_PORTS.preview}`],
    cwd: PREVIEW_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
    logPath: getRepositoryPath('dev/browser/.expo/metro.log'),
    isReady: () => isPortInUse(METRO_PORTS.preview),
  });
}

/** False when the port belongs to another program, or to the preview of another checkout. */
async function isPreviewServerRunning(): Promise<boolean> {
  if (!(await isPortInUse(METRO_PORTS.preview))) return false;
  const { headers } = await fetch(`${PREVIEW_ORIGIN}/status`);
  return decodeURI(headers.get('X-React-Native-Project-Root') ?? '') === PREVIEW_DIRECTORY;
}
