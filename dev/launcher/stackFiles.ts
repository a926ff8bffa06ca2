import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { mapValues, pick } from 'es-toolkit';

import devConfig from '../../firebase.dev.json';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { getRepositoryPath } from '../../scripts/repositoryPath';
import { getEmulatorPorts } from '../emulatorPorts';

/** Each stack has its own directory for its generated configuration, functions bundle and logs. */
export function getStackPath(portOffset: number, ...segments: string[]): string {
  return getRepositoryPath('.emulators', String(portOffset), ...segments);
}

export function getStackLogPath(portOffset: number): string {
  return getStackPath(portOffset, 'emulators.log');
}

export function readStackLog(portOffset: number): string {
  return readFileSync(getStackLogPath(portOffset), 'utf8');
}

/** Returns whether the stack's bundle changed. */
export function bundleDevFunctions(portOffset: number): Promise<boolean> {
  return bundleFunctions('dev/functions/index.ts', getStackPath(portOffset, devConfig.functions.source));
}

/** Writes firebase.dev.json, completed with the stack's addresses, to the stack's directory. */
export async function writeStackConfig(portOffset: number, host: string): Promise<void> {
  const ports = getEmulatorPorts(portOffset);
  const cliPorts = pick(ports, ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks']);
  const config = {
    ...devConfig,
    firestore: { rules: getRepositoryPath(devConfig.firestore.rules) },
    emulators: {
      ...devConfig.emulators,
      ...mapValues(cliPorts, (port) => ({ host, port })),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    },
  };
  await writeFile(getStackPath(portOffset, 'firebase.json'), JSON.stringify(config, null, 2));
}
