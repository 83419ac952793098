import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radii, SCREEN_MARGIN, spacing, useTheme } from '../../styles';

const pulseAnimation = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One block in the shape of content that is loading. Place it in a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 14, radius = 7, style }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }, style]}
    />
  );
}

/** Pulses its skeletons together and announces them as one loading indicator. */
export function SkeletonGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={t('common.loading')}
      style={[styles.group, style, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}

/** Rows of a thumbnail and three lines. */
export function RowsSkeleton({ count = 6 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={72} height={72} radius={radii.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="90%" />
            <Skeleton width="35%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** Cards of a picture above two lines. */
export function CardsSkeleton({ count = 4, height = 200 }: { count?: number; height?: number }) {
  const { colors } = useTheme();
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.card, { height, backgroundColor: colors.surface }]}>
          <Skeleton radius={0} style={styles.picture} />
          <View style={styles.caption}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, gap: spacing.md, overflow: 'hidden', padding: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: { overflow: 'hidden', borderRadius: radii.card },
  picture: { flex: 1 },
  caption: { gap: spacing.sm, padding: 14 },
  lines: { flex: 1, gap: spacing.sm },
});
