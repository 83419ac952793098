import { getStack } from '../support';
import { pressButton } from '../support/authoring';
import { findSeededMap, findSeededPlace, getMarkers, ULAANBAATAR, zoomOut } from '../support/map';
import { defineScene } from './defineScene';

defineScene('explore-map', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('place-card').first().waitFor();
  await getMarkers(page).first().waitFor();
  return page;
});

defineScene('explore-zoomed-out', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('place-card').first().waitFor();
  await zoomOut(page, 12);
  await page.waitForLoadState('networkidle');
  return page;
});

defineScene('explore-empty', async ({ openApp, t }) => {
  const page = await openApp({ location: ULAANBAATAR });
  await page.getByText(t('explore.empty.title')).waitFor();
  return page;
});

for (const permission of ['undetermined', 'blocked'] as const) {
  defineScene(`explore-location-${permission}`, async ({ openApp, t }) => {
    const page = await openApp({ permission });
    await page.getByText(t(`location.${permission}.title`)).waitFor();
    await getMarkers(page).first().waitFor({ state: 'attached' });
    return page;
  });
}

defineScene('explore-offline-last-result', async ({ openApp }) => {
  const page = await openApp();
  await page.getByTestId('place-card').first().waitFor();
  await page.goto(new URL('/?offline=1', page.url()).href);
  await page.getByTestId('place-card').first().waitFor();
  return page;
});

defineScene('map-detail', async ({ openApp, api, language }) => {
  const map = await findSeededMap(api, language === 'he' ? 'Torre dos Clérigos' : 'Café Guarany');
  const page = await openApp({ path: `/maps/${map.id}` });
  await getMarkers(page).first().waitFor();
  return page;
});

defineScene('map-not-available', async ({ openApp, t }) => {
  const page = await openApp({ path: '/m/0000000000000000000000' });
  await page.getByText(t('mapDetail.unavailable.title')).waitFor();
  return page;
});

defineScene('place', async ({ openApp, api, language }) => {
  const place = await findSeededPlace(api, language === 'he' ? 'Torre dos Clérigos' : '17º Bar');
  const page = await openApp({ path: `/places/${place.id}` });
  await page.getByRole('heading', { name: place.name }).waitFor();
  return page;
});

defineScene('place-photo-viewer', async ({ openApp, api }) => {
  const place = await findSeededPlace(api, 'Café Guarany');
  const page = await openApp({ path: `/places/${place.id}` });
  await page.getByTestId('media-carousel').getByRole('button').first().click();
  await page.getByTestId('photo-viewer').waitFor();
  return page;
});

defineScene('place-directions', async ({ openApp, api, t }) => {
  const place = await findSeededPlace(api, 'Café Guarany');
  const page = await openApp({ path: `/places/${place.id}` });
  await pressButton(page, t('place.directions'));
  await page.getByRole('dialog').waitFor();
  return page;
});

defineScene('place-not-available', async ({ openApp, t }) => {
  const page = await openApp({ path: `/places/${crypto.randomUUID()}` });
  await page.getByText(t('place.unavailable.title')).waitFor();
  return page;
});

defineScene('web-public-map', async ({ openApp, api, language }) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const page = await openApp();
  await page.goto(`${getStack().apiUrl}/maps/${map.id}/page?lang=${language}`);
  return page;
});
