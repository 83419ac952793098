import { expect, test } from './support';
import { findSeededMap, getMarkers } from './support/map';

test('a map leads to a place and its note', async ({ openApp, api }) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const page = await openApp({ path: `/maps/${map.id}` });
  await expect(page.getByRole('heading', { name: map.title })).toBeVisible();
  const firstRow = page.getByTestId('place-row').first();
  await expect(firstRow).toContainText(/~\d+ min/);

  await firstRow.getByText(map.places[0].name).click();
  await expect(page.getByRole('heading', { name: map.places[0].name })).toBeVisible();
  await expect(page.getByText(map.places[0].address)).toBeVisible();
});

test('a pin scrolls the list to its place', async ({ openApp, api }) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const page = await openApp({ path: `/maps/${map.id}` });
  const pin = getMarkers(page).and(page.locator(':not([aria-label$=" places"])')).last();
  const name = await pin.getAttribute('aria-label');

  await pin.click();
  const row = page.getByTestId('place-row').filter({ hasText: name });
  await expect(row).toBeInViewport({ ratio: 0.9 });
  await expect(row.locator('[aria-selected="true"]')).toBeVisible();
});

test('rows show the straight-line distance when travel times fail', async ({ openApp, api }) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const page = await openApp({
    path: `/maps/${map.id}`,
    prepare: (newPage) => newPage.route('**/travel-times', (route) => route.abort()),
  });
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/travel-times'));
  await expect(page.getByTestId('place-row').first().getByText('100 m')).toBeVisible();
});

for (const path of [
  '/maps/00000000-0000-4000-8000-000000000000',
  '/maps/not-an-id',
  '/m/cut-short',
]) {
  test(`${path} shows "Map not available"`, async ({ openApp }) => {
    const page = await openApp({ path });
    await expect(page.getByText('Map not available')).toBeVisible();
  });
}

test('the handle drags the list down, and a tap brings it back', async ({ openApp, api }) => {
  const map = await findSeededMap(api, 'Café Guarany');
  const page = await openApp({ path: `/maps/${map.id}` });
  const handle = page.getByRole('button', { name: 'Expand the list' });
  const firstRow = page.getByTestId('place-row').first();
  await expect(firstRow).toBeInViewport();

  await handle.hover();
  await page.mouse.down();
  await page.mouse.move(195, 780, { steps: 60 });
  await page.mouse.up();
  await expect.poll(async () => (await handle.boundingBox()).y).toBe(706);

  await handle.click();
  await expect(firstRow).toBeInViewport();
});
