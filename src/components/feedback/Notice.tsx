import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type IconName } from '../../styles';
import { Button, type ButtonProps } from '../ui/Button';
import { useIsLargeText } from '../ui/fontScale';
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
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }, style]}>
      <Icon name={icon} size={20} color={tone} />
      <View style={[styles.content, !isStacked && styles.row]}>
        <Text
          variant="caption"
          accessibilityRole={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.message, !isStacked && styles.fill]}
        >
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="text"
            style={isStacked ? styles.stackedAction : styles.action}
            {...action}
          />
        )}
      </View>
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
  content: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  message: { paddingVertical: spacing.md },
  action: { maxWidth: '45%', paddingHorizontal: spacing.xs },
  stackedAction: { alignSelf: 'flex-start', marginTop: -spacing.md, paddingHorizontal: 0 },
});
