import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { getDataDirectory } from './paths';
import { SetupError } from './script';

/** The socket directories of Debian's and Homebrew's PostgreSQL, which need no password. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 10_000;
const INVALID_ROLE_CODE = '28000';
const INVALID_PASSWORD_CODE = '28P01';

/** Returns `DATABASE_URL`, or the address of a local `fondmap_dev` for the current user. */
export function getDatabaseUrl(): string {
  const configuredUrl = process.env.DATABASE_URL;
  if (configuredUrl) {
    if (URL.canParse(configuredUrl) && getDatabaseName(configuredUrl)) return configuredUrl;
    throw new SetupError('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST/DATABASE.');
  }
  const user = encodeURIComponent(userInfo().username);
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  return `postgres://${user}@${encodeURIComponent(socketDirectory ?? 'localhost')}/fondmap_dev`;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The address of `databaseName` on the same PostgreSQL server as `getDatabaseUrl()`. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** The address of a database that does not exist yet. */
export function generateDatabaseUrl(prefix: string): string {
  return getSiblingDatabaseUrl(`${prefix}_${randomBytes(4).toString('hex')}`);
}

export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return client;
}

async function connectToMaintenanceDatabase(): Promise<Client> {
  const url = new URL(getSiblingDatabaseUrl('postgres'));
  try {
    return await connectToDatabase(url.href);
  } catch (error) {
    const role = decodeURIComponent(url.username) || userInfo().username;
    const code = error instanceof DatabaseError ? error.code : undefined;
    if (code === INVALID_ROLE_CODE) {
      throw new SetupError(
        `PostgreSQL refused the role "${role}": run \`sudo -u postgres createuser --createdb ${role}\`, or set DATABASE_URL.`,
      );
    }
    if (code === INVALID_PASSWORD_CODE) {
      throw new SetupError(`PostgreSQL refused the password of "${role}": correct DATABASE_URL.`);
    }
    const cause = error instanceof Error && error.message ? ` (${error.message})` : '';
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${decodeURIComponent(url.host)}${cause}: start it, or set DATABASE_URL.`,
    );
  }
}

/** Throws a `SetupError` unless `databaseUrl` exists or the role may create it. */
export async function checkDatabaseAccess(databaseUrl: string): Promise<void> {
  const client = await connectToMaintenanceDatabase();
  const { rows } = await client
    .query<{ rolname: string }>(
      `SELECT rolname FROM pg_roles
       WHERE rolname = current_user AND NOT (rolcreatedb OR rolsuper)
         AND NOT EXISTS (SELECT FROM pg_database WHERE datname = $1)`,
      [getDatabaseName(databaseUrl)],
    )
    .finally(() => client.end());
  if (rows[0]) {
    const role = escapeIdentifier(rows[0].rolname);
    throw new SetupError(
      `The role ${role} cannot create databases: run \`sudo -u postgres psql -c 'ALTER ROLE ${role} CREATEDB'\`.`,
    );
  }
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await checkDatabaseAccess(databaseUrl);
  const client = await connectToMaintenanceDatabase();
  await client
    .query(`CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))}`)
    .finally(() => client.end());
}

/** Drops the database and the dev server's S3 objects for it. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const client = await connectToMaintenanceDatabase();
  await client
    .query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`)
    .finally(() => client.end());
  await rm(getDataDirectory(databaseName), { recursive: true, force: true });
}
