import { useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { requestApi, type Account } from '../api';
import { setApiCredentials } from '../api/client';
import { RetryingTask } from '../offline/retryingTask';
import { revokeQueuedSessions } from '../offline/sessionRevocation';
import {
  guestSession,
  saveAccount,
  saveSession,
  type StoredSession,
} from '../offline/sessionStorage';
import { useServices } from '../services/ServicesContext';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useIsOnline } from './ConnectivityContext';

export interface Session {
  /** `expired` means that the server rejected the token: local data stays, and sign-in is due. */
  status: 'guest' | 'signedIn' | 'expired';
  /** The signed-in user; null for a guest and for an expired session. */
  user: Account | null;
  /** The account that owns the data on this phone, also while the session is expired. */
  account: Account | null;
  token: string | null;
  startSession: (token: string, account: Account) => Promise<void>;
  /** Stores a newer copy of the current account. */
  updateAccount: (account: Account) => void;
  expireSession: () => void;
  /** Forgets the account on this phone. It does not call the server. */
  endSession: () => Promise<void>;
}

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
export { useSession };

export function SessionProvider({
  initialSession,
  children,
}: {
  initialSession: StoredSession;
  children: ReactNode;
}) {
  const { tokenStore } = useServices();
  const [{ account, token }, setStoredSession] = useState(initialSession);
  const isOnline = useIsOnline();

  const expireSession = useCallback(() => {
    setStoredSession((current) => ({ ...current, token: null }));
    // A token that stays in the store is rejected again at the next start.
    tokenStore.deleteToken().catch(() => undefined);
  }, [tokenStore]);

  const replaceSession = useCallback(
    async (nextSession: StoredSession) => {
      await saveSession(tokenStore, nextSession);
      setStoredSession(nextSession);
    },
    [tokenStore],
  );

  const updateAccount = useCallback((nextAccount: Account) => {
    setStoredSession((current) =>
      current.account?.id === nextAccount.id ? { ...current, account: nextAccount } : current,
    );
  }, []);

  // A layout effect runs before the effects in which children send their requests.
  useLayoutEffect(() => {
    setApiCredentials(token === null ? null : { token, onRejected: expireSession });
    return () => setApiCredentials(null);
  }, [token, expireSession]);

  useAccountScopedCache(account?.id ?? null, token);

  useEffect(() => {
    // The stored copy is a cache of `GET /me`; a failed write leaves the previous one.
    if (account) saveAccount(account).catch(() => undefined);
  }, [account]);

  useEffect(() => {
    if (token !== null && isOnline) requestApi('get', '/me').then(updateAccount, () => undefined);
  }, [token, isOnline, updateAccount]);

  useEffect(() => {
    const revocation = new RetryingTask(() => revokeQueuedSessions(tokenStore, token));
    revocation.setEnabled(isOnline);
    void revocation.run();
    return () => revocation.setEnabled(false);
  }, [tokenStore, token, isOnline]);

  const session = useMemo<Session>(() => {
    const signedOutStatus = account ? 'expired' : 'guest';
    return {
      status: token === null ? signedOutStatus : 'signedIn',
      user: token === null ? null : account,
      account,
      token,
      startSession: (nextToken, nextAccount) =>
        replaceSession({ token: nextToken, account: nextAccount }),
      updateAccount,
      expireSession,
      endSession: () => replaceSession(guestSession),
    };
  }, [account, token, replaceSession, updateAccount, expireSession]);

  return <SessionContext value={session}>{children}</SessionContext>;
}

/** Drops every cached reply when an account leaves the phone, and refetches on any token change. */
function useAccountScopedCache(accountId: string | null, token: string | null): void {
  const queryClient = useQueryClient();
  const previous = useRef({ accountId, token });

  useEffect(() => {
    const { accountId: previousAccountId, token: previousToken } = previous.current;
    previous.current = { accountId, token };
    if (previousAccountId !== null && previousAccountId !== accountId) {
      queryClient.getMutationCache().clear();
      void queryClient.resetQueries();
    } else if (previousToken !== token) {
      void queryClient.invalidateQueries();
    }
  }, [queryClient, accountId, token]);
}
