import { onSchedule } from 'firebase-functions/scheduler';

import type { ServerServices } from '../services';
import type { FunctionDefinition } from './functionDefinition';

const JOB_TIMEOUT_SECONDS = 540;

interface JobOptions {
  name: string;
  intervalMinutes: number;
  /** Can run late or twice, so it is idempotent and works in pages. */
  handler: (services: ServerServices) => Promise<void>;
}

export interface ScheduledJob extends FunctionDefinition, JobOptions {}

export function defineJob(options: JobOptions): ScheduledJob {
  const schedule = `every ${options.intervalMinutes} minutes`;
  return {
    ...options,
    createFunction: (services) =>
      onSchedule({ schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, () => options.handler(services)),
  };
}
