import { connectToDatabase } from '../dev/launcher/database';
import { generateEmail, listMessages, waitForSignInCode } from '../e2e/support/users';
import {
  buildSlowPostLink,
  createMap,
  createPublicMap,
  createUser,
  expect,
  expectUnavailable,
  listenForEvents,
  test,
  uploadPhoto,
} from './support';

/** The default of `DATABASE_POOL_SIZE`, less the connection that listens for live events. */
const REQUEST_CONNECTION_COUNT = 19;

const databaseOutages = {
  restarts: {
    begin: ({ postgres }) => postgres.stop('fast'),
    end: ({ postgres }) => postgres.start(),
  },
  crashes: {
    begin: ({ postgres }) => postgres.stop('crash'),
    end: ({ postgres }) => postgres.start(),
  },
  'is behind a proxy that resets connections': {
    begin: ({ proxies }) => proxies.database.setMode('down'),
    end: ({ proxies }) => proxies.database.setMode('up'),
  },
  'fails over without closing its connections': {
    begin: ({ proxies }) => proxies.database.setMode('stalled'),
    end: async (deployment) => {
      await deployment.queryValue(
        'SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
      );
      deployment.proxies.database.setMode('up');
    },
  },
};

for (const [description, outage] of Object.entries(databaseOutages)) {
  test(`requests, jobs and events recover when PostgreSQL ${description}`, async ({
    deployment,
    server,
    user,
  }) => {
    const { mapId } = await createPublicMap(user);
    const eventTypes = await listenForEvents(user);
    const { id } = await user.api.post('/forwards', { url: buildSlowPostLink(1) });
    const getForward = () => user.api.get(`/forwards/${id}`);
    await expect.poll(getForward).toMatchObject({ status: 'fetching' });

    await outage.begin(deployment);
    await expectUnavailable(user.api.send('GET', `/maps/${mapId}`), 'database_unavailable');
    await outage.end(deployment);

    await expect(() => user.api.get(`/maps/${mapId}`)).toPass({ timeout: 90_000 });
    await expect(async () => expect(await getForward()).toMatchObject({ status: 'ready' })).toPass({
      timeout: 90_000,
    });
    expect(await user.api.get('/forwards/quota')).toMatchObject({ freeUsed: 1 });
    await createUser(server);
    await expect
      .poll(() => eventTypes.filter((type) => type === 'ready').length)
      .toBeGreaterThan(1);
    await createMap(user);
    await expect.poll(() => eventTypes).toContain('maps_changed');
    await expect.poll(() => deployment.countUnfinishedJobs()).toBe(0);
  });
}

test('a silent failover fails the queries in progress and frees their connections', async ({
  deployment,
  user,
}) => {
  const locker = await connectToDatabase(deployment.postgres.getDatabaseUrl());
  await locker.query('BEGIN; LOCK TABLE countries');
  const requests = Array.from({ length: REQUEST_CONNECTION_COUNT }, () =>
    user.api.send('GET', '/countries'),
  );
  const waitingCountQuery =
    "SELECT count(*)::integer FROM pg_stat_activity WHERE wait_event_type = 'Lock'";
  await expect.poll(() => deployment.queryValue(waitingCountQuery)).toBe(REQUEST_CONNECTION_COUNT);

  deployment.proxies.database.setMode('stalled');
  await locker.end();
  await Promise.all(requests.map((request) => expectUnavailable(request, 'database_unavailable')));
  deployment.proxies.database.setMode('up');

  await expect(() => user.api.get('/countries')).toPass({ timeout: 90_000 });
});

for (const mode of ['down', 'stalled']) {
  test(`only media fails while S3 is ${mode}`, async ({ deployment, user }) => {
    const {
      placeIds: [placeId],
    } = await createMap(user);
    const photo = await (await uploadPhoto(user, placeId)).json();

    deployment.proxies.s3.setMode(mode);
    await Promise.all([
      expectUnavailable(uploadPhoto(user, placeId), 'storage_unavailable'),
      expectUnavailable(fetch(photo.url), 'storage_unavailable'),
      createMap(user),
    ]);
    expect((await user.api.get(`/places/${placeId}`)).media).toHaveLength(1);

    deployment.proxies.s3.setMode('up');
    await expect.poll(async () => (await uploadPhoto(user, placeId)).status).toBe(200);
    await expect.poll(async () => (await fetch(photo.url)).status).toBe(200);
  });

  test(`forwards go on while SMTP is ${mode}, and codes arrive afterwards`, async ({
    deployment,
    server,
    user,
  }) => {
    // More than the mail worker runs at one time.
    const emails = Array.from({ length: 20 }, generateEmail);
    deployment.proxies.smtp.setMode(mode);
    for (const email of emails) await user.api.post('/auth/codes', { email });

    const { id } = await user.api.post('/forwards', { url: buildSlowPostLink(1) });
    await expect.poll(() => user.api.get(`/forwards/${id}`)).toMatchObject({ status: 'ready' });
    expect(await listMessages(emails[0], server)).toEqual([]);

    deployment.proxies.smtp.setMode('up');
    for (const email of emails) await waitForSignInCode(email, 0, server);
    await expect.poll(() => deployment.countUnfinishedJobs()).toBe(0);
    for (const email of emails) {
      expect(await listMessages(email, server)).toHaveLength(1);
      const code = await waitForSignInCode(email, 0, server);
      await user.api.post('/auth/sessions', { email, code });
    }
  });
}
