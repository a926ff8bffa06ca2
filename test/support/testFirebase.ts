import { retry } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getEmulatorAdminApp } from '../../dev/emulatorAdminApp';
import { DEV_PROJECT_ID } from '../../dev/emulatorPorts';
import { clearEmulatorData } from '../../dev/launcher/clearEmulatorData';
import { runWithoutTriggers, waitForQueuedFunctions } from '../../dev/launcher/functionsEmulator';
import { getWorkerPortOffset } from './workerPortOffset';

const MAX_CLEAR_RETRY_COUNT = 5;

let projectId = DEV_PROJECT_ID;

/** The Functions emulator serves only `DEV_PROJECT_ID`, so no trigger fires in any other project. */
export function selectProjectWithoutTriggers() {
  projectId = `${DEV_PROJECT_ID}-server`;
}

export function getTestProjectId() {
  return projectId;
}

export function getTestAdminApp() {
  return getEmulatorAdminApp(getWorkerPortOffset(), projectId);
}

export function getTestFirestore() {
  return getFirestore(getTestAdminApp());
}

export function getTestAuth() {
  return getAuth(getTestAdminApp());
}

export function clearTestData() {
  return clearEmulatorData(getWorkerPortOffset(), projectId);
}

/** Runs `seedData` with the triggers disabled. It takes seconds, so it suits only bulk data. */
export function seedWithoutTriggers<Result>(seedData: () => Promise<Result>) {
  return projectId === DEV_PROJECT_ID ? runWithoutTriggers(getWorkerPortOffset(), seedData) : seedData();
}

/** Resolves once the Functions emulator has run the triggers that it has received. */
export function waitForTriggers() {
  return waitForQueuedFunctions(getWorkerPortOffset());
}

/** Clearing fires delete triggers, and a trigger's transaction can hold a lock that the clearing needs. */
export async function clearDataAndTriggers() {
  await retry(() => waitForTriggers().then(clearTestData), {
    retries: MAX_CLEAR_RETRY_COUNT,
    shouldRetry: (error) => String(error).includes('Transaction lock timeout'),
  });
  await waitForTriggers();
}
