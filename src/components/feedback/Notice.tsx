import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type IconName } from '../../styles';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface NoticeProps {
  message: string;
  tone?: 'primary' | 'accent' | 'success' | 'error';
  icon?: IconName;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

/** An inline message, such as the reason that a form was not saved. */
export function Notice({
  message,
  tone = 'primary',
  icon = tone === 'error' ? 'alert-circle' : 'information-circle',
  action,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }, style]}>
      <Icon name={icon} size={20} color={tone} />
      <Text
        variant="caption"
        accessibilityRole={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button compact variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', paddingHorizontal: spacing.xs },
});
