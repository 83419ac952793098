import { buildMapDetail, buildPlace } from '../../test/builders';
import { MemoryStorage } from '../../test/memoryStorage';
import { DetailCache } from './detailCache';
import { ScopedStorage } from './scopedStorage';

function loadCache(storage, maxLength?) {
  return DetailCache.load(new ScopedStorage(storage, 'scope'), maxLength);
}

const MAP_LENGTH = JSON.stringify(buildMapDetail({ id: 'a' })).length;

test.each(['ש', '日', '🥐'])(
  'stores a map of 5,000 long notes of %s in values under 500 KB',
  async (character) => {
    const storage = new MemoryStorage();
    const places = Array.from({ length: 5_000 }, (_unused, index) =>
      buildPlace({ id: `place-${index}`, note: character.repeat(1_000) }),
    );
    const map = buildMapDetail({ places });

    await (await loadCache(storage)).write([map]);

    expect(storage.getLargestValueBytes()).toBeLessThan(500_000);
    expect(
      JSON.stringify(await (await loadCache(storage)).read(map.id)) === JSON.stringify(map),
    ).toBe(true);
  },
);

test('evicts the map stored longest ago when it passes its bound', async () => {
  const cache = await loadCache(new MemoryStorage(), MAP_LENGTH * 2);

  for (const id of ['a', 'b', 'a', 'c']) await cache.write([buildMapDetail({ id })]);

  expect(cache.listIds()).toEqual(['a', 'c']);
});

test('frees half of its space when storage is full', async () => {
  const storage = new MemoryStorage();
  const cache = await loadCache(storage);
  await cache.write(['a', 'b', 'c', 'd'].map((id) => buildMapDetail({ id })));
  storage.capacityBytes = storage.getTotalBytes();

  await expect(cache.write([buildMapDetail({ id: 'e' })])).rejects.toThrow('storage is full');

  expect(cache.listIds()).toEqual(['c', 'd']);
});
