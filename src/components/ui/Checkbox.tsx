import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import { playHaptic } from '../../utils/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Replaces the visible label. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({ label, checked, onChange, children, style }: CheckboxProps) {
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      aria-checked={checked}
      onPress={() => {
        playHaptic('selection');
        onChange(!checked);
      }}
      style={[styles.row, style]}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={26}
        color={checked ? 'primary' : 'outline'}
      />
      <View style={styles.content}>{children ?? <Text>{label}</Text>}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});
