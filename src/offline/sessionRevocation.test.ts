import { createMemoryTokenStore } from '../../test/fakeServices';
import { createErrorReply, getRequests, mockApi, networkFailure } from '../../test/mockApi';
import { setApiCredentials } from '../api/client';
import { queueRevocation, revokeQueuedSessions } from './sessionRevocation';

const ROUTE = 'DELETE /auth/sessions/current';

async function createQueue(reply) {
  mockApi({ [ROUTE]: reply });
  const tokenStore = createMemoryTokenStore();
  await queueRevocation(tokenStore, 'old-token');
  return tokenStore;
}

afterEach(() => setApiCredentials(null));

test.each([
  ['revoked', null],
  ['already ended', createErrorReply(401, 'unauthorized')],
])('a session that is %s leaves the queue', async (_name, reply) => {
  const tokenStore = await createQueue(reply);
  await revokeQueuedSessions(tokenStore, null);
  expect(await tokenStore.readSignedOutTokens()).toEqual([]);
});

test('a session stays queued while the server is unreachable', async () => {
  const tokenStore = await createQueue(networkFailure);
  await expect(revokeQueuedSessions(tokenStore, null)).rejects.toThrow();
  expect(await tokenStore.readSignedOutTokens()).toEqual(['old-token']);
});

test('the queued token is revoked, and not that of a later sign-in', async () => {
  const tokenStore = await createQueue(null);
  setApiCredentials({ token: 'new-token' });
  await revokeQueuedSessions(tokenStore, 'new-token');
  expect(getRequests(ROUTE)).toMatchObject([{ authorization: 'Bearer old-token' }]);
});

test('a session whose sign-out did not finish is not revoked', async () => {
  const tokenStore = await createQueue(null);
  await revokeQueuedSessions(tokenStore, 'old-token');
  expect(getRequests(ROUTE)).toEqual([]);
});
