import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { watch } from 'chokidar';
import { debounce } from 'es-toolkit';
import { onExit } from 'signal-exit';

import { getRepositoryPath } from '../../scripts/repositoryPath';
import { runCommand } from '../../scripts/runCommand';
import { getEmulatorAdminApp } from '../emulatorAdminApp';
import { createDevServerServices } from '../fakes/createDevServerServices';
import { startEmulatorStack } from '../launcher/emulatorStack';
import { reloadFunctions } from '../launcher/functionsEmulator';
import {
  ensurePreviewServer,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  getPreviewUrl,
  METRO_PORTS,
} from '../launcher/metro';
import { assertPortsFree, getPortOffset, LOOPBACK_HOST } from '../launcher/ports';
import { reseedStack } from '../launcher/reseedStack';
import { startScheduledJobs } from '../launcher/scheduledJobs';
import { getStackLogPath } from '../launcher/stackFiles';
import { TEST_LOGINS } from '../testLogins';

const FUNCTIONS_SOURCE_DIRECTORIES = ['core/src', 'functions/src', 'dev/fakes'];
const RELOAD_DEBOUNCE_MS = 300;

async function main(): Promise<void> {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const portOffset = getPortOffset('dev');
  await assertPortsFree({ "the phone's Metro": METRO_PORTS.phone });

  console.log('Starting the emulators and the browser preview…');
  const servers = await Promise.all([
    startEmulatorStack(portOffset, isLan ? '0.0.0.0' : LOOPBACK_HOST),
    ensurePreviewServer(),
  ]);

  console.log('Seeding…');
  await reseedStack(portOffset);
  startScheduledJobs(createDevServerServices(getEmulatorAdminApp(portOffset)));
  watchFunctionsSource(portOffset);
  printInstructions(portOffset, isLan);

  const exitCode = await runPhoneMetro(portOffset, isLan);
  await Promise.all(servers.map((server) => server.stop()));
  process.exit(exitCode);
}

function watchFunctionsSource(portOffset: number): void {
  const scheduleReload = debounce(() => {
    reloadFunctions(portOffset).catch((error: unknown) =>
      console.error(`Reloading the functions failed: ${String(error)}`),
    );
  }, RELOAD_DEBOUNCE_MS);
  const directories = FUNCTIONS_SOURCE_DIRECTORIES.map((directory) => getRepositoryPath(directory));
  watch(directories, { ignoreInitial: true }).on('all', () => scheduleReload());
}

function printInstructions(portOffset: number, isLan: boolean): void {
  const lanHint = isLan ? '' : ' For a real phone, run `npm run dev -- --lan`.';
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, password, description }) => `  ${email.padEnd(20)}${password}   ${description}`,
  );
  console.log(`
Browser preview   ${getPreviewUrl(portOffset)}
Phone             Open the development build and connect to Metro, below.${lanHint}
Functions log     ${getStackLogPath(portOffset)}

Test logins
${logins.join('\n')}

Press Ctrl-C to stop.
`);
}

/** Gives the terminal to Expo's interactive Metro server, and resolves with its exit code. */
async function runPhoneMetro(portOffset: number, isLan: boolean): Promise<number> {
  const metro = spawn(
    EXPO_CLI_PATH,
    ['start', '--dev-client', isLan ? '--lan' : '--localhost', `--port=${METRO_PORTS.phone}`],
    {
      cwd: getRepositoryPath('dev/phone'),
      env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PORT_OFFSET: String(portOffset) },
      stdio: 'inherit',
    },
  );
  onExit(() => void metro.kill());
  await once(metro, 'exit');
  return metro.exitCode ?? 0;
}

runCommand(main);
