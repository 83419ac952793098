import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import {
  confirmDialog,
  confirmPin,
  createOwnMap,
  getField,
  makeCreator,
  pressButton,
  samplePlaces,
} from './support/authoring';

async function addPlaceByPin(page, position, name, note) {
  await pressButton(page, 'Add a place');
  await page.getByRole('dialog').getByTestId('map').click({ position });
  await confirmPin(page);
  await getField(page, 'Name').fill(name);
  await getField(page, 'Your note').fill(note);
  await pressButton(page, 'Save place');
  await expect(page.getByTestId('editor-place').filter({ hasText: name })).toBeVisible();
}

test('acceptance 5: a new map is private, and its link opens it read-only for a guest', async ({
  openApp,
  user,
}) => {
  const page = await openApp({ path: '/my-maps', user });
  await pressButton(page, 'New map');
  await getField(page, 'Title').fill('Lisbon Cafés');
  await pressButton(page, 'Country, Choose a country');
  await getField(page, 'Search countries').fill('portu');
  await pressButton(page, 'Portugal');
  await pressButton(page, 'Create map');
  await addPlaceByPin(page, { x: 120, y: 280 }, 'A Brasileira', 'A bica at the counter.');
  await addPlaceByPin(page, { x: 100, y: 420 }, 'Fábrica', 'They roast their own.');
  await expect(page.getByText('Private', { exact: true }).last()).toBeVisible();

  await pressButton(page, 'Share');
  await pressButton(page, 'Create a link');
  const link = await page.getByTestId('share-link').innerText();
  expect(link).toMatch(/\/m\/[0-9A-Za-z]{22}$/);

  const guestPage = await openApp({ path: new URL(link).pathname });
  await expect(guestPage.getByRole('heading', { name: 'Lisbon Cafés' })).toBeVisible();
  await expect(guestPage.getByText('A bica at the counter.')).toBeVisible();
  await expect(guestPage.getByRole('button', { name: /^Save/ })).toBeVisible();
  await expect(guestPage.getByRole('button', { name: /^(Edit|Share)$/ })).toHaveCount(0);

  await guestPage.goto(link);
  await expect(guestPage.getByRole('heading', { name: 'Lisbon Cafés' })).toBeVisible();
  await expect(guestPage.getByText('They roast their own.')).toBeVisible();
  await expect(guestPage.locator('form, input, textarea')).toHaveCount(0);
});

test('acceptance 6: a revoked link shows "Map not available"', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const { url } = await user.api.put(`/maps/${map.id}/share`);
  const page = await openApp({ path: `/maps/${map.id}`, user });
  await pressButton(page, 'Share');
  await pressButton(page, 'Revoke link');
  await confirmDialog(page, 'Revoke link');
  await expect(page.getByRole('radio', { name: /^Private/ })).toBeChecked();

  const guestPage = await openApp({ path: new URL(url).pathname });
  await expect(guestPage.getByText('Map not available')).toBeVisible();

  await guestPage.goto(url);
  await expect(guestPage.getByRole('heading', { name: 'Map not available' })).toBeVisible();
});

test('Copy link puts the link on the clipboard', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const { url } = await user.api.put(`/maps/${map.id}/share`);
  const page = await openApp({ path: `/maps/${map.id}`, user });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, 'Share');
  await pressButton(page, 'Copy link');

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});

test('a user becomes a creator on the way to publishing', async ({ openApp, user, api }) => {
  // Far from the seed, so that other tests' nearby places stay the same.
  const map = await createOwnMap(user, [{ ...samplePlaces[0], lat: -54.8, lng: -68.3 }], {
    countryCode: 'AR',
  });
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await pressButton(page, 'Share');
  await page.getByRole('radio', { name: /^Public/ }).click();
  await confirmDialog(page, 'Become a creator');
  await getField(page, 'Name').fill('Maya Ross');
  await page.getByRole('textbox').last().fill('Night trains and bakeries.');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Become a creator');

  await page.getByRole('radio', { name: /^Public/ }).click();
  await confirmDialog(page, 'Yes, publish');
  await expect(page.getByRole('radio', { name: /^Public/ })).toBeChecked();
  expect((await api.get(`/users/${user.id}/maps`)).items).toMatchObject([{ id: map.id }]);
  await user.api.delete(`/maps/${map.id}`);
});

/** A public map, far from the seed, that also has a secret link. */
async function publishSharedMap(user) {
  await makeCreator(user);
  const map = await createOwnMap(user, [{ ...samplePlaces[0], lat: -54.8, lng: -68.3 }], {
    countryCode: 'AR',
  });
  const link = await user.api.put(`/maps/${map.id}/share`);
  await user.api.put(`/maps/${map.id}/publication`, { hasVisitedPlaces: true });
  return { map, link };
}

test('Unpublish hides the map from guests and keeps its secret link', async ({
  openApp,
  user,
  api,
}) => {
  const { map, link } = await publishSharedMap(user);
  const page = await openApp({ path: `/maps/${map.id}`, user });
  await pressButton(page, 'Share');
  await pressButton(page, 'Unpublish');
  await confirmDialog(page, 'Unpublish');

  await expect(page.getByTestId('share-link')).toHaveText(link.url);
  expect((await api.send('GET', `/maps/${map.id}`)).status).toBe(404);
});

test('making a public map private ends its secret link too', async ({ openApp, user, api }) => {
  const { map, link } = await publishSharedMap(user);
  const page = await openApp({ path: `/maps/${map.id}`, user });
  await pressButton(page, 'Share');
  await page.getByRole('radio', { name: /^Private/ }).click();
  await confirmDialog(page, 'Make private');

  await expect(page.getByRole('button', { name: 'Create a link' })).toBeVisible();
  expect((await api.send('GET', `/shared/${link.shareToken}`)).status).toBe(404);
});

test('an exported CSV file has the bytes that the server wrote', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await pressButton(page, 'Map options');
  await pressButton(page, 'Export');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, /^CSV/);
  const download = await downloadEvent;

  const response = await user.api.send('GET', `/maps/${map.id}/export?format=csv`);
  expect(download.suggestedFilename()).toBe('A-weekend-in-Porto.csv');
  expect(await readFile(await download.path())).toEqual(Buffer.from(await response.arrayBuffer()));
});
