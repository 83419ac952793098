import { useMutation } from '@tanstack/react-query';

import { requestApi } from '../api';
import { destroyLibrary } from '../contexts/LibraryContext';
import { useSession } from '../contexts/SessionContext';
import { queueRevocation } from '../offline/sessionRevocation';
import { useServices } from '../services/ServicesContext';

/** Returns a function that removes the session and all of its account's data from the phone. */
function useForgetAccount(): () => Promise<void> {
  const { account, endSession } = useSession();
  const { deleteSharedFiles } = useServices();
  return async () => {
    await endSession();
    if (account) await destroyLibrary(account.id);
    deleteSharedFiles();
  };
}

/** Returns `signOut`. The session provider revokes the token once the server is reachable. */
export function useSignOut(): () => Promise<void> {
  const { token } = useSession();
  const { tokenStore } = useServices();
  const forgetAccount = useForgetAccount();
  return async () => {
    if (token !== null) await queueRevocation(tokenStore, token);
    await forgetAccount();
  };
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
