import { expect, test } from './support';
import {
  confirmDialog,
  confirmPin,
  createOwnMap,
  getField,
  getPlaceFormPath,
  pressButton,
  samplePlaces,
} from './support/authoring';
import { findSeededPlace } from './support/map';
import { signUpInApp } from './support/signIn';

const [firstName, secondName, thirdName] = samplePlaces.map(({ name }) => name);

async function listPlaces(user, map) {
  return (await user.api.get(`/maps/${map.id}`)).places;
}

function pollPlaceNames(user, map) {
  return expect.poll(async () => (await listPlaces(user, map)).map(({ name }) => name));
}

async function dragBy(page, locator, offsetX, offsetY) {
  const box = await locator.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  // Longer than a long press.
  await page.waitForTimeout(1000);
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 20 });
  await page.mouse.up();
}

test('a search result becomes a place with its booking link', async ({ openApp, user, api }) => {
  const { name, lat } = await findSeededPlace(api, 'Café Guarany');
  const map = await createOwnMap(user, samplePlaces.slice(0, 1));
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await pressButton(page, 'Add a place');
  await getField(page, 'Search by name or address').fill('cafe guarany');
  await page.getByRole('button', { name }).first().click();
  await pressButton(page, 'Use this spot');
  await getField(page, 'Booking link').fill('example.com/book');
  await pressButton(page, 'Save place');

  await expect(page.getByTestId('editor-place')).toHaveCount(2);
  expect((await listPlaces(user, map))[1]).toMatchObject({
    name,
    lat: expect.closeTo(lat, 3),
    bookingUrl: 'https://example.com/book',
  });
});

test('the first pin of a map is dropped on a view of its country', async ({ openApp, user }) => {
  const map = await createOwnMap(user, []);
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await pressButton(page, 'Add a place');

  await expect(async () => {
    const pinRequest = page.waitForRequest('**/geocode/reverse?*');
    await page.getByRole('dialog').getByTestId('map').click();
    const { searchParams } = new URL((await pinRequest).url());
    expect(Number(searchParams.get('lat'))).toBeCloseTo(38.7, 0);
  }).toPass({ timeout: 30_000 });
});

test('dragging the pin moves a place and keeps its name and address', async ({ openApp, user }) => {
  const map = await createOwnMap(user, samplePlaces.slice(0, 1));
  const page = await openApp({ path: getPlaceFormPath(map), user });
  await pressButton(page, 'Change location');
  const pin = page.getByRole('dialog').locator('.leaflet-marker-draggable');
  await dragBy(page, pin, 0, 80);
  await confirmPin(page);
  await pressButton(page, 'Save place');

  await expect
    .poll(async () => (await listPlaces(user, map))[0].lat)
    .toBeLessThan(map.places[0].lat);
  expect(await listPlaces(user, map)).toMatchObject([
    { name: firstName, address: samplePlaces[0].address },
  ]);
});

test('a dropped pin is named after the nearest gazetteer entry', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const page = await openApp({ path: `/maps/${map.id}/place-form`, user });
  // The test database has no gazetteer.
  const entry = { name: 'Tasca do Zé', address: 'Rua Nova 1', category: 'food', lat: 0, lng: 0 };
  await page.route('**/geocode/reverse?*', (route) => route.fulfill({ json: { items: [entry] } }));
  await page
    .getByRole('dialog')
    .getByTestId('map')
    .click({ position: { x: 60, y: 200 } });
  await expect(page.getByText(entry.name)).toBeVisible();
  await pressButton(page, 'Use this spot');
  await pressButton(page, 'Save place');

  await expect
    .poll(async () => (await listPlaces(user, map))[3])
    .toMatchObject({ ...entry, lat: expect.closeTo(41.15, 1), lng: expect.closeTo(-8.62, 1) });
});

test('dragging a row reorders the places', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await dragBy(page, page.getByTestId('drag-handle').first(), 0, 105);

  await pollPlaceNames(user, map).toEqual([secondName, firstName, thirdName]);
  await expect(page.getByTestId('editor-place').first()).toContainText(secondName);
});

test('Undo puts a deleted place back at its index', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await pressButton(page, `Options for ${secondName}`);
  const restoration = page.waitForResponse('**/restore');
  await pressButton(page, 'Delete place');
  await pressButton(page, 'Undo');
  await restoration;

  await expect(page.getByTestId('editor-place').nth(1)).toContainText(secondName);
  await pollPlaceNames(user, map).toEqual([firstName, secondName, thirdName]);
});

test('a deleted map leaves My Maps on both devices', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const otherDevice = await openApp({ path: '/my-maps', user });
  await expect(otherDevice.getByText(map.title)).toBeVisible();
  const page = await openApp({ path: `/maps/${map.id}/edit`, user });
  await pressButton(page, 'Map options');
  await pressButton(page, 'Delete map');
  await confirmDialog(page, 'Delete map');

  await expect(page.getByText('Start your first map')).toBeVisible();
  await expect(otherDevice.getByText('Start your first map')).toBeVisible();
});

test('a draft survives a failed request and a restart', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const page = await openApp({ path: getPlaceFormPath(map), user });
  await getField(page, 'Your note').fill('Ask for the counter seats.');
  await page.route('**/places/*', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Save place');
  await expect(page.getByText('We can’t reach Fondmap.')).toBeVisible();

  await page.reload();
  await expect(getField(page, 'Your note')).toHaveValue('Ask for the counter seats.');
  await pressButton(page, 'Save place');
  await expect
    .poll(async () => (await listPlaces(user, map))[0].note)
    .toBe('Ask for the counter seats.');
});

test('a conflict keeps the draft on screen, to save again', async ({ openApp, user }) => {
  const map = await createOwnMap(user);
  const [place] = map.places;
  const page = await openApp({
    path: getPlaceFormPath(map),
    user,
    // Without live events the app learns of the other edit only when it saves.
    prepare: (newPage) => newPage.routeWebSocket('**/events', () => undefined),
  });
  await getField(page, 'Your note').fill('My note');
  await user.api.put(`/places/${place.id}`, { ...place, name: 'Their name', note: 'Their note' });
  await pressButton(page, 'Save place');

  await expect(page.getByTestId('conflict-notice')).toContainText('Their note');
  await expect(getField(page, 'Your note')).toHaveValue('My note');
  await pressButton(page, 'Save my version');
  await expect
    .poll(async () => (await listPlaces(user, map))[0])
    .toMatchObject({ name: 'Their name', note: 'My note' });
});

test('"Add to my map" copies a place to a new map and credits its creator', async ({
  openApp,
  user,
  api,
}) => {
  const source = await findSeededPlace(api, 'Café Guarany');
  const page = await openApp({ path: `/places/${source.id}`, user });
  await pressButton(page, 'Add to my map');
  await pressButton(page, 'New map');
  await getField(page, 'Title').fill('Coffee');
  await pressButton(page, 'Create map');
  await expect(page.getByText('Added to Coffee')).toBeVisible();

  const [map] = (await user.api.get('/me/maps')).items;
  expect(await listPlaces(user, map)).toMatchObject([
    { name: source.name, note: '', credit: { creator: { id: source.creator.id } } },
  ]);
});

test('a guest’s "Add to my map" resumes after sign-in', async ({ openApp, api }) => {
  const source = await findSeededPlace(api, 'Café Guarany');
  const page = await openApp({ path: `/places/${source.id}` });
  await pressButton(page, 'Add to my map');
  await signUpInApp(page);

  await expect(page.getByRole('dialog', { name: 'Add to a map' })).toBeVisible();
});
