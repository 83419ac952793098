import type { Schemas } from '../../src/api';
import { defineScene } from './defineScene';

defineScene('browse-continents', async ({ openApp, t }) => {
  const page = await openApp({ path: '/?mode=browse' });
  await page.getByText(t('common.continents.EU')).waitFor();
  return page;
});

defineScene('browse-countries', async ({ openApp, t }) => {
  const page = await openApp({ path: '/continents/AS' });
  await page.getByText(t('browse.otherCountries')).waitFor();
  return page;
});

defineScene('browse-country-maps', async ({ openApp }) => {
  const page = await openApp({ path: '/countries/PT' });
  await page.getByRole('button', { name: 'Inês Carvalho' }).first().waitFor();
  return page;
});

defineScene('browse-country-empty', async ({ openApp, t }) => {
  const page = await openApp({ path: '/countries/MN' });
  await page.getByText(t('browse.emptyCountry.message')).waitFor();
  return page;
});

defineScene('browse-creator', async ({ openApp, api }) => {
  const { items } = await api.get<Schemas['Page_MapSummary']>('/countries/IS/maps');
  const page = await openApp({ path: `/users/${items[0]?.ownerId}` });
  await page.getByRole('button', { name: items[0]?.title }).waitFor();
  return page;
});

defineScene('browse-creator-not-found', async ({ openApp, t }) => {
  const page = await openApp({ path: `/users/${crypto.randomUUID()}` });
  await page.getByText(t('browse.creator.notFoundTitle')).waitFor();
  return page;
});
