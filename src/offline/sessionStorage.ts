import AsyncStorage from '@react-native-async-storage/async-storage';

import { hasErrorStatus, requestApi, type Account } from '../api';
import { setApiCredentials } from '../api/client';
import type { TokenStore } from '../services/types';

const ACCOUNT_KEY = 'session.v1.account';

/** A guest has neither value. An expired session keeps its account, which owns the queued data. */
export type StoredSession =
  { account: null; token: null } | { account: Account; token: string | null };

export const guestSession: StoredSession = { account: null, token: null };

export async function loadSession(tokenStore: TokenStore): Promise<StoredSession> {
  const [accountJson, token] = await Promise.all([
    AsyncStorage.getItem(ACCOUNT_KEY),
    // A key store that cannot be read, as after a device restore, only costs a new sign-in.
    tokenStore.readToken().catch(() => null),
  ]);
  if (accountJson !== null) return { account: JSON.parse(accountJson) as Account, token };
  return token === null ? guestSession : recoverSession(tokenStore, token);
}

/** The iOS keychain outlives a reinstall, which leaves a token without its account. */
async function recoverSession(tokenStore: TokenStore, token: string): Promise<StoredSession> {
  setApiCredentials({ token });
  try {
    const account = await requestApi('get', '/me');
    await saveAccount(account);
    return { account, token };
  } catch (error) {
    if (hasErrorStatus(error, 401)) await tokenStore.deleteToken();
    return guestSession;
  } finally {
    setApiCredentials(null);
  }
}

export function saveAccount(account: Account): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** The order of the writes ensures that a crash never pairs a token with another account. */
export async function saveSession(tokenStore: TokenStore, session: StoredSession): Promise<void> {
  await tokenStore.deleteToken();
  await (session.account ? saveAccount(session.account) : AsyncStorage.removeItem(ACCOUNT_KEY));
  if (session.token !== null) await tokenStore.writeToken(session.token);
}
