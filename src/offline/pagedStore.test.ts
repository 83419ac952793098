import { MemoryStorage } from '../../test/memoryStorage';
import { PagedStore } from './pagedStore';
import { ScopedStorage } from './scopedStorage';

function loadStore(storage) {
  return PagedStore.load(new ScopedStorage(storage, 'scope'), 'numbers');
}

function createRecords(count) {
  return Array.from({ length: count }, (_unused, index) => [`key${index}`, index]);
}

test('keeps insertion order across pages and a reload', async () => {
  const storage = new MemoryStorage();
  const records = createRecords(1_250);
  await (await loadStore(storage)).update(records);

  expect([...(await loadStore(storage)).records]).toEqual(records);
});

test('rewrites one page for one change', async () => {
  const storage = new MemoryStorage();
  const store = await loadStore(storage);
  await store.update(createRecords(1_000));
  const multiSet = jest.spyOn(storage, 'multiSet');

  await store.update([['key500', -1]]);

  expect(multiSet.mock.calls.flatMap(([pairs]) => pairs)).toHaveLength(1);
});

test('deletes the key of a page that becomes empty', async () => {
  const storage = new MemoryStorage();
  const store = await loadStore(storage);
  await store.update(createRecords(150));

  await store.update(createRecords(150).map(([key]) => [key, null]));

  expect(storage.values.size).toBe(0);
});

test('leaves its records unchanged when a write fails', async () => {
  const storage = new MemoryStorage();
  const store = await loadStore(storage);
  storage.capacityBytes = 0;

  await expect(store.update([['key', 1]])).rejects.toThrow('storage is full');

  expect(store.records.size).toBe(0);
});

test('refuses to load a corrupt page', async () => {
  const storage = new MemoryStorage();
  storage.values.set('library.v1.scope.numbers.0', '[["key",');

  await expect(loadStore(storage)).rejects.toThrow(SyntaxError);
});
