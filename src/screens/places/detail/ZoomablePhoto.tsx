import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Media } from '../../../api';
import { Photo } from '../../../components/ui';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 70;

interface ZoomablePhotoProps {
  photo: Media;
  /** `directionX` is 1 for a swipe to the right and -1 for one to the left. */
  onSwipeSideways(directionX: number): void;
  onSwipeDown(): void;
}

/** Pinch or double-tap to zoom. A drag pans the zoomed photo, and is a swipe otherwise. */
export function ZoomablePhoto({ photo, onSwipeSideways, onSwipeDown }: ZoomablePhotoProps) {
  const windowSize = useWindowDimensions();
  const fitRatio = Math.min(windowSize.width / photo.width, windowSize.height / photo.height);
  const size = { width: photo.width * fitRatio, height: photo.height * fitRatio };
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to `targetScale` and moves the photo back inside the window's edges. */
  function settlePhoto(targetScale: number) {
    'worklet';
    const limitX = Math.max(0, (size.width * targetScale - windowSize.width) / 2);
    const limitY = Math.max(0, (size.height * targetScale - windowSize.height) / 2);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -limitX, limitX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -limitY, limitY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settlePhoto(scale.get()));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(10)
    .onEnd(() => settlePhoto(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isComplete) => {
      if (isComplete && scale.get() === 1) {
        if (Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY))) {
          scheduleOnRN(onSwipeSideways, Math.sign(translationX));
        } else if (translationY > SWIPE_DISTANCE) {
          scheduleOnRN(onSwipeDown);
        }
      }
      settlePhoto(scale.get());
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} testID="photo-viewer" style={styles.frame}>
        <Animated.View style={[styles.photo, transformStyle]}>
          <Photo media={photo} size="full" style={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { pointerEvents: 'none' },
});
