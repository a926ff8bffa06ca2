import { once } from 'node:events';
import { connect } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Tests and benchmarks clear their data, so they use other ports than `npm run dev`, unless PORT_OFFSET is set. */
const DEFAULT_PORT_OFFSETS = { dev: 0, test: 10 };

export function getPortOffset(purpose: keyof typeof DEFAULT_PORT_OFFSETS): number {
  const setting = process.env.PORT_OFFSET;
  if (!setting) return DEFAULT_PORT_OFFSETS[purpose];
  if (!/^\d{0,3}0$/.test(setting)) {
    throw new Error(`PORT_OFFSET=${setting} must be a multiple of 10 from 0 to 9990.`);
  }
  return Number(setting);
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect({ host: 'localhost', port, autoSelectFamily: true });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it and try again.`);
    }
  }
}
