import { useMutation, useQueryClient } from '@tanstack/react-query';

import { requestApi } from '../api';
import { useSession } from '../contexts/SessionContext';
import { getLanguage } from '../i18n';
import { useServices } from '../services/ServicesContext';

export function useSendSignInCode() {
  return useMutation({
    mutationFn: (email: string) =>
      requestApi('post', '/auth/codes', { body: { email, language: getLanguage() } }),
  });
}

export type SignInCredentials =
  { email: string; code: string } | { email: string; password: string };

export function useSignIn() {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (credentials: SignInCredentials) => {
      const { token, user, isNewUser } = await requestApi('post', '/auth/sessions', {
        body: credentials,
      });
      await startSession(token, user);
      return { isNewUser };
    },
  });
}

export function useUpdateProfile() {
  const { updateAccount } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { displayName: string; bio?: string }) =>
      requestApi('patch', '/me', { body }),
    onSuccess: (account) => {
      updateAccount(account);
      // The name appears on maps, places and comments.
      void queryClient.invalidateQueries();
    },
  });
}

export function useSetPassword() {
  const { account, updateAccount } = useSession();
  return useMutation({
    mutationFn: (body: { password: string; code: string }) =>
      requestApi('put', '/me/password', { body }),
    onSuccess: () => account && updateAccount({ ...account, hasPassword: true }),
  });
}

const EXPORT_TIMEOUT_MS = 120_000;

export function useExportAccount() {
  const { shareFile } = useServices();
  return useMutation({
    mutationFn: async () => {
      const data = await requestApi('get', '/me/export', { timeout: EXPORT_TIMEOUT_MS });
      await shareFile({
        name: 'fondmap-export.json',
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      });
    },
  });
}
