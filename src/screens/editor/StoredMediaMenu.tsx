import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reorderItems } from 'react-native-reorderable-list';

import { requestApi, type Media } from '../../api';
import { useConfirm, useErrorSnackbar } from '../../components/feedback';
import { ActionMenu, type MenuAction } from '../../components/ui';
import { useMapWrite } from '../../hooks/useMapWrite';
import { PhotoViewer } from '../places/detail/PhotoViewer';

interface StoredMediaMenuProps {
  placeId: string;
  mediaList: Media[];
  /** The item whose menu is open, or null. */
  selection: { media: Media; label: string } | null;
  onClose: () => void;
}

export function StoredMediaMenu({ placeId, mediaList, selection, onClose }: StoredMediaMenuProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const write = useMapWrite((send: () => Promise<unknown>) => send(), { scopeId: placeId });
  const photos = mediaList.filter(({ kind }) => kind === 'photo');

  function applyChange(send: () => Promise<unknown>) {
    write.mutateAsync(send).catch(showError);
  }

  function moveMedia(fromIndex: number, toIndex: number) {
    const body = { mediaIds: reorderItems(mediaList, fromIndex, toIndex).map(({ id }) => id) };
    applyChange(() =>
      requestApi('put', '/places/{id}/media-order', { path: { id: placeId }, body }),
    );
  }

  async function removeMedia({ id: mediaId, kind }: Media) {
    const isConfirmed = await confirm({
      title: t(`media.removeTitle.${kind}`),
      message: t('media.removeMessage'),
      confirmLabel: t('media.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const path = { id: placeId, mediaId };
    applyChange(() => requestApi('delete', '/places/{id}/media/{mediaId}', { path }));
  }

  function listActions(media: Media): MenuAction[] {
    const index = mediaList.findIndex(({ id }) => id === media.id);
    const actions: (MenuAction | false)[] = [
      media.kind === 'photo' && {
        label: t('media.view'),
        icon: 'expand',
        onPress: () => setViewedIndex(photos.findIndex(({ id }) => id === media.id)),
      },
      index > 0 && {
        label: t('media.makeCover'),
        icon: 'star',
        onPress: () => moveMedia(index, 0),
      },
      index < mediaList.length - 1 && {
        label: t('media.moveLater'),
        icon: 'arrow-forward',
        onPress: () => moveMedia(index, index + 1),
      },
      {
        label: t('media.remove'),
        icon: 'trash',
        destructive: true,
        onPress: () => removeMedia(media),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  return (
    <>
      {selection && (
        <ActionMenu
          visible
          title={selection.label}
          actions={listActions(selection.media)}
          onClose={onClose}
        />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}
