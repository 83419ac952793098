import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback';
import { useForwardQuota } from '../../hooks/useForwards';

/** Warns, before account deletion, of the paid forwards that would be lost. */
export function UnspentCreditsNotice() {
  const { t } = useTranslation();
  const packBalance = useForwardQuota().data?.packBalance;
  if (!packBalance) return null;
  return (
    <Notice
      tone="accent"
      icon="ticket"
      message={t('store.unspentWarning', { count: packBalance })}
    />
  );
}
