import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../contexts/ConnectivityContext';
import { createThemedStyles, SCREEN_MARGIN, spacing } from '../../styles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="accent" />
      <Text variant="captionStrong" color="accent" style={styles.label}>
        {t('common.offline.banner')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    backgroundColor: colors.accentContainer,
  },
  label: { flexShrink: 1 },
}));
