import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount } from '../../../test/builders';
import { buildQuota } from '../../../test/forwardBuilders';
import { pressButton } from '../../../test/interactions';
import { createErrorReply, getRequests, mockApi, networkFailure } from '../../../test/mockApi';
import { renderScreen, type RenderOptions } from '../../../test/render';
import { RECEIPT_RETRY_INTERVAL_MS } from '../../contexts/PurchasesContext';
import type { Billing, Receipt } from '../../services/billing';
import { StoreScreen } from './StoreScreen';

const RECEIPT: Receipt = { store: 'google_play', receipt: 'token-1' };
const PRODUCTS = [
  { id: 'forwards_10', price: 2, formattedPrice: '$2.00' },
  { id: 'forwards_30', price: 5, formattedPrice: '$5.00' },
];
const BUY_LABEL = 'Buy 10 forwards for $2.00';

function mockQuota(packBalance: number) {
  mockApi({ 'GET /forwards/quota': buildQuota(3, packBalance) });
}

/** The server grants 10 credits on top of a balance of 2. */
function mockGrant() {
  mockApi({
    'POST /purchases': () => {
      mockQuota(12);
      return { id: 'purchase-1', status: 'granted', credits: 10 };
    },
  });
}

function renderStore(overrides: Partial<Billing> = {}, options: RenderOptions = {}) {
  const billing: Billing = {
    products: async () => PRODUCTS,
    buy: jest.fn().mockResolvedValue({ status: 'purchased', receipt: RECEIPT }),
    restore: async () => [],
    ...overrides,
  };
  const services = { createBilling: () => billing };
  return { billing, ...renderScreen(StoreScreen, { user: buildAccount(), services, ...options }) };
}

beforeEach(() => mockQuota(2));
afterEach(() => jest.useRealTimers());

test('shows the balance', async () => {
  renderStore();

  expect(await screen.findByLabelText(/^From packs: 2\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Free today: 0\./)).toBeOnTheScreen();
});

test('buys the selected pack', async () => {
  mockGrant();
  const { billing } = renderStore();

  fireEvent.press(await screen.findByRole('radio', { name: /^30 forwards, \$5.00, Save 16%/ }));
  await pressButton('Buy 30 forwards for $5.00');
  await screen.findByRole('button', { name: 'Continue' });

  expect(billing.buy).toHaveBeenCalledWith('forwards_30');
  expect(getRequests('POST /purchases').map((request) => request.body)).toEqual([RECEIPT]);
});

test('confirms a purchase with the new balance', async () => {
  mockGrant();
  renderStore();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/You have 12 forwards from packs/)).toBeOnTheScreen();
});

test('Continue after a purchase returns to the previous screen', async () => {
  mockGrant();
  const { goBack } = renderStore();
  await pressButton(BUY_LABEL);

  await pressButton('Continue');

  expect(goBack).toHaveBeenCalled();
});

test.each([
  ['cancelled', /You weren’t charged/],
  ['refused', /declined the payment/],
  ['pending', /waiting for approval/],
] as const)('explains a %s payment and sends nothing', async (status, message) => {
  renderStore({ buy: async () => ({ status }) });

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getRequests('POST /purchases')).toEqual([]);
});

test('explains a receipt that the server rejects', async () => {
  mockApi({ 'POST /purchases': createErrorReply(409, 'purchase_of_another_account') });
  renderStore();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/belongs to another Fondmap account/)).toBeOnTheScreen();
});

test('delivers an unconfirmed purchase when the connection returns', async () => {
  mockApi({ 'POST /purchases': networkFailure });
  const { setOnline } = renderStore();
  await pressButton(BUY_LABEL);
  await screen.findByText(/still confirming your purchase/);

  mockGrant();
  setOnline(false);
  setOnline(true);

  expect(await screen.findByText('10 forwards added')).toBeOnTheScreen();
  expect(screen.queryByText(/still confirming your purchase/)).toBeNull();
});

test('checks a pending payment again after the retry interval', async () => {
  jest.useFakeTimers();
  mockApi({ 'POST /purchases': { id: 'purchase-1', status: 'pending', credits: 10 } });
  renderStore({ buy: async () => ({ status: 'pending', receipt: RECEIPT }) });
  await pressButton(BUY_LABEL);
  await screen.findByText(/waiting for approval/);

  mockGrant();
  await act(() => jest.advanceTimersByTimeAsync(RECEIPT_RETRY_INTERVAL_MS));

  expect(await screen.findByLabelText(/^From packs: 12\./)).toBeOnTheScreen();
});

test('delivers at launch a purchase that the store still holds', async () => {
  mockGrant();

  renderStore({ restore: async () => [RECEIPT] });

  expect(await screen.findByText('10 forwards added')).toBeOnTheScreen();
});

test('restores a purchase whose payment was interrupted', async () => {
  mockGrant();
  const { billing } = renderStore({ buy: () => Promise.reject(new Error('connection lost')) });
  await pressButton(BUY_LABEL);
  await screen.findByText(/stopped responding/);

  billing.restore = async () => [RECEIPT];
  await pressButton('Restore purchases');

  expect(await screen.findByText(/You have 12 forwards from packs/)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  renderStore();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
});

test('offers a retry when the store is unavailable', async () => {
  const products = jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(PRODUCTS);
  renderStore({ products });
  await screen.findByText('The store isn’t available right now.');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('does not start a payment offline', async () => {
  renderStore({}, { isOnline: false });

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to buy a pack.')).toBeOnTheScreen();
});

test('asks a guest to sign in', async () => {
  const { navigate } = renderStore({}, { user: undefined });

  await pressButton('Sign in');

  expect(navigate).toHaveBeenCalledWith('SignIn', undefined);
});

test('says that packs are not on sale in a build without billing', async () => {
  renderStore({}, { services: {} });

  await screen.findByLabelText(/^From packs: 2\./);

  expect(screen.getByText(/Packs aren’t on sale in this version/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
