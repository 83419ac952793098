import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAccount } from '../../test/builders';
import { createMemoryTokenStore } from '../../test/fakeServices';
import { createErrorReply, mockApi } from '../../test/mockApi';
import { guestSession, loadSession, saveSession } from './sessionStorage';

const session = { account: buildAccount(), token: 'token-1' };

test('a saved session loads without a connection', async () => {
  const tokenStore = createMemoryTokenStore();
  await saveSession(tokenStore, session);
  expect(await loadSession(tokenStore)).toEqual(session);
});

test('the token never reaches AsyncStorage', async () => {
  await saveSession(createMemoryTokenStore(), session);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(session.token);
});

test('a token without its account is restored from the server', async () => {
  mockApi({ 'GET /me': session.account });
  expect(await loadSession(createMemoryTokenStore(session.token))).toEqual(session);
});

test('a revoked token without its account is deleted', async () => {
  mockApi({ 'GET /me': createErrorReply(401, 'unauthorized') });
  const tokenStore = createMemoryTokenStore(session.token);

  expect(await loadSession(tokenStore)).toEqual(guestSession);
  expect(await tokenStore.readToken()).toBeNull();
});

test('an unreadable key store gives an expired session', async () => {
  const tokenStore = createMemoryTokenStore();
  await saveSession(tokenStore, session);
  tokenStore.readToken = () => Promise.reject(new Error('decryption failed'));

  expect(await loadSession(tokenStore)).toEqual({ account: session.account, token: null });
});

test('a failed storage read is an error, not a guest', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk error'));
  await expect(loadSession(createMemoryTokenStore())).rejects.toThrow('disk error');
});
