/**
 * `npm run generate:sqlx`: rewrites `server/.sqlx/` from a temporary database that has the current
 * migrations. With `--check`, it only fails if the files are stale.
 */
import { spawnSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { getPackageDirectory, runCargo } from '../launcher/cargo';
import {
  connectToDatabase,
  createDatabase,
  dropDatabase,
  generateDatabaseUrl,
} from '../launcher/database';
import { SERVER_DIRECTORY } from '../launcher/paths';
import { runScript, SetupError } from '../launcher/script';

/** The server cannot run the migrations here: it does not compile until `.sqlx/` is current. */
async function applyMigrations(databaseUrl: string, packageDirectory: string): Promise<void> {
  const directory = path.join(packageDirectory, 'migrations');
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.sql')).sort();
  const client = await connectToDatabase(databaseUrl);
  try {
    for (const fileName of fileNames) {
      await client.query(await readFile(path.join(directory, fileName), 'utf8'));
    }
  } finally {
    await client.end();
  }
}

/**
 * apalis-postgres uses query macros too. Compiled during `prepare`, it would add its queries to
 * `.sqlx/`, so it is compiled first. Errors in our own queries are left for `prepare` to report.
 */
function checkDependenciesOffline(): void {
  console.log('Checking dependencies. The first run takes a few minutes.');
  spawnSync('cargo', ['check', '--all-targets', '--keep-going'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'ignore',
  });
}

runScript(async () => {
  if (spawnSync('cargo', ['sqlx', '--version']).status !== 0) {
    throw new SetupError(
      'sqlx-cli is missing: run `cargo install sqlx-cli@0.9.1 --locked --no-default-features --features postgres,rustls`.',
    );
  }
  const databaseUrl = generateDatabaseUrl('fondmap_sqlx');
  await createDatabase(databaseUrl);
  try {
    checkDependenciesOffline();
    await applyMigrations(databaseUrl, getPackageDirectory('apalis-postgres'));
    await applyMigrations(databaseUrl, SERVER_DIRECTORY);
    const prepareArgs = ['prepare', '--workspace', ...process.argv.slice(2)];
    await runCargo(['sqlx', ...prepareArgs, '--', '--all-targets'], { DATABASE_URL: databaseUrl });
  } finally {
    await dropDatabase(databaseUrl);
  }
});
