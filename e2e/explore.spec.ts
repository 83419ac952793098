import { expect, test } from './support';
import { getMarkers, KYOTO, listNearbyPlaces, PORTO, ULAANBAATAR, zoomOut } from './support/map';

test('acceptance 1: Explore centres on the user and shows nearby pins', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByTestId('place-carousel')).toContainText('Café Guarany');
  await expect(getMarkers(page).first()).toBeVisible();
  const { x, y, width } = await page.getByTestId('user-position').boundingBox();
  expect(x + width / 2).toBeCloseTo(195, -1);
  expect(Math.abs(y - 844 / 2)).toBeLessThan(60);
});

test('acceptance 1: an area without places says so', async ({ openApp }) => {
  const page = await openApp({ location: ULAANBAATAR });
  await expect(page.getByText('No places nearby yet')).toBeVisible();
});

test('acceptance 3: a zoomed-out city is one bubble that splits on a tap', async ({
  openApp,
  api,
}) => {
  // Repeated if a parallel test publishes a place in Porto between the count and the tiles.
  let page;
  await expect(async () => {
    const { length: placeCount } = await listNearbyPlaces(api, PORTO);
    expect(placeCount).toBeGreaterThan(50);
    page = await openApp();
    await expect(getMarkers(page).first()).toBeVisible();
    await zoomOut(page, 7);
    await expect(getMarkers(page)).toHaveText([String(placeCount)]);
  }).toPass({ timeout: 120_000 });

  await getMarkers(page).click();
  await expect.poll(() => getMarkers(page).count()).toBeGreaterThan(1);
});

test('every request carries the position with 3 decimals', async ({ openApp }) => {
  const requests = [];
  const page = await openApp({
    location: { lat: 41.1456789, lng: -8.6123456 },
    prepare: async (newPage) => newPage.on('request', (request) => requests.push(request)),
  });
  await expect(page.getByText(/~\d+ min/).first()).toBeVisible();

  const sentTexts = requests
    .filter((request) => !request.isNavigationRequest())
    .map((request) => `${request.url()} ${request.postData()}`);
  expect(sentTexts).toContainEqual(expect.stringContaining('/nearby?lat=41.146&lng=-8.612&'));
  expect(sentTexts).toContainEqual(expect.stringContaining('{"lat":41.146,"lng":-8.612,'));
  expect(sentTexts.join()).not.toMatch(/41\.145678|8\.612345/);
});

test('the permission is explained, and granting it shows nearby places', async ({ openApp }) => {
  const page = await openApp({ permission: 'undetermined' });
  await expect(page.getByText(/never stored or sold/)).toBeVisible();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByTestId('place-carousel')).toContainText('Café Guarany');
});

test('a pin opens the Place Sheet', async ({ openApp }) => {
  const page = await openApp({ location: KYOTO });
  await getMarkers(page).and(page.getByLabel('Kinkaku-ji')).click();
  await expect(page.getByRole('heading', { name: 'Kinkaku-ji' })).toBeVisible();
});

test('a launch without a connection shows the last result', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByTestId('place-card').first()).toBeVisible();
  await page.goto(new URL('/?offline=1', page.url()).href);
  await expect(page.getByText(/These are the last places we found/)).toBeVisible();
  await expect(page.getByTestId('place-carousel')).toContainText('Café Guarany');
});

for (const language of ['en', 'he'] as const) {
  test(`scrolling the cards in ${language} reveals the next place`, async ({ openApp, api }) => {
    const [, secondPlace] = await listNearbyPlaces(api, KYOTO);
    const page = await openApp({ language, location: KYOTO });
    const cards = page.getByTestId('place-card');
    await expect(cards.first()).toBeInViewport({ ratio: 0.99 });

    await cards.first().hover();
    await page.mouse.wheel(language === 'he' ? -354 : 354, 0);
    await expect(cards.nth(1)).toBeInViewport({ ratio: 0.99 });
    await expect(getMarkers(page).and(page.getByLabel(secondPlace.name))).toBeInViewport();
  });
}

test('the filter chips start at the right edge and scroll in Hebrew', async ({ openApp }) => {
  const page = await openApp({ language: 'he' });
  const firstChip = page.getByRole('button', { name: 'בתי קפה' });
  const lastChip = page.getByRole('button', { name: 'אחר', exact: true });
  await expect(firstChip).toBeInViewport();
  expect((await lastChip.boundingBox()).x).toBeLessThan(0);

  await firstChip.hover();
  await page.mouse.wheel(-2000, 0);
  await expect(lastChip).toBeInViewport();
});
