import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Media } from '../../api';
import { Notice } from '../../components/feedback';
import { AddMediaTile, StoredMediaTile, UploadTile } from '../../components/media/MediaTiles';
import { useMediaPicker } from '../../components/media/useMediaPicker';
import { ActionMenu, Text } from '../../components/ui';
import { mediaLimits } from '../../constants/media';
import { usePlaceUploads, useUploadQueue } from '../../contexts/UploadsContext';
import { getErrorMessage } from '../../i18n';
import type { PickOptions } from '../../services/media/types';
import { spacing } from '../../styles';
import { canRetry, isUnfinished, type Upload } from '../../uploads/uploadQueue';
import { StoredMediaMenu } from './StoredMediaMenu';

interface MediaFieldProps {
  placeId: string;
  /** Undefined for a place that is not saved yet, whose uploads wait for the save. */
  storedMedia: Media[] | undefined;
}

/** A grid of the place's photos and videos, followed by its unfinished uploads. */
export function MediaField({ placeId, storedMedia }: MediaFieldProps) {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const pickMedia = useMediaPicker();
  const [isSourceMenuOpen, setIsSourceMenuOpen] = useState(false);
  const [hasExceededLimit, setHasExceededLimit] = useState(false);
  const [selection, setSelection] = useState<{ media: Media; label: string } | null>(null);
  const mediaList = storedMedia ?? [];
  const uploads = usePlaceUploads(placeId).filter(
    ({ mediaId }) => !mediaList.some(({ id }) => id === mediaId),
  );
  const usedCount = mediaList.length + uploads.filter(isUnfinished).length;
  const freeCount = mediaLimits.countPerPlace - usedCount;

  const getLabel = (kind: Media['kind'], index: number) =>
    t(`media.itemLabel.${kind}`, { number: index + 1 });
  const getUploadLabel = (upload: Upload) =>
    getLabel(upload.picked.kind, mediaList.length + uploads.indexOf(upload));
  const retryUpload = ({ mediaId }: Upload) => queue.retry((other) => other.mediaId === mediaId);
  const cancelUpload = ({ mediaId }: Upload) => queue.cancel((other) => other.mediaId === mediaId);

  async function addMedia(source: PickOptions['source'], kinds: PickOptions['kinds']) {
    const items = await pickMedia({ source, kinds, maxCount: freeCount });
    // Some Android pickers ignore the limit.
    setHasExceededLimit(items.length > freeCount);
    queue.add(placeId, items.slice(0, freeCount), { isHeld: storedMedia === undefined });
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {t('media.label')}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.count}>
          {`${usedCount}/${mediaLimits.countPerPlace}`}
        </Text>
      </View>
      <View style={styles.grid}>
        <AddMediaTile
          onPress={() => (freeCount > 0 ? setIsSourceMenuOpen(true) : setHasExceededLimit(true))}
        />
        {mediaList.map((media, index) => {
          const label = getLabel(media.kind, index);
          return (
            <StoredMediaTile
              key={media.id}
              media={media}
              label={label}
              isCover={index === 0}
              onPress={() => setSelection({ media, label })}
            />
          );
        })}
        {uploads.map((upload) => (
          <UploadTile
            key={upload.mediaId}
            upload={upload}
            label={getUploadLabel(upload)}
            onCancel={() => cancelUpload(upload)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t(storedMedia ? 'media.hint' : 'media.draftHint')}
      </Text>
      {hasExceededLimit && freeCount <= 0 && (
        <Notice tone="error" message={t('media.errors.too_many_media')} />
      )}
      {uploads
        .filter(({ error }) => error !== null)
        .map((upload) => (
          <Notice
            key={upload.mediaId}
            tone="error"
            message={`${getUploadLabel(upload)}: ${getErrorMessage(upload.error)}`}
            action={
              canRetry(upload)
                ? { label: t('common.retry'), onPress: () => retryUpload(upload) }
                : { label: t('media.remove'), onPress: () => cancelUpload(upload) }
            }
          />
        ))}
      <ActionMenu
        visible={isSourceMenuOpen}
        title={t('media.addLabel')}
        onClose={() => setIsSourceMenuOpen(false)}
        actions={[
          {
            label: t('media.fromLibrary'),
            icon: 'images',
            onPress: () => addMedia('library', ['photo', 'video']),
          },
          {
            label: t('media.takePhoto'),
            icon: 'camera',
            onPress: () => addMedia('camera', ['photo']),
          },
          {
            label: t('media.recordVideo'),
            icon: 'videocam',
            onPress: () => addMedia('camera', ['video']),
          },
        ]}
      />
      <StoredMediaMenu
        placeId={placeId}
        mediaList={mediaList}
        selection={selection}
        onClose={() => setSelection(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  count: { writingDirection: 'ltr' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
