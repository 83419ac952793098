import type { MapStatistics } from '../src/api/social';
import { ApiClient, expect, signInSeedUser, test } from './support';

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

test('a seeded creator signs in to an account with maps', async () => {
  const creator = await signInSeedUser('ines@example.com');

  const { items } = await creator.api.get<{ items: { title: string }[] }>('/me/maps');

  expect(items.map(({ title }) => title)).toContain('Porto after six');
});

test('a seeded creator has saves and visits in their statistics', async () => {
  const creator = await signInSeedUser('ines@example.com');
  const { items } = await creator.api.get<{ items: MapStatistics[] }>('/me/map-statistics');

  expect(items.some(({ saveCount, visitCount }) => saveCount > 0 && visitCount > 0)).toBe(true);
});

test('the preview opens with the session of the given user', async ({ openApp, user }) => {
  const authorizations: (string | undefined)[] = [];

  await openApp({
    user,
    prepare: async (page) =>
      page.on('request', (request) => authorizations.push(request.headers().authorization)),
  });

  await expect.poll(() => authorizations).toContain(`Bearer ${user.token}`);
});
