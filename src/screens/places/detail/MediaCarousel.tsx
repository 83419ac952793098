import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Media, Place } from '../../../api';
import { PagedScrollView } from '../../../components/PagedScrollView';
import { Photo, Touchable } from '../../../components/ui';
import { radii, scrimGradient, SCREEN_MARGIN, spacing } from '../../../styles';
import { PageCounter } from './PageCounter';
import { PhotoViewer } from './PhotoViewer';
import { PlaceVideo } from './PlaceVideo';

interface MediaCarouselProps {
  place: Place;
  height: number;
  /** A video plays only while this is true. */
  isVisible: boolean;
}

/** The place's photos and videos, or its category's gradient. A photo opens full screen. */
export function MediaCarousel({
  place: { media, category },
  height,
  isVisible,
}: MediaCarouselProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = media.filter((item) => item.kind === 'photo');

  function renderPage(item: Media, index: number) {
    const photo = <Photo media={item} size="full" category={category} style={{ height }} />;
    if (item.kind === 'video') {
      return (
        <View key={item.id}>
          {photo}
          {isVisible && index === pageIndex && <PlaceVideo url={item.url} />}
        </View>
      );
    }
    const photoIndex = photos.indexOf(item);
    return (
      <Touchable
        key={item.id}
        accessibilityLabel={t('place.media.viewPhoto', {
          number: photoIndex + 1,
          total: photos.length,
        })}
        onPress={() => setViewerIndex(photoIndex)}
      >
        {photo}
      </Touchable>
    );
  }

  if (media.length === 0)
    return <Photo media={null} size="full" category={category} style={{ height }} />;
  return (
    <View style={{ height }}>
      <PagedScrollView testID="media-carousel" pageWidth={width} onPageChange={setPageIndex}>
        {media.map(renderPage)}
      </PagedScrollView>
      <LinearGradient colors={[scrimGradient[1], scrimGradient[0]]} style={styles.statusBarScrim} />
      <PageCounter index={pageIndex} total={media.length} style={styles.counter} />
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          index={viewerIndex}
          onIndexChange={setViewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: 110,
    opacity: 0.55,
    pointerEvents: 'none',
  },
  counter: { position: 'absolute', end: SCREEN_MARGIN, bottom: radii.sheet + spacing.md },
});
