import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
  type ColorName,
  type IconName,
} from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  success: { fill: 'successContainer', content: 'success' },
  danger: { fill: 'errorContainer', content: 'error' },
  outline: { fill: null, content: 'text' },
  text: { fill: null, content: 'primary' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps extends Omit<Partial<TouchableProps>, 'children'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = variants[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      {...touchableProps}
      onPress={() => {
        if (!loading) onPress();
      }}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.outline },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 17 : 19} color={content} />
      )}
      <Text
        variant={compact ? 'label' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
