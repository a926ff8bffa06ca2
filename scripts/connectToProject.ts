import { createProjectServices, type ProjectServices } from '@reefcall/functions/services';
import { type App, initializeApp } from 'firebase-admin/app';

/** The `parseArgs` options with which a staff command names its Firebase project. */
export const PROJECT_OPTIONS = { project: { type: 'string' }, bucket: { type: 'string' } } as const;

interface ProjectTarget {
  project?: string;
  /** The default is the project's default bucket. */
  bucket?: string;
}

async function connectToEmulators(): Promise<App> {
  // Imported here, so that a command against a real project loads nothing from dev/.
  const { getEmulatorAdminApp } = await import('../dev/emulatorAdminApp');
  const { getEmulatorPorts } = await import('../dev/emulatorPorts');
  const { getPortOffset, isPortInUse } = await import('../dev/launcher/ports');

  const portOffset = getPortOffset('dev');
  const port = getEmulatorPorts(portOffset).firestore;
  if (!(await isPortInUse(port))) {
    throw new Error(
      `No Firestore emulator listens on port ${port}. Start it with "npm run dev", or pass --project PROJECT_ID.`,
    );
  }
  return getEmulatorAdminApp(portOffset);
}

/** Connects to the local emulators, or with Application Default Credentials to `project` when it is named. */
export async function connectToProject({ project, bucket }: ProjectTarget): Promise<ProjectServices> {
  const app = project
    ? initializeApp({ projectId: project, storageBucket: bucket ?? `${project}.firebasestorage.app` })
    : await connectToEmulators();
  console.error(`Connected to ${project ? `project ${project}` : 'the local emulators'}`);
  return createProjectServices(app);
}
