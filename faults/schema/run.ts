/**
 * `npm run test:schema`: Schemathesis against a seeded dev server on loopback. It fails on a 5xx
 * reply and on a reply that departs from `server/openapi.json`.
 */
import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildBinary } from '../../dev/launcher/cargo';
import { runWithCleanup } from '../../dev/launcher/cleanup';
import {
  checkDatabaseAccess,
  connectToDatabase,
  dropDatabase,
  generateDatabaseUrl,
} from '../../dev/launcher/database';
import { SERVER_DIRECTORY } from '../../dev/launcher/paths';
import { startProcess, stopProcess, waitForExit } from '../../dev/launcher/processes';
import { runScript, SetupError } from '../../dev/launcher/script';
import { buildPostLink, sampleLinks } from '../../e2e/support/forwards';
import { SERVER_LOG_FILE, startServer } from '../../e2e/support/stack';
import { signInUser, type TestUser } from '../../e2e/support/users';

const MIN_REQUEST_COUNT = 10_000;
const CREATOR_EMAIL = 'ines@example.com';
const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_headers_conformance',
  'response_schema_conformance',
];
/** These end the session that the other requests need. */
const SIGN_OUT_OPERATIONS = '^DELETE /(me|auth/sessions/current)$';

/** Values that exist in the database, under the names that `hooks.py` looks up. */
async function loadRealValues(databaseUrl: string, creator: TestUser) {
  const links = [buildPostLink(1), ...Object.values(sampleLinks).map(({ text }) => text)];
  for (const url of links) await creator.api.send('POST', '/forwards', { url });

  const client = await connectToDatabase(databaseUrl);
  const selectValues = async (source: string) => {
    const text = `SELECT ${source} LIMIT 12`;
    const query = client.query<[string]>({ text, values: [creator.id], rowMode: 'array' });
    return (await query).rows.flat();
  };
  try {
    const ownMaps = await selectValues('id FROM maps WHERE owner_id = $1');
    for (const id of ownMaps) await creator.api.put(`/maps/${id}/share`);
    const maps = [
      ...ownMaps,
      ...(await selectValues('id FROM maps WHERE owner_id <> $1')).slice(-2),
    ];
    const ownPlaces = await selectValues('id FROM places WHERE owner_id = $1');
    for (const id of ownPlaces) await creator.api.post(`/places/${id}/comments`, { text: 'Yes' });
    const places = [...ownPlaces, ...(await selectValues('id FROM places WHERE owner_id <> $1'))];
    const tokens = await selectValues('share_token FROM maps WHERE owner_id = $1');
    return {
      maps,
      mapId: maps,
      mapIds: maps,
      places,
      placeIds: places,
      targetId: [...maps, ...places],
      shared: tokens,
      m: tokens,
      users: await selectValues('id FROM users ORDER BY id = $1 DESC'),
      forwards: await selectValues('id FROM forward_jobs WHERE user_id = $1'),
      comments: await selectValues('id FROM comments WHERE author_id = $1'),
      media: await selectValues(
        'media.id FROM media JOIN places ON places.id = place_id WHERE places.owner_id = $1',
      ),
      countries: ['PT', 'JP'],
      flags: ['PT', 'JP'],
      countryCode: ['PT', 'JP'],
      url: links,
      version: [1, 2],
      note: ['Come early'],
      receipt: [`fake:forwards_10:${creator.id}:0:1`],
    };
  } finally {
    await client.end();
  }
}

runScript(() =>
  runWithCleanup(async (cleanup) => {
    if (spawnSync('schemathesis', ['--version']).status !== 0) {
      throw new SetupError('schemathesis is not on PATH: run `pipx install schemathesis`.');
    }
    const databaseUrl = generateDatabaseUrl('fondmap_schema');
    await checkDatabaseAccess(databaseUrl);
    const binaryPath = await buildBinary('fondmap-dev');
    cleanup.add(() => dropDatabase(databaseUrl));
    rmSync(SERVER_LOG_FILE, { force: true });
    const server = await startServer(binaryPath, databaseUrl);
    cleanup.add(() => stopProcess(server.process));
    const creator = await signInUser(CREATOR_EMAIL, server);
    const realValues = await loadRealValues(databaseUrl, creator);

    const runSchemathesis = async (args: string[]) => {
      const commonArgs = [
        path.join(SERVER_DIRECTORY, 'openapi.json'),
        `--url=${server.apiUrl}`,
        `--checks=${CHECKS.join()}`,
        '--phases=coverage,fuzzing',
        '--seed=1',
        '--no-shrink',
        '--max-redirects=0',
        '--generation-allow-x00=true',
        '--generation-with-security-parameters=false',
        '--generation-database=none',
        '--suppress-health-check=all',
        '--warnings=off',
      ];
      const child = startProcess('schemathesis', ['run', ...commonArgs, ...args], {
        cwd: path.dirname(SERVER_LOG_FILE),
        env: {
          SCHEMATHESIS_HOOKS: path.join(__dirname, 'hooks.py'),
          FONDMAP_REAL_VALUES: JSON.stringify(realValues),
          PYTHONDONTWRITEBYTECODE: '1',
        },
      });
      cleanup.add(() => stopProcess(child));
      await waitForExit(child);
      if (child.exitCode !== 0) process.exitCode = 1;
    };
    const session = `--header=Authorization: Bearer ${creator.token}`;
    await Promise.all([
      runSchemathesis(['--max-examples=40']),
      runSchemathesis(['--max-examples=45', session, '--exclude-method=DELETE']),
    ]);
    // Deletions come last, so that the other operations find their resources.
    await runSchemathesis([
      '--max-examples=20',
      session,
      '--include-method=DELETE',
      `--exclude-name-regex=${SIGN_OUT_OPERATIONS}`,
    ]);

    const statuses = readFileSync(SERVER_LOG_FILE, 'utf8').match(/(?<= status=)\d/g) ?? [];
    const countStatuses = (digit: string) => statuses.filter((first) => first === digit).length;
    console.log(
      `${statuses.length} requests: ${countStatuses('2')} 2xx, ${countStatuses('4')} 4xx, ${countStatuses('5')} 5xx.`,
    );
    if (statuses.length < MIN_REQUEST_COUNT) {
      throw new Error(`expected at least ${MIN_REQUEST_COUNT} requests, got ${statuses.length}`);
    }
  }),
);
