import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { type DevServer, spawnDevServer } from '../../dev/launcher/devServer';
import { ROOT_DIRECTORY } from '../../dev/launcher/paths';
import { waitUntilServing } from '../../dev/launcher/processes';

/** The addresses of the processes under test. */
export interface Stack {
  apiUrl: string;
  mailUrl: string;
  previewUrl: string;
  databaseUrl: string;
  /** The path of the dev server binary. */
  binaryPath: string;
}

export const SERVER_LOG_FILE = path.join(ROOT_DIRECTORY, 'test-results/server.log');

/** Passes `stack` from the global setup to the workers, which inherit its environment. */
export function publishStack(stack: Stack): void {
  process.env.FONDMAP_E2E_STACK = JSON.stringify(stack);
}

export function getStack(): Stack {
  const stackJson = process.env.FONDMAP_E2E_STACK;
  if (!stackJson) throw new Error('FONDMAP_E2E_STACK is not set: the global setup has not run');
  return JSON.parse(stackJson) as Stack;
}

/** Starts a dev server on free ports, with its output appended to `SERVER_LOG_FILE`. */
export async function startServer(
  binaryPath: string,
  databaseUrl: string,
  { skipsJobs = false } = {},
): Promise<DevServer> {
  mkdirSync(path.dirname(SERVER_LOG_FILE), { recursive: true });
  const logFile = openSync(SERVER_LOG_FILE, 'a');
  const server = await spawnDevServer({
    binaryPath,
    databaseUrl,
    skipsJobs,
    isMailQuiet: true,
    stdio: ['ignore', logFile, 'inherit'],
  });
  closeSync(logFile);
  await waitUntilServing(server.process, `${server.apiUrl}/health`);
  return server;
}
