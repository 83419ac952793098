import AsyncStorage from '@react-native-async-storage/async-storage';

import { createErrorReply, getRequests, mockApi, networkFailure } from '../../test/mockApi';
import type { Receipt } from '../services/billing';
import { submitReceipts } from './receipts';

const RECEIPT: Receipt = { store: 'google_play', receipt: 'token-1' };
const OTHER_RECEIPT: Receipt = { store: 'app_store', receipt: 'jws-1' };
const GRANTED_PURCHASE = { id: 'purchase-1', status: 'granted', credits: 10 };

function submitSignedIn(receipts: Receipt[], accountId = 'user-1') {
  return submitReceipts(accountId, receipts, () => true);
}

test('stores a receipt before it sends it', async () => {
  let storedValue;
  mockApi({
    'POST /purchases': async () => {
      storedValue = await AsyncStorage.getItem('receipts.v1.user-1');
      return GRANTED_PURCHASE;
    },
  });

  await submitSignedIn([RECEIPT]);

  expect(storedValue).toBe(JSON.stringify([RECEIPT]));
});

test.each([
  ['no response', networkFailure],
  ['an expired session', createErrorReply(401, 'unauthorized')],
  ['an unavailable store', createErrorReply(503, 'store_unavailable')],
  ['a pending payment', { ...GRANTED_PURCHASE, status: 'pending' }],
])('sends a receipt again after %s', async (_name, reply) => {
  mockApi({ 'POST /purchases': reply });
  await submitSignedIn([RECEIPT]);
  mockApi({ 'POST /purchases': GRANTED_PURCHASE });

  expect(await submitSignedIn([])).toEqual([
    { status: 'granted', purchaseId: 'purchase-1', credits: 10 },
  ]);
});

test.each([
  ['a grant', GRANTED_PURCHASE],
  ['a refund', { ...GRANTED_PURCHASE, status: 'refunded' }],
  ['an invalid receipt', createErrorReply(422, 'invalid_receipt')],
  ["another account's purchase", createErrorReply(409, 'purchase_of_another_account')],
])('deletes a receipt after %s', async (_name, reply) => {
  mockApi({ 'POST /purchases': reply });
  await submitSignedIn([RECEIPT]);

  expect(await submitSignedIn([])).toEqual([]);
});

test('keeps one copy of each receipt when submissions overlap', async () => {
  await Promise.all([
    submitSignedIn([RECEIPT]),
    submitSignedIn([OTHER_RECEIPT]),
    submitSignedIn([RECEIPT]),
  ]);

  expect(await submitSignedIn([])).toHaveLength(2);
});

test("does not send one account's receipt for another account", async () => {
  await submitSignedIn([RECEIPT], 'user-1');

  expect(await submitSignedIn([], 'user-2')).toEqual([]);
});

test('keeps a receipt unsent when its account has signed out', async () => {
  await submitReceipts('user-1', [RECEIPT], () => false);

  expect(getRequests('POST /purchases')).toEqual([]);
  expect(await submitSignedIn([])).toHaveLength(1);
});

test('sends a new receipt and keeps the stored ones when the storage cannot be read', async () => {
  await submitSignedIn([RECEIPT]);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('read failed'));

  await submitSignedIn([OTHER_RECEIPT]);
  await submitSignedIn([]);

  const sentReceipts = getRequests('POST /purchases').map((request) => request.body);
  expect(sentReceipts).toEqual([RECEIPT, OTHER_RECEIPT, RECEIPT]);
});
