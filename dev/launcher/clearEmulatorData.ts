import { getEmulatorPorts, getStorageBucket } from '../emulatorPorts';
import { sendEmulatorRequest } from './sendEmulatorRequest';

/** Deletes every document, Auth user and Storage object of `projectId` from the stack on `portOffset`. */
export async function clearEmulatorData(portOffset: number, projectId: string): Promise<void> {
  const ports = getEmulatorPorts(portOffset);
  await Promise.all([
    sendEmulatorRequest(
      ports.firestore,
      'DELETE',
      `/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    ),
    sendEmulatorRequest(ports.auth, 'DELETE', `/emulator/v1/projects/${projectId}/accounts`),
    sendEmulatorRequest(ports.storage, 'DELETE', `/b/${getStorageBucket(projectId)}/o`),
  ]);
}
