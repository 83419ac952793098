import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../../components/ui';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../../styles';

export const TOOLBAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

/** The buttons that float over the top of Map Detail; `children` go at the end. */
export function MapToolbar({ children }: { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toolbar, { paddingTop: insets.top + spacing.sm }]}>
      <BackButton variant="floating" />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
