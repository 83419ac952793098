import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { LoopingVideo } from '../../../components/LoopingVideo';
import { IconButton } from '../../../components/ui';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { radii, SCREEN_MARGIN, spacing } from '../../../styles';

/** Loops a video over its poster, muted at first. It leaves the poster showing if it cannot play. */
export function PlaceVideo({ url }: { url: string }) {
  const { t } = useTranslation();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [isMuted, setIsMuted] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  // The system pauses the player in the background and does not resume it.
  const isForeground = useIsForeground();

  if (hasFailed) return null;
  return (
    <>
      <LoopingVideo
        url={url}
        isPlaying={!isPaused && isForeground}
        isMuted={isMuted}
        onError={() => setHasFailed(true)}
      />
      <View style={styles.controls}>
        <IconButton
          variant="media"
          icon={isPaused ? 'play' : 'pause'}
          iconSize={18}
          accessibilityLabel={t(isPaused ? 'place.media.play' : 'place.media.pause')}
          onPress={() => setIsPaused(!isPaused)}
        />
        <IconButton
          variant="media"
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          iconSize={18}
          accessibilityLabel={t(isMuted ? 'place.media.unmute' : 'place.media.mute')}
          onPress={() => setIsMuted(!isMuted)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    bottom: radii.sheet + spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
