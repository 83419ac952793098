import { useForwardQuota } from '../../hooks/useForwards';
import { QuotaRow } from './QuotaRow';

/** A screen's `footer`. It is absent while the quota is unknown, as offline or signed out. */
export function useQuotaFooter() {
  const quota = useForwardQuota().data;
  return quota && <QuotaRow quota={quota} />;
}
