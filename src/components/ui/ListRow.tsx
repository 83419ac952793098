import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, type IconName } from '../../styles';
import { Card } from './Card';
import { useIsLargeText } from './fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown at the end. */
  value?: string;
  icon?: IconName;
  /** Replaces `icon`, e.g. with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  destructive = false,
  disabled,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconTile, destructive && styles.destructiveTile]}>
          <Icon name={icon} size={19} color={destructive ? 'error' : 'primary'} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={destructive ? 'error' : 'text'} userText>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {value && isStacked ? (
          <Text variant="caption" color="textSecondary">
            {value}
          </Text>
        ) : null}
      </View>
      {value && !isStacked ? (
        <Text variant="caption" color="textSecondary" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="outline" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them and an optional title above. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {title ? (
        <Text
          accessibilityRole="header"
          variant="label"
          color="textSecondary"
          style={styles.groupTitle}
        >
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {Children.map(rows, (row, index) => (
          <Fragment>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.primaryContainer,
  },
  destructiveTile: { backgroundColor: colors.errorContainer },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
  group: { gap: spacing.sm },
  groupTitle: { paddingHorizontal: spacing.xs },
}));
