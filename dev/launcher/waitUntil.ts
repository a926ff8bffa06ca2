import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 100;

/** Polls `isSatisfied` until it is true. Rejects, naming `description`, after `timeoutMs`. */
export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
