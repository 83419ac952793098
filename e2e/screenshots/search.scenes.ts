import { defineScene } from './defineScene';

defineScene('search-suggestions', async ({ openApp, t }) => {
  const page = await openApp({ path: '/search' });
  await page.getByText(t('browse.search.destinations')).waitFor();
  return page;
});

defineScene('search-results', async ({ openApp, t }) => {
  const page = await openApp({ path: '/search' });
  await page.getByRole('textbox').fill('Lisbon');
  await page.getByRole('heading', { name: t('browse.search.creators') }).waitFor();
  return page;
});

defineScene('search-empty', async ({ openApp, t }) => {
  const page = await openApp({ path: '/search' });
  await page.getByRole('textbox').fill('zzxqv');
  await page.getByText(t('browse.search.emptyMessage')).waitFor();
  return page;
});
