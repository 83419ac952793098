import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MapDetail } from '../src/api/types';
import type { LibraryChanges } from '../src/offline/types';
import { expect, getStack, signInUser, test } from './support';
import { waitForJob } from './support/forwards';
import { addToLibrary, findCountryMap, openTab } from './support/library';
import { findSeededMap, findSeededPlace, getMarkers } from './support/map';
import { enterMailedCode, signUpInApp } from './support/signIn';

function getSavedRow(page: Page, text: string) {
  return page.getByTestId('saved-row').filter({ hasText: text });
}

async function saveOpenMap(page: Page) {
  await page.getByRole('button', { name: 'Save map' }).click();
  await page.getByRole('button', { name: 'Remove map from Saved' }).waitFor();
}

async function leaveMapForSaved(page: Page) {
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Saved');
}

test('acceptance 4: a map saved offline is pending, then syncs to a second device', async ({
  openApp,
  api,
  user,
}) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const secondPhone = await openApp({ user });
  await openTab(secondPhone, 'Saved');
  await secondPhone.getByText('No saved maps yet').waitFor();
  const phone = await openApp({ user, path: `/maps/${map.id}` });
  await phone.getByRole('heading', { name: map.title }).waitFor();

  await phone.context().setOffline(true);
  await saveOpenMap(phone);
  await leaveMapForSaved(phone);
  await expect(getSavedRow(phone, map.title).getByText('Waiting to sync')).toBeVisible();
  await phone.context().setOffline(false);

  await expect(getSavedRow(phone, map.title).getByLabel('Synced')).toBeVisible();
  await expect(getSavedRow(secondPhone, map.title).getByLabel('Synced')).toBeVisible();
});

test('acceptance 12: filtering Saved by a country leaves only its maps', async ({
  openApp,
  api,
  user,
}) => {
  const maps = await Promise.all(['PT', 'JP', 'IT'].map((code) => findCountryMap(api, code)));
  await addToLibrary(user, 'save_map', maps);
  const page = await openApp({ user });
  await openTab(page, 'Saved');
  await expect(page.getByTestId('saved-row')).toHaveCount(3);

  await page.getByRole('button', { name: 'Country', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Japan' }).click();

  await expect(page.getByTestId('saved-row').filter({ visible: true })).toHaveCount(1);
  await expect(getSavedRow(page, maps[1].title)).toBeVisible();
});

for (const filter of ['Continent', 'Creator']) {
  test(`the ${filter} filter of Saved leaves only the matching map`, async ({
    openApp,
    api,
    user,
  }) => {
    const maps = await Promise.all(['PT', 'JP'].map((code) => findCountryMap(api, code)));
    await addToLibrary(user, 'save_map', maps);
    const page = await openApp({ user, path: '/saved' });
    await expect(page.getByTestId('saved-row')).toHaveCount(2);

    await page.getByRole('button', { name: filter, exact: true }).click();
    const name = filter === 'Continent' ? 'Asia' : maps[1].owner.displayName;
    await page.getByRole('dialog').getByRole('button', { name }).click();

    await expect(page.getByTestId('saved-row').filter({ visible: true })).toContainText([
      maps[1].title,
    ]);
    await expect(getSavedRow(page, maps[0].title)).toBeHidden();
  });
}

test('sorting by distance puts the nearest place first', async ({ openApp, api, user }) => {
  const [farPlace] = (await findCountryMap(api, 'JP')).places;
  await addToLibrary(user, 'save_place', [farPlace, await findSeededPlace(api, 'Café Guarany')]);
  const page = await openApp({ user });
  await openTab(page, 'Saved');
  await openTab(page, 'Places');
  const getTop = async (text: string) => (await getSavedRow(page, text).boundingBox()).y;
  expect(await getTop(farPlace.name)).toBeLessThan(await getTop('Café Guarany'));

  await page.getByRole('button', { name: 'Sort by' }).click();
  await page.getByRole('button', { name: 'Nearest first' }).click();

  await expect
    .poll(async () => (await getTop('Café Guarany')) < (await getTop(farPlace.name)))
    .toBe(true);
});

test('a guest’s saves join the account at sign-in', async ({ openApp, api }) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const page = await openApp({ path: `/maps/${map.id}` });
  await saveOpenMap(page);
  await leaveMapForSaved(page);
  await getSavedRow(page, map.title).getByText('On this phone').waitFor();

  await page.getByRole('button', { name: 'Sign in' }).click();
  const email = await signUpInApp(page);

  await expect(getSavedRow(page, map.title).getByLabel('Synced')).toBeVisible();
  const library = await (await signInUser(email)).api.get<LibraryChanges>('/library');
  expect(library.savedMaps.map(({ mapId }) => mapId)).toEqual([map.id]);
});

test('a saved map and its notes open after a restart with the server unreachable', async ({
  openApp,
  api,
}) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const [place] = map.places;
  const page = await openApp({ path: `/maps/${map.id}` });
  await saveOpenMap(page);
  await page.getByText(/^Map saved/).waitFor();

  await page.route(`${getStack().apiUrl}/**`, (route) => route.abort());
  await page.goto(new URL('/?offline=1', page.url()).href);
  await openTab(page, 'Saved');
  await getSavedRow(page, map.title).getByText(map.title).click();
  await page.getByTestId('place-row').getByText(place.note).click();

  await expect(page.getByRole('heading', { name: place.name })).toBeVisible();
});

