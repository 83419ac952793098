import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '../../../components/ui';
import { radii, SCREEN_MARGIN, spacing } from '../../../styles';

/** Loops a video over its poster, muted at first. It leaves the poster showing if it cannot play. */
export function PlaceVideo({ url }: { url: string }) {
  const { t } = useTranslation();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { muted } = useEvent(player, 'mutedChange', { muted: player.muted });

  useEffect(() => {
    if (isPaused) player.pause();
    else player.play();
  }, [player, isPaused]);

  if (status === 'error') return null;
  return (
    <>
      <VideoView
        player={player}
        contentFit="cover"
        nativeControls={false}
        playsInline
        surfaceType="textureView"
        style={styles.video}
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
          icon={muted ? 'volume-mute' : 'volume-high'}
          iconSize={18}
          accessibilityLabel={t(muted ? 'place.media.unmute' : 'place.media.mute')}
          onPress={() => setMuted(player, !muted)}
        />
      </View>
    </>
  );
}

function setMuted(player: VideoPlayer, isMuted: boolean) {
  player.muted = isMuted;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  controls: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    bottom: radii.sheet + spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
