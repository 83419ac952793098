import { ApiClient, expect, test } from './support';

interface Continent {
  code: string;
  mapCount: number;
  cover: { thumbnailUrl: string } | null;
}

test('the seed has a cover photo for six continents', async ({ api }) => {
  const { items } = await api.get<{ items: Continent[] }>('/continents');

  const codes = items.filter(({ cover }) => cover !== null).map(({ code }) => code);

  expect(codes.sort()).toEqual(['AF', 'AS', 'EU', 'NA', 'OC', 'SA']);
});

test('the seed has more than 50 places in Porto', async ({ api }) => {
  const { items } = await api.get<{ items: unknown[] }>('/places/nearby?lat=41.147&lng=-8.611');

  expect(items.length).toBeGreaterThan(50);
});

test('a second API process serves the media of the first', async ({ startApiProcess }) => {
  const secondApi = new ApiClient({ apiUrl: await startApiProcess() });
  const { items } = await secondApi.get<{ items: Continent[] }>('/continents');
  const thumbnailUrl = items.find(({ cover }) => cover !== null)?.cover?.thumbnailUrl ?? '';

  const response = await secondApi.send('GET', new URL(thumbnailUrl).pathname);

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});

test('the preview shows seeded places from the server', async ({ openApp }) => {
  const page = await openApp();

  await expect(page.getByText('Café Guarany').first()).toBeVisible();
});
