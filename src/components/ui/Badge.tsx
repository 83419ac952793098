import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type ColorName, type IconName } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

const tones = {
  neutral: { fill: 'surfaceMuted', content: 'textSecondary' },
  primary: { fill: 'primaryContainer', content: 'primary' },
  accent: { fill: 'accentContainer', content: 'accent' },
  success: { fill: 'successContainer', content: 'success' },
  error: { fill: 'errorContainer', content: 'error' },
  media: { fill: 'mediaControl', content: 'onMedia' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof tones;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="captionStrong" color={content} userText style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
  },
  label: { flexShrink: 1 },
});
