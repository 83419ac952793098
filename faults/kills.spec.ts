import { randomUUID } from 'node:crypto';

import {
  buildReceipt,
  buildSlowPostLink,
  createMap,
  createPublicMap,
  createUser,
  expect,
  killProcess,
  test,
  uploadPhoto,
} from './support';

const KILL_COUNT = 25;
const BATCH_SIZE = 8;
const WRITE_COUNT = KILL_COUNT * BATCH_SIZE;

/**
 * Sends `WRITE_COUNT` writes in concurrent batches, and kills the process during each batch. As in
 * the app, a write is sent again only if it was not acknowledged. Returns the replies.
 */
async function writeThroughKills(deployment, server, sendWrite) {
  const replies = [];
  const write = async (index) => {
    const response = await sendWrite(index);
    return { status: response.status, body: await response.json() };
  };
  let interruptedCount = 0;
  for (let round = 0; round < KILL_COUNT; round += 1) {
    const indexes = Array.from({ length: BATCH_SIZE }, (_, offset) => round * BATCH_SIZE + offset);
    let replyCountUntilKill = 1 + (round % 3);
    await Promise.allSettled(
      indexes.map(async (index) => {
        replies[index] = await write(index);
        replyCountUntilKill -= 1;
        if (replyCountUntilKill === 0) await killProcess(server.process);
      }),
    );
    expect(server.process.signalCode).toBe('SIGKILL');
    server = await deployment.replaceServer(server);
    for (const index of indexes.filter((candidate) => !replies[candidate])) {
      interruptedCount += 1;
      replies[index] = await write(index);
    }
  }
  console.log(`${KILL_COUNT} kills interrupted ${interruptedCount} of ${WRITE_COUNT} writes.`);
  expect(interruptedCount).toBeGreaterThan(0);
  expect(replies.filter(({ status }) => status !== 200)).toEqual([]);
  await expect.poll(() => deployment.countUnfinishedJobs()).toBe(0);
  return replies.map(({ body }) => body);
}

test('kills during sync lose no save and apply none twice', async ({
  deployment,
  server,
  user,
}) => {
  const { placeIds } = await createMap(user, WRITE_COUNT);
  const occurredAt = new Date().toISOString();
  const operations = placeIds.map((targetId) => ({
    id: randomUUID(),
    kind: 'save_place',
    targetId,
    occurredAt,
  }));

  const replies = await writeThroughKills(deployment, server, (index) =>
    user.api.send('POST', '/library/sync', { operations: [operations[index]] }),
  );

  // An operation that was applied twice would be `merged`.
  expect(replies.filter(({ results }) => results[0].status !== 'applied')).toEqual([]);
  const { savedPlaces } = await user.api.get('/library');
  expect(savedPlaces.map(({ placeId }) => placeId).sort()).toEqual(placeIds.sort());
});

test('kills during uploads leave each photo once, with its files', async ({
  deployment,
  server,
  user,
}) => {
  const { mapId, placeIds } = await createMap(user, KILL_COUNT);
  const mediaIds = Array.from({ length: WRITE_COUNT }, () => randomUUID());

  await writeThroughKills(deployment, server, (index) =>
    uploadPhoto(user, placeIds[index % KILL_COUNT], mediaIds[index]),
  );

  const photos = (await user.api.get(`/maps/${mapId}`)).places.flatMap(({ media }) => media);
  expect(photos.map(({ id }) => id).sort()).toEqual(mediaIds.sort());
  for (const url of photos.flatMap((photo) => [photo.url, photo.thumbnailUrl])) {
    const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
    expect(bytes.subarray(-2).toString('hex'), `the JPEG end marker of ${url}`).toBe('ffd9');
  }
});

test('kills during forwards charge each result once', async ({ deployment, server, user }) => {
  await createPublicMap(user);
  // A user may have 25 unfinished forwards, so each batch has a user of its own.
  const users = await Promise.all(Array.from({ length: KILL_COUNT }, () => createUser(server)));
  for (const buyer of users) await buyer.api.post('/purchases', buildReceipt(buyer, 'forwards_10'));

  const replies = await writeThroughKills(deployment, server, (index) =>
    users[Math.floor(index / BATCH_SIZE)].api.send('POST', '/forwards', {
      url: buildSlowPostLink(index),
    }),
  );

  let totalReadyCount = 0;
  for (const [round, { api }] of users.entries()) {
    const { items } = await api.get('/forwards');
    const submittedJobs = replies.slice(round * BATCH_SIZE, (round + 1) * BATCH_SIZE);
    expect(items.map(({ id }) => id).sort()).toEqual(submittedJobs.map(({ id }) => id).sort());
    // A job that is killed three times fails, and returns its credit.
    const readyCount = items.filter(({ status }) => status === 'ready').length;
    const { freeUsed, packBalance } = await api.get('/forwards/quota');
    expect(freeUsed + 10 - packBalance).toBe(readyCount);
    totalReadyCount += readyCount;
  }
  console.log(`${totalReadyCount} of ${WRITE_COUNT} forwards are ready.`);
  expect(totalReadyCount).toBeGreaterThan(0);
});

test('kills during purchases grant each pack once', async ({ deployment, server, user }) => {
  const receipts = Array.from({ length: WRITE_COUNT }, () => buildReceipt(user, 'forwards_10'));

  await writeThroughKills(deployment, server, (index) =>
    user.api.send('POST', '/purchases', receipts[index]),
  );

  expect(await user.api.get('/forwards/quota')).toMatchObject({ packBalance: 10 * WRITE_COUNT });
});
