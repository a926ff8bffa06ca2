import { getEmulatorPorts, getStorageBucket } from '../emulatorPorts';
import { LOOPBACK_HOST } from './ports';

/** Deletes every document, Auth user and Storage object of `projectId` from the stack on `portOffset`. */
export async function clearEmulatorData(portOffset: number, projectId: string): Promise<void> {
  const ports = getEmulatorPorts(portOffset);
  await Promise.all([
    deleteResource(ports.firestore, `/emulator/v1/projects/${projectId}/databases/(default)/documents`),
    deleteResource(ports.auth, `/emulator/v1/projects/${projectId}/accounts`),
    deleteResource(ports.storage, `/b/${getStorageBucket(projectId)}/o`),
  ]);
}

async function deleteResource(port: number, resourcePath: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${port}${resourcePath}`;
  const response = await fetch(url, { method: 'DELETE' });
  const body = await response.text();
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}: ${body}`);
}
