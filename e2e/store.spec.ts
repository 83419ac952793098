import type { Schemas } from '../src/api';
import { expect, test, type TestUser } from './support';
import { buildPostLink, forwardLink, pasteLink } from './support/forwards';

const BUY_LABEL = 'Buy 10 forwards for $1.99';

async function getPackBalance({ api }: TestUser) {
  return (await api.get<Schemas['Quota']>('/forwards/quota')).packBalance;
}

test('acceptance 9: a pack of 10 pays for the next social forward', async ({
  openApp,
  user,
  t,
}) => {
  for (const number of [1, 2, 3]) await forwardLink(user, buildPostLink(number));
  const page = await openApp({ path: '/saved', user });
  await pasteLink(page, buildPostLink(4));

  await page.getByRole('button', { name: BUY_LABEL }).click();
  await expect(page.getByText('You have 10 forwards from packs')).toBeVisible();
  expect(await getPackBalance(user)).toBe(10);

  await page.getByRole('button', { name: t('common.continue') }).click();
  await page.getByRole('button', { name: t('forwards.findPlaces') }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await expect(page.getByText(t('forwards.quota.packBalance', { count: 9 }))).toBeVisible();
  expect(await getPackBalance(user)).toBe(9);
});

for (const [outcome, message] of [
  ['cancelled', 'You weren’t charged'],
  ['refused', 'declined the payment'],
  ['invalid', 'didn’t confirm this purchase'],
] as const) {
  test(`a purchase that is ${outcome} changes nothing`, async ({ openApp, user }) => {
    const page = await openApp({ path: `/store?billing=${outcome}`, user });

    await page.getByRole('button', { name: BUY_LABEL }).click();

    await expect(page.getByText(message)).toBeVisible();
    expect(await getPackBalance(user)).toBe(0);
  });
}

test('a receipt that did not reach the server is delivered after a restart', async ({
  openApp,
  user,
}) => {
  const page = await openApp({ path: '/store', user });
  await page.route('**/purchases', (route) => route.abort());
  await page.getByRole('button', { name: BUY_LABEL }).click();
  await expect(page.getByText('still confirming your purchase')).toBeVisible();
  expect(await getPackBalance(user)).toBe(0);

  await page.unroute('**/purchases');
  await page.reload();

  await expect(page.getByLabel(/^From packs: 10\./)).toBeVisible();
});
