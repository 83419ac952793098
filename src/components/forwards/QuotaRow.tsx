import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForwardQuota } from '../../api/forwards';
import { i18n, joinDetails } from '../../i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import { Button, Text } from '../ui';

/** The time of day, on this phone's clock, at which the free forwards return. */
export function formatResetTime({ resetsAt }: ForwardQuota): string {
  const time = new Date(resetsAt).toLocaleTimeString(i18n.language, {
    hour: 'numeric',
    minute: '2-digit',
  });
  // A no-break space keeps "AM" on the line of its digits.
  return time.replace(' ', '\u00A0');
}

/** The day's free forwards and the pack balance, with the way to the store. */
export function QuotaRow({ quota }: { quota: ForwardQuota }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { freeUsed, freeRemaining, packBalance } = quota;
  const details = joinDetails(
    packBalance > 0 && t('forwards.quota.packBalance', { count: packBalance }),
    freeUsed > 0 && t('forwards.quota.resetsAt', { time: formatResetTime(quota) }),
  );
  return (
    <View style={styles.row}>
      <View style={styles.dots}>
        {Array.from({ length: freeUsed + freeRemaining }, (_, index) => (
          <View key={index} style={[styles.dot, index < freeRemaining && styles.remainingDot]} />
        ))}
      </View>
      <View style={styles.text}>
        <Text variant="caption">
          {freeRemaining > 0
            ? t('forwards.quota.freeRemaining', { count: freeRemaining })
            : t('forwards.quota.noneFree')}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        )}
      </View>
      <Button
        compact
        variant="text"
        label={t('forwards.quota.buyPack')}
        onPress={() => navigation.navigate('Store')}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.border },
  remainingDot: { backgroundColor: colors.primary },
  text: { flex: 1 },
  button: { paddingHorizontal: 0 },
}));
