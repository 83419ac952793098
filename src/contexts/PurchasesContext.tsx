import { useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/feedback';
import { forwardKeys } from '../hooks/useForwards';
import { useIsForeground } from '../hooks/useIsForeground';
import { getErrorMessage } from '../i18n';
import { isUnsettled, submitReceipts, type ReceiptOutcome } from '../offline/receipts';
import type { Billing, Receipt } from '../services/billing';
import { useServices } from '../services/ServicesContext';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useIsOnline } from './ConnectivityContext';
import { useSession } from './SessionContext';

export const RECEIPT_RETRY_INTERVAL_MS = 15_000;

interface Purchases {
  /** Null for a guest, and in a build that sells no packs. */
  billing: Billing | null;
  /** The state of a receipt that is still on the phone, if there is one. */
  unsettledOutcome: ReceiptOutcome | null;
  /** Sends `receipts` and the stored ones, and refreshes the balance. */
  redeemReceipts: (receipts: Receipt[]) => Promise<ReceiptOutcome[]>;
}

const [PurchasesContext, usePurchases] = createRequiredContext<Purchases>('PurchasesContext');
export { usePurchases };

/** Delivers paid packs whether or not the store sheet is open. */
export function PurchasesProvider({ children }: { children: ReactNode }) {
  const { createBilling } = useServices();
  const userId = useSession().user?.id;
  const queryClient = useQueryClient();
  const billing = useMemo(
    () => (userId && createBilling ? createBilling(userId) : null),
    [userId, createBilling],
  );
  const [unsettled, setUnsettled] = useState<{ userId: string; outcome?: ReceiptOutcome }>();

  const currentUserId = useRef(userId);
  useLayoutEffect(() => {
    currentUserId.current = userId;
  }, [userId]);

  const redeemReceipts = useCallback(
    async (receipts: Receipt[]) => {
      if (!userId) return [];
      const outcomes = await submitReceipts(
        userId,
        receipts,
        () => currentUserId.current === userId,
      );
      setUnsettled({ userId, outcome: outcomes.find(isUnsettled) });
      if (outcomes.some((outcome) => !isUnsettled(outcome))) {
        // Invalidation alone would reuse a first fetch that started before the grant.
        await queryClient.cancelQueries({ queryKey: forwardKeys.quota });
        await queryClient.invalidateQueries({ queryKey: forwardKeys.quota });
      }
      return outcomes;
    },
    [userId, queryClient],
  );

  const unsettledOutcome = (unsettled?.userId === userId && unsettled?.outcome) || null;
  const purchases = useMemo(
    () => ({ billing, unsettledOutcome, redeemReceipts }),
    [billing, unsettledOutcome, redeemReceipts],
  );
  useBackgroundRedemption(purchases);

  return <PurchasesContext value={purchases}>{children}</PurchasesContext>;
}

/** Redeems at launch, on reconnecting, on returning to the app, and while a receipt is unsettled. */
function useBackgroundRedemption({ billing, unsettledOutcome, redeemReceipts }: Purchases): void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const isActive = useIsForeground() && isOnline;
  // The store lists a purchase until the server has finished it, so one can be redeemed twice.
  const announcedPurchaseIds = useRef(new Set<string>());

  const redeemInBackground = useCallback(async () => {
    if (!billing) return;
    // The stored receipts do not depend on the store being reachable.
    const restoredReceipts = await billing.restore().catch(() => []);
    for (const outcome of await redeemReceipts(restoredReceipts)) {
      if (outcome.status === 'granted' && !announcedPurchaseIds.current.has(outcome.purchaseId)) {
        announcedPurchaseIds.current.add(outcome.purchaseId);
        showSnackbar({ message: t('store.granted', { credits: outcome.credits }) });
      } else if (outcome.status === 'rejected' && restoredReceipts.length === 0) {
        // A restored receipt would raise the same message at every launch.
        showSnackbar({ message: getErrorMessage(outcome.error) });
      }
    }
  }, [billing, redeemReceipts, showSnackbar, t]);

  useEffect(() => {
    if (isActive) void redeemInBackground();
  }, [isActive, redeemInBackground]);

  // Each attempt yields a new `unsettledOutcome`, which schedules the next one.
  useEffect(() => {
    if (!isActive || !unsettledOutcome) return;
    const timer = setTimeout(redeemInBackground, RECEIPT_RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActive, unsettledOutcome, redeemInBackground]);
}
