import AsyncStorage from '@react-native-async-storage/async-storage';

import { hasErrorStatus, requestApi } from '../api';
import type { Receipt } from '../services/billing';
import { Mutex } from './mutex';

export type ReceiptOutcome =
  | { status: 'granted'; purchaseId: string; credits: number }
  | { status: 'pending' | 'refunded' }
  /** `unverified` means that the server gave no verdict; `rejected` is final. */
  | { status: 'unverified' | 'rejected'; error: unknown };

/** Whether the receipt stays on the phone to be sent again. */
export function isUnsettled({ status }: ReceiptOutcome): boolean {
  return status === 'pending' || status === 'unverified';
}

function getStorageKey(accountId: string): string {
  return `receipts.v1.${accountId}`;
}

async function loadReceipts(accountId: string): Promise<Receipt[]> {
  return JSON.parse((await AsyncStorage.getItem(getStorageKey(accountId))) ?? '[]') as Receipt[];
}

const mutex = new Mutex();

/** Updates run one at a time, so that none overwrites another. Resolves to the new list. */
function updateReceipts(
  accountId: string,
  update: (receipts: Receipt[]) => Receipt[],
): Promise<Receipt[]> {
  return mutex.runExclusive(async () => {
    const receipts = update(await loadReceipts(accountId));
    const key = getStorageKey(accountId);
    await (receipts.length > 0
      ? AsyncStorage.setItem(key, JSON.stringify(receipts))
      : AsyncStorage.removeItem(key));
    return receipts;
  });
}

function excludeReceipts(receipts: Receipt[], excluded: Receipt[]): Receipt[] {
  return receipts.filter(({ receipt }) => !excluded.some((other) => other.receipt === receipt));
}

async function postReceipt(receipt: Receipt): Promise<ReceiptOutcome> {
  try {
    const { id, status, credits } = await requestApi('post', '/purchases', { body: receipt });
    return status === 'granted' ? { status, purchaseId: id, credits } : { status };
  } catch (error) {
    const isFinal = hasErrorStatus(error, 409) || hasErrorStatus(error, 422);
    return { status: isFinal ? 'rejected' : 'unverified', error };
  }
}

/**
 * Stores `newReceipts`, then sends them and every receipt stored earlier. A receipt is deleted only
 * after the server's final answer. Outcomes start with those of `newReceipts`, in order.
 * `isSignedIn` is asked before each request, so that no receipt goes out under another account.
 */
export async function submitReceipts(
  accountId: string,
  newReceipts: Receipt[],
  isSignedIn: () => boolean,
): Promise<ReceiptOutcome[]> {
  const receipts = await updateReceipts(accountId, (stored) => [
    ...newReceipts,
    ...excludeReceipts(stored, newReceipts),
  ])
    // A paid receipt is worth sending even when the storage is full.
    .catch(() => newReceipts);

  const outcomes: ReceiptOutcome[] = [];
  for (const receipt of receipts) {
    if (!isSignedIn()) break;
    const outcome = await postReceipt(receipt);
    outcomes.push(outcome);
    if (!isUnsettled(outcome)) {
      // A receipt that stays is sent again, which grants nothing more.
      await updateReceipts(accountId, (stored) => excludeReceipts(stored, [receipt])).catch(
        () => undefined,
      );
    }
  }
  return outcomes;
}
