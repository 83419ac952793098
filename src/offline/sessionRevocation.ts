import { hasErrorStatus, requestApi } from '../api';
import type { TokenStore } from '../services/types';

/** Keeps `token` in the secure store until the server has ended its session. */
export async function queueRevocation(tokenStore: TokenStore, token: string): Promise<void> {
  await tokenStore.writeSignedOutTokens([...(await tokenStore.readSignedOutTokens()), token]);
}

/** Ends each queued session except that of `activeToken`. Rejects at the first that fails. */
export async function revokeQueuedSessions(
  tokenStore: TokenStore,
  activeToken: string | null,
): Promise<void> {
  for (const token of await tokenStore.readSignedOutTokens()) {
    if (token === activeToken) continue;
    try {
      const headers = { Authorization: `Bearer ${token}` };
      await requestApi('delete', '/auth/sessions/current', { headers });
    } catch (error) {
      // 401 means that the session has already ended.
      if (!hasErrorStatus(error, 401)) throw error;
    }
    const queuedTokens = await tokenStore.readSignedOutTokens();
    await tokenStore.writeSignedOutTokens(queuedTokens.filter((queued) => queued !== token));
  }
}
