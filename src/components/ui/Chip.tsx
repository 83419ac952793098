import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_MARGIN,
  spacing,
  type IconName,
} from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  iconTint?: string;
  /** Replaces `icon`, e.g. with a flag. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  /** Casts a shadow, for a chip that lies on a map. */
  floating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  iconTint,
  leading,
  trailingIcon,
  floating = false,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const contentColor = selected ? 'primary' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, floating && styles.floating, selected && styles.selected]}>
        {leading ?? (icon && <Icon name={icon} size={16} color={contentColor} tint={iconTint} />)}
        <Text variant="label" color={contentColor} userText numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
      </View>
    </Touchable>
  );
}

/** A full-width row of chips. A ScrollView, because a horizontal FlashList fails in RTL. */
export function ChipRow({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: shadows.card },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { maxWidth: 240 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.xs,
  },
}));
