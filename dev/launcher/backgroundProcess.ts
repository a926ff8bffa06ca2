import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { onExit } from 'signal-exit';

import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 240_000;

export type Stoppable = { stop: () => Promise<void> };

type BackgroundProcessOptions = {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logPath: string;
  isReady: () => boolean | Promise<boolean>;
};

/** Starts a child process, which never outlives this one, and resolves once `isReady` is true. */
export async function startBackgroundProcess(options: BackgroundProcessOptions): Promise<Stoppable> {
  const { name, command, args, cwd, env, logPath, isReady } = options;
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', logFile, logFile],
    // Keeps Ctrl-C from signalling the child twice: on a second signal the Firebase CLI orphans Java.
    detached: true,
  });
  closeSync(logFile);
  const exit = once(child, 'exit');
  const removeExitHandler = onExit(() => void child.kill());

  await waitUntil(
    `${name} is ready (see ${logPath})`,
    () => {
      const exitReason = child.exitCode ?? child.signalCode;
      if (exitReason !== null) throw new Error(`${name} exited with ${exitReason}. See ${logPath}.`);
      return isReady();
    },
    START_TIMEOUT_MS,
  );

  return {
    stop: async () => {
      removeExitHandler();
      child.kill();
      await exit;
    },
  };
}
