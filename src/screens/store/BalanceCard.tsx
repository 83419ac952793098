import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, Skeleton } from '../../components/feedback';
import { formatResetTime } from '../../components/forwards/QuotaRow';
import { Card, Text } from '../../components/ui';
import { useForwardQuota } from '../../hooks/useForwards';
import { formatNumber } from '../../i18n';
import { createThemedStyles, spacing } from '../../styles';

/** The user's free forwards and pack credits. */
export function BalanceCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: quota, isError, refetch } = useForwardQuota();

  if (!quota && isError) {
    return (
      <Notice
        tone="error"
        message={t('store.balance.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <BalanceFigure
        value={quota?.freeRemaining}
        label={t('store.balance.free')}
        detail={quota ? t('store.balance.resetsAt', { time: formatResetTime(quota) }) : ' '}
      />
      <View style={styles.divider} />
      <BalanceFigure
        value={quota?.packBalance}
        label={t('store.balance.pack')}
        detail={t('store.balance.noExpiry')}
      />
    </Card>
  );
}

function BalanceFigure(props: { value: number | undefined; label: string; detail: string }) {
  const { value, label, detail } = props;
  const styles = useStyles();
  return (
    <View
      accessible
      accessibilityLabel={value === undefined ? label : `${label}: ${value}. ${detail}`}
      style={styles.figure}
    >
      {value === undefined ? (
        <Skeleton width={36} height={34} />
      ) : (
        <Text variant="title" color="primary" align="center">
          {formatNumber(value)}
        </Text>
      )}
      <Text variant="label" align="center">
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {detail}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  figure: { flex: 1, alignItems: 'center' },
  divider: { width: 1, backgroundColor: colors.border },
}));
