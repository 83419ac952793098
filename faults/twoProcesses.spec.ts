import { ApiClient } from '../e2e/support/apiClient';
import { generateEmail, listMessages, waitForSignInCode } from '../e2e/support/users';
import {
  buildReceipt,
  buildSlowPostLink,
  connectUser,
  createMap,
  createPublicMap,
  expect,
  killProcess,
  listenForEvents,
  test as base,
} from './support';

const test = base.extend({
  async peer({ deployment, server: _firstServer }, provide) {
    await provide(await deployment.startServer());
  },
});

/** Sends `count` requests at once, alternating between `clients`, and returns sorted statuses. */
async function sendToBoth(clients, count, send) {
  const requests = Array.from({ length: count }, (_, index) => send(clients[index % 2], index));
  return (await Promise.all(requests)).map(({ status }) => status).sort();
}

function createGuests(...servers) {
  return servers.map(({ apiUrl }) => new ApiClient({ apiUrl }));
}

test('a sign-out on one process ends the session on the other', async ({ user, peer }) => {
  await connectUser(user, peer).api.get('/me');
  await user.api.delete('/auth/sessions/current');
  expect((await connectUser(user, peer).api.send('GET', '/me')).status).toBe(401);
});

test('a code signs in once across both processes', async ({ server, peer }) => {
  const guests = createGuests(server, peer);
  const email = generateEmail();
  await guests[0].post('/auth/codes', { email });
  const code = await waitForSignInCode(email, 0, server);

  const statuses = await sendToBoth(guests, 4, (guest) =>
    guest.send('POST', '/auth/sessions', { email, code }),
  );

  expect(statuses.filter((status) => status === 200)).toHaveLength(1);
});

test('both processes share the limit on code requests', async ({ server, peer }) => {
  const email = generateEmail();
  const statuses = await sendToBoth(createGuests(server, peer), 8, (guest) =>
    guest.send('POST', '/auth/codes', { email }),
  );
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);
});

test('both processes share the free forwards of a day', async ({ user, peer }) => {
  await createPublicMap(user);
  const statuses = await sendToBoth([user.api, connectUser(user, peer).api], 8, (api, index) =>
    api.send('POST', '/forwards', { url: buildSlowPostLink(index) }),
  );
  expect(statuses).toEqual([200, 200, 200, 402, 402, 402, 402, 402]);
});

test('a receipt sent to both processes is granted once', async ({ user, peer }) => {
  const receipt = buildReceipt(user, 'forwards_10');
  await sendToBoth([user.api, connectUser(user, peer).api], 8, (api) =>
    api.send('POST', '/purchases', receipt),
  );
  expect(await user.api.get('/forwards/quota')).toMatchObject({ packBalance: 10 });
});

test('each job runs on one process only', async ({ deployment, server, peer }) => {
  const emails = Array.from({ length: 40 }, generateEmail);
  await sendToBoth(createGuests(server, peer), emails.length, (guest, index) =>
    guest.send('POST', '/auth/codes', { email: emails[index] }),
  );

  await expect.poll(() => deployment.countUnfinishedJobs()).toBe(0);
  for (const email of emails) expect(await listMessages(email, server)).toHaveLength(1);
});

test('a write on one process reaches a socket on the other', async ({ user, peer }) => {
  const eventTypes = await listenForEvents(connectUser(user, peer));
  await createMap(user);
  await expect.poll(() => eventTypes).toContain('maps_changed');
});

test('a running process finishes the jobs of one that is killed', async ({
  deployment,
  server,
  user,
  peer,
}) => {
  await createPublicMap(user);
  const peerApi = connectUser(user, peer).api;
  // The paused peer cannot take the job, so the process that is killed has it.
  peer.process.kill('SIGSTOP');
  const { id } = await user.api.post('/forwards', { url: buildSlowPostLink(1) });
  await expect.poll(() => user.api.get(`/forwards/${id}`)).toMatchObject({ status: 'fetching' });

  await killProcess(server.process);
  peer.process.kill('SIGCONT');

  await expect.poll(() => peerApi.get(`/forwards/${id}`)).toMatchObject({ status: 'ready' });
  expect(await peerApi.get('/forwards/quota')).toMatchObject({ freeUsed: 1 });
  await expect.poll(() => deployment.countUnfinishedJobs()).toBe(0);
});
