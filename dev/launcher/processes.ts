import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';
import { SetupError } from './script';

const POLL_INTERVAL_MS = 200;
const STOP_TIMEOUT_MS = 10_000;

/** Spawns `command` in the repository root. `options.env` is added to this process's environment. */
export function startProcess(
  command: string,
  args: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): ChildProcess {
  return spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

function createExitError(child: ChildProcess): SetupError {
  const [command = '', ...args] = child.spawnargs;
  const commandLine = [path.basename(command), ...args].join(' ');
  return new SetupError(`\`${commandLine}\` exited with ${child.exitCode ?? child.signalCode}.`);
}

export async function waitForExit(child: ChildProcess): Promise<void> {
  if (isRunning(child)) await once(child, 'exit');
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await waitForExit(child);
  if (child.exitCode !== 0) throw createExitError(child);
}

/** Resolves once `url` answers with a 2xx status. Rejects if `child` exits first. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<void> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw createExitError(child);
}

/** Sends SIGTERM, then SIGKILL after `STOP_TIMEOUT_MS`. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await waitForExit(child);
  clearTimeout(killTimer);
}
