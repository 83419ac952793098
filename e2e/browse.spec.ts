import { expect, test } from './support';

test('Browse leads from a continent to a country to a map', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('tab', { name: 'Browse' }).click();
  await page.getByRole('button', { name: /^Europe/ }).click();
  await page.getByRole('button', { name: /^Portugal, \d+ maps/ }).click();
  await page.getByRole('button', { name: /^Lisbon between meals/ }).click();

  await expect(page.getByRole('heading', { name: 'Lisbon between meals' })).toBeVisible();
});

test('with location denied, "Choose a country" opens Browse', async ({ openApp }) => {
  const page = await openApp({ permission: 'denied' });

  await page.getByRole('button', { name: 'Choose a country' }).click();

  await expect(page.getByRole('button', { name: /^Europe/ })).toBeVisible();
});

test('Browse recovers when the connection returns', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('tab', { name: 'Browse' }).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Browse' }).click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: /^Europe/ })).toBeVisible();
});
