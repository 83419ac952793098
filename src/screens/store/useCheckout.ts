import { useMutation } from '@tanstack/react-query';

import { usePurchases } from '../../contexts/PurchasesContext';
import { isUnsettled, type ReceiptOutcome } from '../../offline/receipts';
import type { Billing } from '../../services/billing';

export type CheckoutResult =
  | ReceiptOutcome
  | { status: 'cancelled' | 'refused' | 'interrupted' | 'nothingToRestore' | 'restoreFailed' };

type CheckoutAction = { kind: 'buy'; productId: string } | { kind: 'restore' };

/** Buys or restores packs, one action at a time. */
export function useCheckout(billing: Billing) {
  const { redeemReceipts, unsettledOutcome } = usePurchases();

  /** Null when a receipt stays on the phone, since `unsettledOutcome` then tracks it. */
  async function buyPack(productId: string): Promise<CheckoutResult | null> {
    const result = await billing.buy(productId).catch(() => null);
    if (!result) return { status: 'interrupted' };
    if (result.status === 'cancelled' || result.status === 'refused') return result;
    if (!result.receipt) return { status: 'pending' };
    const [outcome] = await redeemReceipts([result.receipt]);
    return outcome && !isUnsettled(outcome) ? outcome : null;
  }

  async function restorePacks(): Promise<CheckoutResult | null> {
    const receipts = await billing.restore().catch(() => null);
    const outcomes = await redeemReceipts(receipts ?? []);
    if (outcomes.length === 0) return { status: receipts ? 'nothingToRestore' : 'restoreFailed' };
    const grants = outcomes.filter((outcome) => outcome.status === 'granted');
    const credits = grants.reduce((sum, grant) => sum + grant.credits, 0);
    if (grants[0]) return { ...grants[0], credits };
    return outcomes.find((outcome) => !isUnsettled(outcome)) ?? null;
  }

  const { mutate, data, isPending, variables } = useMutation({
    mutationFn: (action: CheckoutAction) =>
      action.kind === 'buy' ? buyPack(action.productId) : restorePacks(),
  });

  return {
    buy: (productId: string) => mutate({ kind: 'buy', productId }),
    restore: () => mutate({ kind: 'restore' }),
    runningAction: isPending ? variables.kind : null,
    result: isPending ? null : (data ?? unsettledOutcome),
  };
}
