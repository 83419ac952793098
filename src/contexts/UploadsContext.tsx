import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

import { requestApi } from '../api';
import { uploadPlaceMedia } from '../api/uploads';
import { useSnackbar } from '../components/feedback/SnackbarProvider';
import { refreshMaps } from '../hooks/useMapWrite';
import { i18n } from '../i18n';
import { useServices } from '../services/ServicesContext';
import { prepareUpload } from '../uploads/prepareUpload';
import { UploadQueue, type Upload } from '../uploads/uploadQueue';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useSession } from './SessionContext';

const [UploadsContext, useUploadQueue] = createRequiredContext<UploadQueue>('UploadsContext');
export { useUploadQueue };

/** Holds the upload queue above the screens, so that uploads outlive the form that started them. */
export function UploadsProvider({ children }: { children: ReactNode }) {
  const { media } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const accountId = useSession().account?.id;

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
  useEffect(() => () => queue.clear(), [queue, accountId]);

  return <UploadsContext value={queue}>{children}</UploadsContext>;
}

/** The place's items that have not reached the server yet, in order. */
export function usePlaceUploads(placeId: string): Upload[] {
  const { subscribe, getSnapshot } = useUploadQueue();
  return useSyncExternalStore(subscribe, getSnapshot).filter(
    (upload) => upload.placeId === placeId,
  );
}
