import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '../api';
import { uploadImportFile } from '../api/forwards';
import { useRequireAccount } from '../contexts/SignInGateContext';
import { useServices } from '../services/ServicesContext';
import { storeNewForward } from './useForwards';

const MAX_IMPORT_FILE_BYTES = 20 * 1024 * 1024;

/** `importFile` lets the user pick a file of places, uploads it and opens Forward Review. */
export function useFileImport() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requireAccount = useRequireAccount();
  const { pickDocument } = useServices();

  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn() {
      const document = await pickDocument();
      if (!document) return null;
      if (document.byteCount > MAX_IMPORT_FILE_BYTES) {
        const message = `file must be at most ${MAX_IMPORT_FILE_BYTES} bytes, got ${document.byteCount}`;
        throw new ApiError({ code: 'file_too_large', message, status: 413 });
      }
      return uploadImportFile(document.formPart);
    },
    onSuccess(job) {
      if (!job) return;
      storeNewForward(queryClient, job);
      navigation.navigate('ForwardReview', { jobId: job.id });
    },
  });

  return {
    importFile: () => requireAccount(() => mutate()),
    isImporting: isPending,
    error,
    clearError: reset,
  };
}
