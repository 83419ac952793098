import { signInUser } from '../support';
import { defineScene } from './defineScene';

defineScene('store-packs', async ({ openApp }) => {
  const page = await openApp({ path: '/store', user: await signInUser() });
  await page.getByRole('radio').nth(1).click();
  return page;
});

for (const outcome of ['purchased', 'pending', 'refused'] as const) {
  defineScene(`store-${outcome}`, async ({ openApp, t }) => {
    const page = await openApp({ path: `/store?billing=${outcome}`, user: await signInUser() });
    await page.getByRole('button', { name: '$1.99' }).click();
    const message =
      outcome === 'purchased' ? t('store.granted', { credits: 10 }) : t(`store.results.${outcome}`);
    await page.getByText(message).waitFor();
    return page;
  });
}

defineScene('store-loading', async ({ openApp }) => {
  const page = await openApp({
    path: '/store?billing=unresponsive',
    user: await signInUser(),
    prepare: (newPage) => newPage.route('**/forwards/quota', () => undefined),
  });
  await page.getByRole('progressbar').last().waitFor();
  return page;
});

defineScene('store-unavailable', async ({ openApp, t }) => {
  const page = await openApp({ path: '/store?billing=unavailable', user: await signInUser() });
  await page.getByText(t('store.unavailable')).waitFor();
  return page;
});

defineScene('store-offline', async ({ openApp, t }) => {
  const page = await openApp({ path: '/store', user: await signInUser() });
  await page.getByText(t('store.balance.noExpiry')).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('store.offline')).waitFor();
  return page;
});

defineScene('store-not-on-sale', async ({ openApp, t }) => {
  const page = await openApp({ path: '/store?billing=none', user: await signInUser() });
  await page.getByText(t('store.notOnSale')).waitFor();
  return page;
});

defineScene('store-signed-out', async ({ openApp, t }) => {
  const page = await openApp({ path: '/store' });
  await page.getByText(t('store.signedOut.title')).waitFor();
  return page;
});
