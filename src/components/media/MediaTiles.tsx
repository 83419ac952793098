import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Media } from '../../api';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../../styles';
import type { Upload } from '../../uploads/uploadQueue';
import { Badge, Icon, Photo, ProgressBar, Text, Touchable } from '../ui';

/** Fits three tiles in a row on a screen of 320 points, and four on one of 390. */
const TILE_SIZE = 83;

export function AddMediaTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={t('media.addLabel')}
      onPress={onPress}
      style={[styles.tile, styles.addTile]}
    >
      <Icon name="camera" size={26} color="primary" />
      <Text
        variant="captionStrong"
        color="primary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('media.add')}
      </Text>
    </Touchable>
  );
}

interface StoredMediaTileProps {
  media: Media;
  label: string;
  isCover: boolean;
  onPress: () => void;
}

export function StoredMediaTile({ media, label, isCover, onPress }: StoredMediaTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable testID="stored-media" accessibilityLabel={label} onPress={onPress}>
      <Photo media={media} style={styles.tile}>
        {media.kind === 'video' && <Icon name="play-circle" size={34} color="onMedia" />}
        {isCover && <Badge tone="media" label={t('media.cover')} style={styles.coverBadge} />}
      </Photo>
    </Touchable>
  );
}

interface UploadTileProps {
  upload: Upload;
  label: string;
  onCancel: () => void;
}

export function UploadTile({ upload, label, onCancel }: UploadTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { files, isHeld, progress, error } = upload;
  const hasFailed = error !== null;
  const isWaitingForSave = isHeld && files !== null;
  const preview = files && (files.poster ?? files.file);

  return (
    <View testID="upload" style={styles.tile}>
      {preview && <Image source={{ uri: preview.uri }} style={StyleSheet.absoluteFill} />}
      {hasFailed && (
        <View style={[StyleSheet.absoluteFill, styles.scrim, styles.failure]}>
          <Icon name="alert-circle" size={30} color="error" />
        </View>
      )}
      {!hasFailed && !isWaitingForSave && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <ActivityIndicator aria-hidden color={colors.onMedia} />
        </View>
      )}
      {isWaitingForSave && files.poster && <Icon name="play-circle" size={34} color="onMedia" />}
      {!hasFailed && files && !isHeld && (
        <View style={styles.progress}>
          <ProgressBar
            progress={progress ?? 0}
            color="primary"
            accessibilityLabel={t('media.uploadingLabel', { label })}
          />
        </View>
      )}
      <Touchable
        accessibilityLabel={t('media.cancelLabel', { label })}
        onPress={onCancel}
        style={styles.cancelTarget}
      >
        <View style={styles.cancelIcon}>
          <Icon name="close" size={16} color="onMedia" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.skeleton,
  },
  addTile: {
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  coverBadge: { position: 'absolute', bottom: spacing.xs, start: spacing.xs },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
  failure: { backgroundColor: colors.errorContainer },
  progress: {
    position: 'absolute',
    bottom: spacing.sm,
    start: spacing.sm,
    end: spacing.sm,
    borderWidth: 1,
    borderColor: colors.onMedia,
    borderRadius: radii.pill,
  },
  cancelTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  cancelIcon: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaControl,
  },
}));
