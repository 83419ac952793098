import type { ChildProcess, StdioOptions } from 'node:child_process';

import { getDatabaseName } from './database';
import { getDataDirectory } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { startProcess } from './processes';

interface DevServerOptions {
  /** The path of the `fondmap-dev` binary. */
  binaryPath: string;
  databaseUrl: string;
  host?: string;
  /** Ports that are left out are free ports. */
  apiPort?: number;
  mailPort?: number;
  osmFile?: string;
  /** Leaves an empty database empty. */
  skipsSeed?: boolean;
  /** Leaves the jobs to another server on the same database. */
  skipsJobs?: boolean;
  /** Keeps mail, which holds sign-in codes, out of the server's output. */
  isMailQuiet?: boolean;
  /** Replaces configuration variables of the server. */
  variables?: Record<string, string>;
  stdio?: StdioOptions;
}

export interface DevServer {
  process: ChildProcess;
  apiUrl: string;
  mailUrl: string;
}

/** Spawns the dev server. It answers `/health` after it has migrated and seeded the database. */
export async function spawnDevServer(options: DevServerOptions): Promise<DevServer> {
  const { binaryPath, databaseUrl, host = LOOPBACK_HOST, osmFile, skipsSeed, stdio } = options;
  const apiAddress = `${host}:${options.apiPort ?? (await findFreePort())}`;
  const mailAddress = `${LOOPBACK_HOST}:${options.mailPort ?? (await findFreePort())}`;
  const args = [
    `--api-address=${apiAddress}`,
    `--mail-address=${mailAddress}`,
    `--data-directory=${getDataDirectory(getDatabaseName(databaseUrl))}`,
    ...(osmFile ? [`--osm-file=${osmFile}`] : []),
    ...(skipsSeed ? ['--skip-seed'] : []),
    ...(options.skipsJobs ? ['--skip-jobs'] : []),
    ...(options.isMailQuiet ? ['--quiet-mail'] : []),
    ...Object.entries(options.variables ?? {}).map(([name, value]) => `--set=${name}=${value}`),
  ];
  return {
    process: startProcess(binaryPath, args, {
      env: { DATABASE_URL: databaseUrl },
      ...(stdio && { stdio }),
    }),
    apiUrl: `http://${apiAddress}`,
    mailUrl: `http://${mailAddress}`,
  };
}
