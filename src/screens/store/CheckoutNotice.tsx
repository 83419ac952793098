import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback';
import { getErrorMessage } from '../../i18n';
import type { CheckoutResult } from './useCheckout';

interface CheckoutNoticeProps {
  result: Exclude<CheckoutResult, { status: 'granted' }>;
  /** Sends the unsettled receipts again. */
  onRetry: () => void;
}

/** Says why a purchase or a restore added no credits. */
export function CheckoutNotice({ result, onRetry }: CheckoutNoticeProps) {
  const { t } = useTranslation();
  if (result.status === 'rejected') {
    return <Notice tone="error" message={getErrorMessage(result.error)} />;
  }
  const message = t(`store.results.${result.status}`);
  switch (result.status) {
    case 'pending':
      return <Notice tone="accent" icon="time" message={message} />;
    case 'unverified':
      return (
        <Notice
          tone="accent"
          icon="time"
          message={message}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    case 'cancelled':
    case 'nothingToRestore':
      return <Notice message={message} />;
    default:
      return <Notice tone="error" message={message} />;
  }
}
