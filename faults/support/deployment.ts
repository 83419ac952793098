import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { getBinaryPath } from '../../dev/launcher/cargo';
import type { CleanupStack } from '../../dev/launcher/cleanup';
import { connectToDatabase } from '../../dev/launcher/database';
import { type DevServer, spawnDevServer } from '../../dev/launcher/devServer';
import { startProcess, waitForExit, waitUntilServing } from '../../dev/launcher/processes';
import { FaultProxy } from './faultProxy';
import { PostgresCluster } from './postgresCluster';

const DEV_SERVER_PATH = getBinaryPath('fondmap-dev');
const STAND_INS_PATH = getBinaryPath('fondmap-stand-ins');

interface StandInUrls {
  s3Url: string;
  smtpUrl: string;
  mailUrl: string;
}

async function startStandIns(directory: string, cleanup: CleanupStack): Promise<StandInUrls> {
  cleanup.add(() => rm(directory, { recursive: true, force: true }));
  const child = startProcess(STAND_INS_PATH, [directory], { stdio: ['ignore', 'pipe', 'inherit'] });
  cleanup.add(() => killProcess(child));
  if (!child.stdout) throw new Error('fondmap-stand-ins has no stdout pipe');
  const [line] = await once(createInterface(child.stdout), 'line');
  return JSON.parse(line) as StandInUrls;
}

export function killProcess(child: DevServer['process']): Promise<void> {
  child.kill('SIGKILL');
  return waitForExit(child);
}

/** One test's PostgreSQL, S3 and SMTP servers. API processes reach each through a proxy. */
export class Deployment {
  private constructor(
    readonly postgres: PostgresCluster,
    readonly proxies: Record<'database' | 's3' | 'smtp', FaultProxy>,
    readonly mailUrl: string,
    readonly outputDirectory: string,
    private readonly cleanup: CleanupStack,
  ) {}

  static async start(outputDirectory: string, cleanup: CleanupStack): Promise<Deployment> {
    mkdirSync(outputDirectory, { recursive: true });
    const postgres = await PostgresCluster.create();
    cleanup.add(() => postgres.destroy());
    await postgres.start();
    const standIns = await startStandIns(path.join(outputDirectory, 's3'), cleanup);
    const proxies = {
      database: await FaultProxy.start(postgres.getDatabaseUrl()),
      s3: await FaultProxy.start(standIns.s3Url),
      smtp: await FaultProxy.start(standIns.smtpUrl),
    };
    for (const proxy of Object.values(proxies)) cleanup.add(() => proxy.stop());
    return new Deployment(postgres, proxies, standIns.mailUrl, outputDirectory, cleanup);
  }

  /** Starts an API process with its workers. All of them log to one `server.log`. */
  async startServer(options: { apiPort?: number; databaseUrl?: string } = {}): Promise<DevServer> {
    const logFile = openSync(path.join(this.outputDirectory, 'server.log'), 'a');
    const server = await spawnDevServer({
      binaryPath: DEV_SERVER_PATH,
      databaseUrl: this.proxies.database.url,
      skipsSeed: true,
      variables: { S3_ENDPOINT: this.proxies.s3.url, SMTP_URL: this.proxies.smtp.url },
      stdio: ['ignore', logFile, 'inherit'],
      ...options,
    });
    closeSync(logFile);
    this.cleanup.add(() => killProcess(server.process));
    await waitUntilServing(server.process, `${server.apiUrl}/health`);
    return { ...server, mailUrl: this.mailUrl };
  }

  /** Starts a process at the address of `server`, which has exited. */
  replaceServer(server: DevServer, databaseUrl = this.proxies.database.url): Promise<DevServer> {
    return this.startServer({ apiPort: Number(new URL(server.apiUrl).port), databaseUrl });
  }

  /** Returns the first column of the first row, without going through the proxy. */
  async queryValue(sql: string, databaseUrl = this.postgres.getDatabaseUrl()): Promise<unknown> {
    const client = await connectToDatabase(databaseUrl);
    const { rows } = await client
      .query({ text: sql, rowMode: 'array' })
      .finally(() => client.end());
    return rows[0]?.[0];
  }

  /** Queued jobs that are due or have started, and forwards without a result. */
  countUnfinishedJobs(): Promise<unknown> {
    return this.queryValue(
      `SELECT ((SELECT count(*) FROM apalis.jobs WHERE status <> 'Done' AND run_at < now())
         + (SELECT count(*) FROM forward_jobs WHERE NOT is_finished))::integer`,
    );
  }
}
