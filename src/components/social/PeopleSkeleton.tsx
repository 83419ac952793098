import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../styles';
import { Skeleton, SkeletonGroup } from '../feedback';

/** Rows of an avatar and two lines. */
export function PeopleSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="40%" />
            <Skeleton width="85%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
