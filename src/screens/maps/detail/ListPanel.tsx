import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '../../../components/ui';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../styles';

const STOPS = ['peek', 'half', 'full'] as const;
const PEEK_HEIGHT = 104;
const HALF_HEIGHT_RATIO = 0.56;
/** A released drag lands on the stop nearest to where this much more motion would take it. */
const PROJECTION_SECONDS = 0.15;

export type PanelStop = (typeof STOPS)[number];
type PanelHeights = Record<PanelStop, number>;

/** Returns the panel's height at each stop. At `full` it leaves `topClearance` free. */
export function usePanelHeights(topClearance: number): PanelHeights {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return {
    peek: PEEK_HEIGHT + bottom,
    half: Math.round(height * HALF_HEIGHT_RATIO),
    full: height - topClearance,
  };
}

interface ListPanelProps {
  heights: PanelHeights;
  stop: PanelStop;
  onStopChange(stop: PanelStop): void;
  children: ReactNode;
}

/**
 * A panel over the bottom of a map, resized by its handle. Unlike a bottom sheet, it lets its list
 * scroll at every height, so the map and the list can be used together.
 */
export function ListPanel({ heights, stop, onStopChange, children }: ListPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stopHeight = heights[stop];
  const height = useSharedValue(stopHeight);
  useEffect(() => height.set(withTiming(stopHeight)), [height, stopHeight]);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  // The handle moves with the pointer, so the end of a drag can also count as a press on it.
  const hasDragged = useSharedValue(false);

  const drag = Gesture.Pan()
    .activeOffsetY([-4, 4])
    .onBegin(() => hasDragged.set(false))
    .onStart(() => hasDragged.set(true))
    .onChange(({ changeY }) =>
      height.set(clamp(height.get() - changeY, heights.peek, heights.full)),
    )
    .onEnd(({ velocityY }) => {
      const projectedHeight = height.get() - velocityY * PROJECTION_SECONDS;
      const nearestStop = STOPS.reduce((best, next) =>
        Math.abs(heights[next] - projectedHeight) < Math.abs(heights[best] - projectedHeight)
          ? next
          : best,
      );
      height.set(withTiming(heights[nearestStop]));
      scheduleOnRN(onStopChange, nearestStop);
    });

  return (
    <Animated.View style={[styles.panel, heightStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.dragArea}>
          <Touchable
            accessibilityLabel={t(stop === 'full' ? 'mapDetail.showMap' : 'mapDetail.expandList')}
            onPress={() => {
              if (!hasDragged.get()) onStopChange(stop === 'half' ? 'full' : 'half');
              hasDragged.set(false);
            }}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </Touchable>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  // Overlaps the top of the list, so that a thin handle has a full touch target.
  dragArea: { zIndex: 1, marginBottom: -spacing.lg },
  handleArea: { height: MIN_TOUCH_SIZE, alignItems: 'center', paddingTop: spacing.md },
  handle: {
    width: 38,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.45,
  },
}));
