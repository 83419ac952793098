import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Media } from '../../../api';
import { IconButton } from '../../../components/ui';
import { useLocale } from '../../../i18n';
import { createThemedStyles, SCREEN_MARGIN, spacing } from '../../../styles';
import { PageCounter } from './PageCounter';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: Media[];
  index: number;
  onIndexChange(index: number): void;
  onClose(): void;
}

/** Shows photos full screen. Swiping sideways changes the photo; swiping down closes the viewer. */
export function PhotoViewer({ photos, index, onIndexChange, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isRtl } = useLocale();
  const photo = photos[index];

  function movePage(step: number) {
    if (photos[index + step]) onIndexChange(index + step);
  }

  return (
    <Modal
      accessibilityLabel={t('place.media.viewer')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        {photo && (
          <ZoomablePhoto
            key={photo.id}
            photo={photo}
            onSwipeSideways={(directionX) => movePage(isRtl ? directionX : -directionX)}
            onSwipeDown={onClose}
          />
        )}
        <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
          <IconButton
            variant="media"
            icon="close"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
        {photos.length > 1 && (
          <View style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              variant="media"
              icon="chevron-back"
              disabled={index === 0}
              accessibilityLabel={t('place.media.previous')}
              onPress={() => movePage(-1)}
            />
            <PageCounter index={index} total={photos.length} />
            <IconButton
              variant="media"
              icon="chevron-forward"
              disabled={index === photos.length - 1}
              accessibilityLabel={t('place.media.next')}
              onPress={() => movePage(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  bar: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}));
