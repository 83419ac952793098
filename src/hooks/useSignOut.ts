import { useMutation } from '@tanstack/react-query';

import { requestApi } from '../api';
import { destroyLibrary } from '../contexts/LibraryContext';
import { useSession } from '../contexts/SessionContext';

/** Returns a function that removes the session and all of its account's data from the phone. */
function useForgetAccount(): () => Promise<void> {
  const { account, endSession } = useSession();
  return async () => {
    await endSession();
    if (account) await destroyLibrary(account.id);
  };
}

/** Returns `signOut`, which also works offline: revoking the session on the server is best effort. */
export function useSignOut(): () => Promise<void> {
  const { token } = useSession();
  const forgetAccount = useForgetAccount();
  // The phone goes first, so that the server's closing of the socket is not taken for an expiry.
  return () =>
    forgetAccount().finally(() => {
      if (token === null) return;
      const headers = { Authorization: `Bearer ${token}` };
      requestApi('delete', '/auth/sessions/current', { headers }).catch(() => undefined);
    });
}

export function useDeleteAccount() {
  const forgetAccount = useForgetAccount();
  return useMutation({
    mutationFn: async () => {
      await requestApi('delete', '/me');
      await forgetAccount();
    },
  });
}
