import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { getDatabaseName } from '../../dev/launcher/database';
import { getDataDirectory } from '../../dev/launcher/paths';
import { ApiClient } from './apiClient';
import { getStack } from './stack';
import { signInUser, type TestUser } from './users';

async function restoreUser(tokenFile: string, email: string): Promise<TestUser> {
  const token = await readFile(tokenFile, 'utf8');
  const api = new ApiClient({ apiUrl: getStack().apiUrl, token });
  const { id } = await api.get<{ id: string }>('/me');
  return { id, email, token, api };
}

/**
 * Returns a session of a seeded account, such as `ines@example.com`. The server limits the codes
 * for one address, so all tests on a database share the session and must not sign it out.
 */
export async function signInSeedUser(email: string): Promise<TestUser> {
  const directory = path.join(getDataDirectory(getDatabaseName(getStack().databaseUrl)), 'tokens');
  const tokenFile = path.join(directory, email);
  await mkdir(directory, { recursive: true });
  // When two workers sign in at once, one code is replaced. That worker retries and finds the file.
  await expect(async () => {
    await restoreUser(tokenFile, email).catch(async () => {
      await writeFile(tokenFile, (await signInUser(email)).token);
    });
  }).toPass({ intervals: [2_000], timeout: 60_000 });
  return restoreUser(tokenFile, email);
}
