import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlaceUploads } from '../../contexts/UploadsContext';
import { spacing } from '../../styles';
import { ProgressBar, Text } from '../ui';

/** One line about a place's unfinished uploads; nothing when it has none. */
export function UploadStatus({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const uploads = usePlaceUploads(placeId);
  const currentUpload = uploads.find(({ error }) => error === null);

  if (currentUpload) {
    const label = t('media.remainingCount', { count: uploads.length });
    return (
      <>
        <Text variant="caption" color="primary">
          {label}
        </Text>
        <ProgressBar
          progress={currentUpload.progress ?? 0}
          color="primary"
          accessibilityLabel={label}
          style={styles.progress}
        />
      </>
    );
  }
  if (uploads.length === 0) return null;
  return (
    <Text variant="captionStrong" color="error">
      {t('media.failedCount', { count: uploads.length })}
    </Text>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: spacing.xs } });
