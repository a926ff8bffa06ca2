import { readFile } from 'node:fs/promises';

import { getRepositoryPath } from '../../scripts/repositoryPath';
import { DEV_PROJECT_ID, getEmulatorPorts } from '../emulatorPorts';
import { clearEmulatorData } from './clearEmulatorData';
import { assertFunctionsLoaded, runWithoutTriggers } from './functionsEmulator';
import { sendEmulatorRequest } from './sendEmulatorRequest';
import { bundleDevFunctions } from './stackFiles';

/** Gives a running stack the current rules and functions, and no data but what `seedData` writes. */
export async function resetStack(portOffset: number, seedData?: () => Promise<void>): Promise<void> {
  await Promise.all([uploadRules(portOffset), bundleDevFunctions(portOffset)]);
  await runWithoutTriggers(portOffset, async () => {
    await clearEmulatorData(portOffset, DEV_PROJECT_ID);
    await seedData?.();
  });
  assertFunctionsLoaded(portOffset);
}

/** The CLI watches the rules too, but it can read the file while an editor has it truncated. */
export async function uploadRules(portOffset: number): Promise<void> {
  const content = await readFile(getRepositoryPath('firestore.rules'), 'utf8');
  const path = `/emulator/v1/projects/${DEV_PROJECT_ID}:securityRules`;
  await sendEmulatorRequest(getEmulatorPorts(portOffset).firestore, 'PUT', path, {
    rules: { files: [{ content }] },
  });
}
