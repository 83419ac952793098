import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api';
import { getErrorMessage } from '../../i18n';
import { radii, spacing, type IconName } from '../../styles';
import { BrandGradient } from '../ui/BrandGradient';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface StateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** An empty, denied or signed-out state: an icon, one sentence and what to do next. */
export function StateView({ icon, title, message, action, secondaryAction }: StateViewProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <BrandGradient style={styles.iconCircle}>
        <Icon name={icon} size={38} color="onHeader" />
      </BrandGradient>
      <Text accessibilityRole="header" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

export function OfflineState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <StateView
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** The cause of `error` with Retry; the offline state when the server was unreachable. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'network_error')) return <OfflineState onRetry={onRetry} />;
  return (
    <StateView
      icon="alert-circle-outline"
      title={t('common.loadFailedTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
  message: { maxWidth: 320 },
  actions: { minWidth: 180, gap: spacing.xs, marginTop: spacing.md },
});