test('a visit moves the map’s progress, and Undo moves it back', async ({ openApp, api }) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const page = await openApp({ path: `/maps/${map.id}` });
  const progress = page.getByRole('progressbar', { name: /visited/ });

  await page.getByRole('checkbox').first().click();
  await expect(progress).toHaveAttribute('aria-valuenow', `${Math.round(100 / map.places.length)}`);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(progress).toHaveAttribute('aria-valuenow', '0');
});

test('a visited place is marked on Explore', async ({ openApp, api, user }) => {
  const map = await findCountryMap(api, 'IS');
  const [place] = map.places;
  await addToLibrary(user, 'add_visit', [place]);

  const page = await openApp({ user, location: place });

  await expect(getMarkers(page).and(page.getByLabel(`${place.name}, Visited`))).toBeVisible();
});

test('the next account on a phone sees and sends nothing of the previous one', async ({
  openApp,
  api,
  user,
}) => {
  const place = await findSeededPlace(api, 'Café Guarany');
  const nextUser = await signInUser();
  const page = await openApp({ user, path: `/maps/${place.mapId}` });
  await page.route('**/library/sync', (route) => route.abort());
  await saveOpenMap(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /Sign out/ })
    .click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.unroute('**/library/sync');

  await enterMailedCode(page, nextUser.email);
  await openTab(page, 'Saved');

  await expect(page.getByText('No saved maps yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  expect((await nextUser.api.get<LibraryChanges>('/library')).savedMaps).toEqual([]);
});

test('5,000 visits sync to a new phone and scroll to the last', async ({ openApp, user }) => {
  const rows = Array.from(
    { length: 5_000 },
    (_, index) => `Stop ${index},${41 + index / 1e5},-8.6`,
  );
  const form = new FormData();
  form.set('file', new Blob([['name,lat,lng', ...rows].join('\n')]), `${randomUUID()}.csv`);
  const { id: jobId } = await user.api.post<{ id: string }>('/imports', form);
  await waitForJob(user, jobId);
  const destination = { kind: 'new_map', mapId: randomUUID(), title: 'Stops', countryCode: 'PT' };
  await user.api.post(`/forwards/${jobId}/places`, {
    destination,
    places: rows.map((_row, index) => ({ index })),
  });
  const { places } = await user.api.get<MapDetail>(`/maps/${destination.mapId}`);
  await addToLibrary(user, 'add_visit', places);
  const page = await openApp({ user });
  await openTab(page, 'Saved');
  await page.getByRole('tab', { name: 'Visited' }).click();
  await page.getByText('Stop 0', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByText('Stop 4999', { exact: true })).toBeInViewport({ timeout: 2_000 });
  }).toPass();

  expect(await page.getByTestId('saved-row').count()).toBeLessThan(100);
});
