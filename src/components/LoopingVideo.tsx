import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

interface LoopingVideoProps {
  url: string;
  isPlaying: boolean;
  isMuted: boolean;
  onError(): void;
}

/** Covers its parent. Each instance owns one player, which is released on unmount. */
export function LoopingVideo({ url, isPlaying, isMuted, onError }: LoopingVideoProps) {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = isMuted;
    // The iOS default stops the user's music even for a muted video.
    newPlayer.audioMixingMode = 'auto';
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      playsInline
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

function setMuted(player: VideoPlayer, isMuted: boolean) {
  player.muted = isMuted;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
