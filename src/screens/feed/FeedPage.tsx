import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceDetail } from '../../api/social';
import { PagedScrollView } from '../../components/PagedScrollView';
import { IconButton } from '../../components/ui';
import { useLike } from '../../hooks/useRelations';
import { scrimGradient, SCREEN_MARGIN, spacing, textScrim } from '../../styles';
import { FeedActions } from './FeedActions';
import { FeedCaption } from './FeedCaption';
import { FeedMedia, type Playback } from './FeedMedia';
import { MediaDots } from './MediaDots';

const [CLEAR, DARK] = scrimGradient;
/** How far the bottom scrim reaches above the caption, while it fades in. */
const SCRIM_FADE_HEIGHT = 110;

interface FeedPageProps {
  place: PlaceDetail;
  /** The distance from the visible page: -1, 0 or 1. */
  offset: number;
  playback: Playback;
}

export function FeedPage({ place, offset, playback }: FeedPageProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { isLiked, toggle: toggleLike } = useLike(place);
  const [mediaIndex, setMediaIndex] = useState(0);
  const isVisible = offset === 0;

  return (
    <View
      testID={isVisible ? 'feed-page' : 'feed-neighbour'}
      aria-hidden={!isVisible}
      style={styles.page}
    >
      <PagedScrollView testID="feed-media" pageWidth={width} onPageChange={setMediaIndex}>
        {place.media.map((media, index) => (
          <View key={media.id} style={styles.page}>
            {Math.abs(index - mediaIndex) <= 1 && (
              <FeedMedia
                media={media}
                category={place.category}
                // The next page's player buffers before the swipe.
                hasPlayer={index === mediaIndex && offset >= 0}
                playback={{ ...playback, isAllowed: playback.isAllowed && isVisible }}
                onDoublePress={() => isLiked || toggleLike()}
              />
            )}
          </View>
        ))}
      </PagedScrollView>
      <LinearGradient
        colors={[DARK, CLEAR]}
        style={[styles.topScrim, { height: insets.top + 96 }]}
      />
      {place.media[mediaIndex]?.kind === 'video' && (
        <IconButton
          variant="media"
          icon={playback.isMuted ? 'volume-mute' : 'volume-high'}
          iconSize={20}
          accessibilityLabel={t(playback.isMuted ? 'place.media.unmute' : 'place.media.mute')}
          onPress={() => playback.setIsMuted(!playback.isMuted)}
          style={[styles.muteButton, { top: insets.top + spacing.sm }]}
        />
      )}
      <View style={styles.overlay}>
        <View style={styles.bottomScrim}>
          <LinearGradient colors={[CLEAR, textScrim]} style={styles.scrimFade} />
          <LinearGradient colors={[textScrim, DARK]} style={styles.page} />
        </View>
        <View style={styles.caption}>
          <MediaDots index={mediaIndex} count={place.media.length} />
          <FeedCaption place={place} />
        </View>
        <FeedActions place={place} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  topScrim: { position: 'absolute', top: 0, start: 0, end: 0, opacity: 0.6, pointerEvents: 'none' },
  bottomScrim: {
    position: 'absolute',
    top: -SCRIM_FADE_HEIGHT,
    bottom: 0,
    start: 0,
    end: 0,
    pointerEvents: 'none',
  },
  scrimFade: { height: SCRIM_FADE_HEIGHT + spacing.xxl },
  muteButton: { position: 'absolute', end: spacing.md },
  overlay: {
    pointerEvents: 'box-none',
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingStart: SCREEN_MARGIN,
    paddingEnd: spacing.xs,
    paddingBottom: spacing.lg,
  },
  caption: { pointerEvents: 'box-none', flex: 1, gap: spacing.xs },
});
