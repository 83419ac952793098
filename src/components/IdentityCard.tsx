import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../i18n';
import { createThemedStyles, spacing } from '../styles';
import { Card, Text, useIsLargeText } from './ui';

interface Statistic {
  /** In the plural form for `count`. */
  label: string;
  count: number;
}

interface IdentityCardProps {
  avatar: ReactNode;
  name: string;
  /** A badge or a line below the name. */
  subtitle?: ReactNode;
  bio?: string | null;
  statistics: Statistic[];
  /** Buttons below the statistics. */
  children?: ReactNode;
}

export const IDENTITY_AVATAR_SIZE = 72;

export function IdentityCard({
  avatar,
  name,
  subtitle,
  bio,
  statistics,
  children,
}: IdentityCardProps) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={[styles.identity, !isStacked && styles.row]}>
        {avatar}
        <View style={[styles.names, !isStacked && styles.fill]}>
          <Text accessibilityRole="header" variant="heading" userText>
            {name}
          </Text>
          {subtitle}
        </View>
      </View>
      {bio ? (
        <Text variant="note" userText>
          {bio}
        </Text>
      ) : null}
      <View style={[styles.statistics, !isStacked && styles.columns]}>
        {statistics.map(({ label, count }, index) => (
          <View
            key={label}
            accessible
            accessibilityLabel={`${count} ${label}`}
            style={
              isStacked
                ? styles.stackedStatistic
                : [styles.statistic, index > 0 && styles.separated]
            }
          >
            <Text variant="heading" color="primary" align="center">
              {formatNumber(count)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              align={isStacked ? 'start' : 'center'}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  identity: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  names: { alignItems: 'flex-start', gap: spacing.xs },
  statistics: {
    paddingVertical: spacing.md,
    borderRadius: spacing.lg,
    backgroundColor: colors.surfaceMuted,
  },
  statistic: { flex: 1, paddingHorizontal: spacing.xs },
  stackedStatistic: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
  separated: { borderStartWidth: 1, borderStartColor: colors.border },
}));
