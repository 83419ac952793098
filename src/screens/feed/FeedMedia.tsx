import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Category, Media } from '../../api';
import { Notice } from '../../components/feedback';
import { LoopingVideo } from '../../components/LoopingVideo';
import { Icon, Photo } from '../../components/ui';
import { useReconnection } from '../../hooks/useReconnection';
import { createThemedStyles, getCategoryStyle, radii, spacing } from '../../styles';

const DOUBLE_PRESS_INTERVAL_MS = 300;

const heartAnimation = {
  animationName: {
    '0%': { opacity: 0, transform: [{ scale: 0.4 }] },
    '25%': { opacity: 1, transform: [{ scale: 1.15 }] },
    '70%': { opacity: 1, transform: [{ scale: 1 }] },
    '100%': { opacity: 0, transform: [{ scale: 1.2 }] },
  },
  animationDuration: 750,
};

export interface Playback {
  /** False while the page, the tab or the app is out of sight. */
  isAllowed: boolean;
  isMuted: boolean;
  setIsMuted(isMuted: boolean): void;
}

interface FeedMediaProps {
  media: Media;
  category: Category | null;
  /** Without a player, a video shows its poster. */
  hasPlayer: boolean;
  playback: Playback;
  onDoublePress(): void;
}

/** A full-screen photo or video. A press pauses or resumes a video. */
export function FeedMedia({ media, category, hasPlayer, playback, onDoublePress }: FeedMediaProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isPaused, setIsPaused] = useState(isMotionReduced);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const [doublePressCount, setDoublePressCount] = useState(0);
  const lastPressTimeRef = useRef(0);
  const isPlayable = media.kind === 'video' && !hasFailed;

  function handlePress() {
    // The two presses of a double press cancel each other.
    setIsPaused(!isPaused);
    const isDoublePress = Date.now() - lastPressTimeRef.current < DOUBLE_PRESS_INTERVAL_MS;
    lastPressTimeRef.current = isDoublePress ? 0 : Date.now();
    if (!isDoublePress) return;
    setDoublePressCount(doublePressCount + 1);
    onDoublePress();
  }

  function reloadMedia() {
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  }
  useReconnection(() => hasFailed && reloadMedia());

  return (
    <Photo
      key={retryCount}
      media={media}
      size="full"
      fallback={{ gradient: getCategoryStyle(category).gradient }}
      onFailure={() => media.kind === 'photo' && setHasFailed(true)}
      style={styles.fill}
    >
      {isPlayable && hasPlayer && (
        <LoopingVideo
          url={media.url}
          isPlaying={playback.isAllowed && !isPaused}
          isMuted={playback.isMuted}
          onError={() => setHasFailed(true)}
        />
      )}
      <Pressable
        testID="feed-media-surface"
        accessible={isPlayable}
        focusable={isPlayable}
        accessibilityRole={isPlayable ? 'button' : undefined}
        accessibilityLabel={
          isPlayable ? t(isPaused ? 'place.media.play' : 'place.media.pause') : undefined
        }
        onPress={handlePress}
        style={[styles.fill, styles.center]}
      >
        {isPlayable && isPaused && (
          <View style={styles.playIcon}>
            <Icon name="play" size={34} color="onMedia" />
          </View>
        )}
        {doublePressCount > 0 && !isMotionReduced && (
          <Animated.View key={doublePressCount} style={[styles.heart, heartAnimation]}>
            <Icon name="heart" size={112} color="like" />
          </Animated.View>
        )}
      </Pressable>
      {hasFailed && (
        <Notice
          tone="accent"
          icon="image-outline"
          message={t(`feed.mediaFailed.${media.kind}`)}
          action={{ label: t('common.retry'), onPress: reloadMedia }}
          style={styles.failure}
        />
      )}
    </Photo>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center', paddingBottom: '55%' },
  playIcon: { padding: 20, borderRadius: radii.pill, backgroundColor: colors.mediaControl },
  heart: { position: 'absolute', top: '24%', opacity: 0 },
  failure: { position: 'absolute', top: '18%', start: spacing.xl, end: spacing.xl },
}));
