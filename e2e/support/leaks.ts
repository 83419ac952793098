/** Searches the database and the server's log for what a whole test run must not leave there. */
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type BrowserContext, expect } from '@playwright/test';
import type { Client } from 'pg';

import { connectToDatabase } from '../../dev/launcher/database';
import { ApiClient } from './apiClient';
import { SERVER_LOG_FILE, type Stack } from './stack';
import type { MailMessage } from './users';

/** One `LAT LNG` line for each request that carried a device's position. */
const POSITIONS_FILE = path.join(path.dirname(SERVER_LOG_FILE), 'sent-positions.txt');
const ROUTES_WITH_POSITION = ['/places/nearby', '/feed', '/travel-times', '/assistant'];
const SESSION_TOKEN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/;

export function recordPositions(context: BrowserContext): void {
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (!ROUTES_WITH_POSITION.includes(url.pathname)) return;
    const { lat, lng } = request.postDataJSON() ?? Object.fromEntries(url.searchParams);
    if (lat && lng) appendFileSync(POSITIONS_FILE, `${lat} ${lng}\n`);
  });
}

function readLines(file: string): string[] {
  return existsSync(file) ? readFileSync(file, 'utf8').split('\n').filter(Boolean) : [];
}

async function queryValues(client: Client, sql: string): Promise<string[]> {
  const { rows } = await client.query<[string]>({ text: sql, rowMode: 'array' });
  return rows.flat();
}

/** Every row of every table as text, with job payloads readable. */
async function dumpRows(client: Client): Promise<string[]> {
  await client.query("SET bytea_output = 'escape'");
  const statements = await queryValues(
    client,
    `SELECT format('SELECT %L || t::text FROM %s t', relname, relid::regclass)
     FROM pg_stat_user_tables`,
  );
  return queryValues(client, statements.join(' UNION ALL '));
}

function findPositions(lines: string[], positions: string[]): string[] {
  return lines.filter((line) => {
    const numbers = new Set(line.match(/-?\d+(\.\d+)?/g));
    return positions.some((position) => position.split(' ').every((part) => numbers.has(part)));
  });
}

export async function checkForLeaks({ databaseUrl, mailUrl }: Stack): Promise<void> {
  const client = await connectToDatabase(databaseUrl);
  try {
    const rows = await dumpRows(client);
    const logLines = readLines(SERVER_LOG_FILE);
    // A place that a user added at the device's position is stored on purpose.
    const placePositions = await queryValues(client, "SELECT lat || ' ' || lng FROM places");
    const positions = [...new Set(readLines(POSITIONS_FILE))];
    const unsavedPositions = positions.filter((position) => !placePositions.includes(position));
    expect(findPositions(rows, unsavedPositions), 'rows with a position').toEqual([]);
    expect(findPositions(logLines, positions), 'log lines with a position').toEqual([]);

    const messages = await new ApiClient({ apiUrl: mailUrl }).get<MailMessage[]>('/messages');
    // A media grant starts with its session's id.
    const tokens = await queryValues(
      client,
      'SELECT id::text FROM sessions UNION SELECT share_token FROM maps WHERE share_token NOTNULL',
    );
    const codes = messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
    const secrets = new Set([...codes, ...tokens]);
    const linesWithSecret = logLines.filter(
      (line) => SESSION_TOKEN.test(line) || line.split(/[^\w-]+/).some((word) => secrets.has(word)),
    );
    expect(linesWithSecret, 'log lines with a sign-in code or a token').toEqual([]);

    console.log(
      `Searched ${rows.length} rows and ${logLines.length} log lines for ${positions.length} ` +
        `positions, ${codes.length} codes and ${tokens.length} tokens: none leaked.`,
    );
  } finally {
    await client.end();
  }
}
