import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../dev/launcher/metro';
import { getRepositoryPath } from '../../scripts/repositoryPath';

export const PLATFORMS = ['ios', 'android'] as const;

const EXPORT_DIRECTORY = getRepositoryPath('app/dist');

/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Runs the Expo CLI on the production app and returns its stdout. */
async function runExpo(...args: string[]) {
  const { stdout } = await promisify(execFile)(EXPO_CLI_PATH, args, {
    cwd: getRepositoryPath('app'),
    // Jest's variables would otherwise change how Metro transforms the source.
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      NODE_ENV: 'production',
      EXPO_PUBLIC_USE_RN_FETCH: undefined,
      JEST_WORKER_ID: undefined,
    },
    maxBuffer: Infinity,
  });
  return stdout;
}

export async function exportPhoneBundles() {
  const platformArgs = PLATFORMS.map((platform) => `--platform=${platform}`);
  await runExpo(
    'export',
    ...platformArgs,
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    '--source-maps',
  );
}

/** Returns the path of the bundle that `exportPhoneBundles` wrote for `platform`. */
export function getBundlePath(platform: (typeof PLATFORMS)[number]) {
  const metadata = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(EXPORT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

/** Returns the native project files as the config plugins would write them. */
export async function introspectNativeConfig() {
  return JSON.parse(await runExpo('config', '--type=introspect', '--json'))._internal.modResults;
}
