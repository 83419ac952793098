import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type IconName } from '../../styles';
import { Icon, Text, Touchable, type TouchableProps } from '../ui';

interface ActionTileProps extends Omit<Partial<TouchableProps>, 'children' | 'style'> {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: 'primary' | 'success' | 'error';
}

/** One of the Place Sheet's actions: an icon over a short label. */
export function ActionTile({ icon, label, tone = 'primary', ...touchableProps }: ActionTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      {...touchableProps}
      style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} size={21} color={tone} />
      <Text variant="captionStrong" color={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionTileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
});
