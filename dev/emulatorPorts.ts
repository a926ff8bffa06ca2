/** Firebase treats a project id that starts with `demo-` as having no cloud resources. */
export const DEV_PROJECT_ID = 'demo-reefcall';

export function getStorageBucket(projectId: string): string {
  return `${projectId}.appspot.com`;
}

export const DEV_STORAGE_BUCKET = getStorageBucket(DEV_PROJECT_ID);

export type EmulatorPorts = {
  auth: number;
  firestore: number;
  functions: number;
  storage: number;
  hub: number;
  logging: number;
  firestoreWebsocket: number;
  eventarc: number;
  tasks: number;
  inspector: number;
};

const BASE_PORT = 9400;

export const PORTS_PER_STACK = 10;

/** Ports of one emulator stack. Stacks whose `portOffset` differs by `PORTS_PER_STACK` can run together. */
export function getEmulatorPorts(portOffset: number): EmulatorPorts {
  const firstPort = BASE_PORT + portOffset;
  return {
    auth: firstPort,
    firestore: firstPort + 1,
    functions: firstPort + 2,
    storage: firstPort + 3,
    hub: firstPort + 4,
    logging: firstPort + 5,
    firestoreWebsocket: firstPort + 6,
    eventarc: firstPort + 7,
    tasks: firstPort + 8,
    inspector: firstPort + 9,
  };
}
