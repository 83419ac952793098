import { expect, test } from './support';

for (const query of ['Lisbon', 'PORTUGAL', 'פורטוגל']) {
  test(`searching "${query}" finds a creator who covers it`, async ({ openApp }) => {
    const page = await openApp({ path: '/search' });

    await page.getByRole('textbox').fill(query);

    await expect(page.getByRole('button', { name: /^Tiago Moura, .*Portugal/ })).toBeVisible();
  });
}

test('a name without its accent leads to the creator’s maps', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('textbox').fill('ines');
  await page.getByRole('button', { name: /^Inês Carvalho/ }).click();

  await expect(page.getByRole('heading', { name: 'Inês Carvalho' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Porto after six, Portugal/ })).toBeVisible();
});

test('a search without results leads to Browse', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });

  await page.getByRole('textbox').fill('zzxqv');
  await page.getByRole('button', { name: 'Browse countries' }).click();

  await expect(page.getByRole('button', { name: /^Europe/ })).toBeVisible();
});
