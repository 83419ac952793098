import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { getErrorMessage } from '../../i18n';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
  /** Adds a Retry button. */
  onRetry?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Shows why a request failed; renders nothing without an error. */
export function ErrorNotice({ error, onRetry, style }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: () => onRetry() }}
      style={style}
    />
  );
}
