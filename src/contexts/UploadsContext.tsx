import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

import { requestApi } from '../api';
import { uploadPlaceMedia } from '../api/uploads';
import { useSnackbar } from '../components/feedback/SnackbarProvider';
import { useIsForeground } from '../hooks/useIsForeground';
import { refreshMaps } from '../hooks/useMapWrite';
import { i18n } from '../i18n';
import { ScopedStorage } from '../offline/scopedStorage';
import { useServices } from '../services/ServicesContext';
import { persistUploads } from '../uploads/persistUploads';
import { prepareUpload } from '../uploads/prepareUpload';
import { canRetry, isUnfinished, UploadQueue, type Upload } from '../uploads/uploadQueue';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useIsOnline } from './ConnectivityContext';
import { useSession } from './SessionContext';

const [UploadsContext, useUploadQueue] = createRequiredContext<UploadQueue>('UploadsContext');
export { useUploadQueue };

/** Holds the upload queue above the screens, so that uploads outlive the form that started them. */
export function UploadsProvider({ children }: { children: ReactNode }) {
  const { media } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { account, status } = useSession();
  const accountId = account?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const [queue] = useState(
    () =>
      new UploadQueue({
        createId: randomUUID,
        prepare: (picked) => prepareUpload(media, picked),
        async send(upload, transfer) {
          await uploadPlaceMedia(media, upload, transfer);
          await refreshMaps(queryClient);
        },
        revoke({ placeId: id, mediaId }) {
          // After a failure the item shows in its place's form, where the user can remove it.
          requestApi('delete', '/places/{id}/media/{mediaId}', { path: { id, mediaId } }).catch(
            () => undefined,
          );
        },
        onError: () => showSnackbar({ message: i18n.t('media.uploadFailed') }),
      }),
  );
  useEffect(() => {
    if (accountId === undefined) return;
    const stopPersisting = persistUploads(queue, new ScopedStorage(AsyncStorage, accountId));
    return () => {
      stopPersisting();
      queue.clear();
    };
  }, [queue, accountId]);

  useEffect(() => {
    if (isOnline && isForeground && status === 'signedIn') queue.retry(canRetry);
  }, [queue, isOnline, isForeground, status]);

  return <UploadsContext value={queue}>{children}</UploadsContext>;
}

function useUploads(): readonly Upload[] {
  const { subscribe, getSnapshot } = useUploadQueue();
  return useSyncExternalStore(subscribe, getSnapshot);
}

/** The number of items of saved places that can still reach the server. */
export function useUnfinishedUploadCount(): number {
  return useUploads().filter((upload) => !upload.isHeld && isUnfinished(upload)).length;
}

/** The place's items that have not reached the server yet, in order. */
export function usePlaceUploads(placeId: string): Upload[] {
  return useUploads().filter((upload) => upload.placeId === placeId);
}
