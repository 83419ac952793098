import { expect, test } from './support';

test('the welcome leads to Explore and shows only once', async ({ openApp, t }) => {
  const page = await openApp({ isFirstLaunch: true });
  await expect(page.getByRole('heading', { name: t('welcome.discover.title') })).toBeVisible();

  await page.getByRole('button', { name: t('welcome.next') }).click();
  await page.getByRole('button', { name: t('welcome.next') }).click();
  await page.getByRole('button', { name: t('welcome.start') }).click();
  await expect(page.getByRole('tab', { name: t('common.tabs.explore') })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('tab', { name: t('common.tabs.explore') })).toBeVisible();
});
