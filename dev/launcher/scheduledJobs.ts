import { MINUTE_MS } from '@reefcall/core/time/durations';
import { SCHEDULED_JOBS } from '@reefcall/functions/createFunctions';
import type { ServerServices } from '@reefcall/functions/services';

/** Runs every scheduled job once a minute, because the Functions emulator ignores schedules. */
export function startScheduledJobs(services: ServerServices): void {
  setInterval(() => {
    for (const { name, handler } of SCHEDULED_JOBS) {
      handler(services).catch((error: unknown) => console.error(`Scheduled job ${name} failed:`, error));
    }
  }, MINUTE_MS);
}
