import type { MapSummary } from '../../src/api/types';
import { getStack, signInUser, type ApiClient } from '../support';
import type { Fixtures } from '../support/fixtures';
import { addToLibrary, findCountryMap, openTab } from '../support/library';
import { findSeededMap, getMarkers, listNearbyPlaces, PORTO } from '../support/map';
import { defineScene } from './defineScene';

async function createTraveller(api: ApiClient) {
  const user = await signInUser();
  const maps = await Promise.all(['IS', 'IT', 'JP', 'PT'].map((code) => findCountryMap(api, code)));
  const places = maps.flatMap((map) => map.places.slice(0, 2));
  await addToLibrary(user, 'save_map', maps);
  await addToLibrary(user, 'save_place', places);
  await addToLibrary(user, 'add_visit', places.slice(2));
  return user;
}

async function openSaved({ openApp, api, t }: Pick<Fixtures, 'openApp' | 'api' | 't'>) {
  const page = await openApp({ user: await createTraveller(api) });
  await openTab(page, t('common.tabs.saved'));
  await page.getByTestId('saved-row').getByLabel(t('library.syncStates.synced')).first().waitFor();
  return page;
}

defineScene('saved-maps', openSaved);

for (const [name, collection] of [
  ['saved-places', 'savedPlaces'],
  ['saved-visited', 'visits'],
] as const) {
  defineScene(name, async (fixtures) => {
    const page = await openSaved(fixtures);
    await openTab(page, fixtures.t(`library.tabs.${collection}`));
    await page.waitForLoadState('networkidle');
    return page;
  });
}

defineScene('saved-filter', async (fixtures) => {
  const page = await openSaved(fixtures);
  await page
    .getByRole('button', { name: fixtures.t('library.filters.country'), exact: true })
    .click();
  await page.getByRole('dialog').getByRole('button').last().hover();
  return page;
});

defineScene('saved-empty', async ({ openApp, t }) => {
  const page = await openApp();
  await openTab(page, t('common.tabs.saved'));
  await page.getByText(t('library.empty.savedMaps.title')).waitFor();
  return page;
});

defineScene('saved-guest', async ({ openApp, api, t }) => {
  const page = await openApp({ path: `/maps/${(await findCountryMap(api, 'IT')).id}` });
  await page.getByRole('button', { name: t('library.saveMapLabel') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await openTab(page, t('common.tabs.saved'));
  await page.getByTestId('saved-row').waitFor();
  return page;
});

defineScene('saved-pending-and-unavailable', async ({ openApp, api, t }) => {
  const [user, owner] = [await signInUser(), await signInUser()];
  const { id } = await owner.api.post<MapSummary>('/maps', {
    title: 'Lisbon Cafés',
    countryCode: 'PT',
  });
  const { shareToken } = await owner.api.put<{ shareToken: string }>(`/maps/${id}/share`);
  await addToLibrary(user, 'save_map', [{ id, shareToken }]);
  await owner.api.delete(`/maps/${id}/share`);
  const page = await openApp({ user, path: `/maps/${(await findCountryMap(api, 'IS')).id}` });
  await page.route('**/library/sync', (route) => route.abort());
  await page.waitForLoadState('networkidle');
  await page.getByRole('button', { name: t('library.saveMapLabel') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await openTab(page, t('common.tabs.saved'));
  await page.getByText(t('library.mapUnavailable')).waitFor();
  return page;
});

defineScene('map-detail-saved', async ({ openApp, api, t }) => {
  const user = await signInUser();
  const map = await findSeededMap(api, 'Café Guarany');
  await addToLibrary(user, 'save_map', [map]);
  await addToLibrary(user, 'add_visit', [...map.places.slice(0, 1), ...map.places.slice(3, 6)]);
  const page = await openApp({ user, path: `/maps/${map.id}` });
  await page.getByRole('button', { name: t('library.unsaveMapLabel') }).waitFor();
  return page;
});

defineScene('explore-marks', async ({ openApp, api, t }) => {
  const user = await signInUser();
  const places = await listNearbyPlaces(api, PORTO);
  await addToLibrary(
    user,
    'save_place',
    places.filter((_place, index) => index % 3 === 0),
  );
  await addToLibrary(
    user,
    'add_visit',
    places.filter((_place, index) => index % 3 === 1),
  );
  const page = await openApp({ user });
  const markPattern = new RegExp(`, (${t('library.saved')}|${t('library.visited')})$`);
  await getMarkers(page).and(page.getByLabel(markPattern)).first().waitFor({ state: 'attached' });
  return page;
});

defineScene('web-account-deletion', async ({ openApp, language }) => {
  const page = await openApp();
  await page.goto(`${getStack().apiUrl}/account/delete?lang=${language}`);
  return page;
});

defineScene('saved-no-matches', async (fixtures) => {
  const page = await openSaved(fixtures);
  const name = fixtures.t('library.search');
  await page.getByRole('button', { name }).click();
  await page.getByRole('textbox', { name }).fill('zzxqv');
  await page.getByText(fixtures.t('library.noMatches.title')).waitFor();
  return page;
});
