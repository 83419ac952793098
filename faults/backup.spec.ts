import { randomUUID } from 'node:crypto';
import path from 'node:path';

import {
  buildReceipt,
  buildSlowPostLink,
  createPublicMap,
  createUser,
  expect,
  killProcess,
  test,
  uploadPhoto,
} from './support';
import { PostgresCluster, runPostgresProgram } from './support/postgresCluster';

const ALL_TABLES_DIGEST = `
  SELECT json_object_agg(relid::regclass::text, query_to_xml(
    format('SELECT md5(string_agg(t::text, chr(10) ORDER BY t::text)) FROM %s t', relid::regclass),
    false, true, ''
  )::text) FROM pg_stat_user_tables`;

async function saveTarget({ api }, kind, targetId) {
  const operation = { id: randomUUID(), kind, targetId, occurredAt: new Date().toISOString() };
  await api.post('/library/sync', { operations: [operation] });
}

test('a dump restored on a new cluster gives a working server with the same data', async ({
  deployment,
  server,
  user,
}) => {
  const { mapId, placeIds } = await createPublicMap(user);
  const photo = await (await uploadPhoto(user, placeIds[0])).json();
  await saveTarget(user, 'save_place', placeIds[0]);
  await user.api.post('/purchases', buildReceipt(user, 'forwards_30'));
  const paths = [
    '/me',
    `/maps/${mapId}`,
    '/library',
    '/search?query=lello',
    '/tiles/0/0/0',
    '/places/nearby?lat=41&lng=-8',
  ];
  const readReplies = () => Promise.all(paths.map((route) => user.api.get(route)));
  const expectedReplies = await readReplies();
  const { cursor } = await user.api.get('/library');
  const forward = await user.api.post('/forwards', { url: buildSlowPostLink(1) });
  await killProcess(server.process);

  const dumpFile = path.join(deployment.outputDirectory, 'fondmap.dump');
  await runPostgresProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpFile}`,
    deployment.postgres.getDatabaseUrl(),
  ]);
  const expectedDigest = await deployment.queryValue(ALL_TABLES_DIGEST);
  const laterServer = await deployment.replaceServer(server);
  await saveTarget(user, 'add_visit', placeIds[0]);
  const { cursor: lostCursor } = await user.api.get('/library');
  await killProcess(laterServer.process);

  const cluster = await PostgresCluster.create();
  try {
    await cluster.start();
    const maintenanceUrl = cluster.getDatabaseUrl('postgres');
    await runPostgresProgram('pg_restore', [
      '--create',
      '--exit-on-error',
      `--dbname=${maintenanceUrl}`,
      dumpFile,
    ]);
    expect(await deployment.queryValue(ALL_TABLES_DIGEST, cluster.getDatabaseUrl())).toEqual(
      expectedDigest,
    );
    const restoredServer = await deployment.replaceServer(laterServer, cluster.getDatabaseUrl());

    expect(await readReplies()).toEqual(expectedReplies);
    expect((await fetch(photo.url)).status).toBe(200);
    await expect
      .poll(() => user.api.get(`/forwards/${forward.id}`))
      .toMatchObject({ status: 'ready' });
    expect(await user.api.get('/forwards/quota')).toMatchObject({ freeUsed: 1, packBalance: 30 });
    await saveTarget(user, 'save_map', mapId);
    expect((await user.api.get(`/library?cursor=${cursor}`)).savedMaps).toMatchObject([{ mapId }]);
    expect(await user.api.get(`/library?cursor=${lostCursor}`)).toMatchObject({
      isSnapshot: true,
      savedMaps: [{ mapId }],
      visits: [],
    });
    await createUser(restoredServer);
  } finally {
    await cluster.destroy();
  }
});
