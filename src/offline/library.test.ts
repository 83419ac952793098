import { buildMapDetail, buildMedia, buildPlace } from '../../test/builders';
import {
  buildLibraryChanges,
  buildSavedMap,
  openTestLibrary,
  storeLargeLibrary,
} from '../../test/libraryFixtures';
import { MemoryStorage } from '../../test/memoryStorage';

const photo = buildMedia();
const map = buildMapDetail({ covers: [photo], places: [buildPlace({ media: [photo] })] });
const [place] = map.places;
const revision = { id: map.id, revision: 'r1', shareToken: null, placeCount: 1, isOwn: false };

let storage: MemoryStorage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = new MemoryStorage();
});
afterEach(() => jest.useRealTimers());

async function syncOnce(library) {
  library.setOnline(true);
  const hasSucceeded = await library.sync();
  await jest.advanceTimersByTimeAsync(0);
  library.setOnline(false);
  return hasSucceeded;
}

/** An account's library in which the server reports `map` as saved. */
async function openWithSavedMap() {
  const fixture = await openTestLibrary(storage, 'user-1');
  fixture.api.fetchChanges.mockResolvedValue(
    buildLibraryChanges({ savedMaps: [buildSavedMap(map.id)] }),
  );
  fixture.api.fetchRevisions.mockResolvedValue([revision]);
  fixture.api.fetchContent.mockResolvedValue({ maps: [map], places: [] });
  return fixture;
}

describe('the queue', () => {
  test('keeps a pending save across a restart', async () => {
    await (await openTestLibrary(storage, 'user-1')).library.saveMap(map, null);

    const { getSnapshot } = await openTestLibrary(storage, 'user-1');

    expect(getSnapshot().items.savedMaps.get(map.id).syncState).toBe('pending');
  });

  test('shows nothing as saved when the write fails', async () => {
    const { library, getSnapshot } = await openTestLibrary(storage, 'user-1');
    storage.capacityBytes = 0;

    await expect(library.saveMap(map, null)).rejects.toThrow('storage is full');

    expect(getSnapshot().items.savedMaps.size).toBe(0);
  });

  test('is not taken for empty and overwritten when it cannot be read', async () => {
    await (await openTestLibrary(storage, 'user-1')).library.saveMap(map, null);
    const storedValues = new Map(storage.values);
    storage.shouldFailReads = true;

    await expect(openTestLibrary(storage, 'user-1')).rejects.toThrow('read failed');

    expect(storage.values).toEqual(storedValues);
  });

  test('sends the same operation again after a failure, without being asked', async () => {
    const { library, api, getSnapshot } = await openWithSavedMap();
    await library.saveMap(map, null);
    api.pushOperations.mockRejectedValueOnce(new Error('timeout'));
    library.setOnline(true);
    await library.sync();

    await jest.advanceTimersByTimeAsync(1_000);

    const [firstCall, secondCall] = api.pushOperations.mock.calls;
    expect(secondCall).toEqual(firstCall);
    expect(getSnapshot().items.savedMaps.get(map.id).syncState).toBe('synced');
  });

  test('sends operations in order, at most 500 a request', async () => {
    const { library, api } = await openTestLibrary(storage, 'user-1');
    const ids = Array.from({ length: 501 }, (_unused, index) => `place-${index}`);
    for (const id of ids) await library.addVisit(buildPlace({ id }), null);

    await syncOnce(library);

    const batches = api.pushOperations.mock.calls.map(([batch]) =>
      batch.map(({ targetId }) => targetId),
    );
    expect(batches).toEqual([ids.slice(0, 500), ids.slice(500)]);
  });

  test('shows a rejected save as failed and does not send it again', async () => {
    const { library, api, getSnapshot } = await openTestLibrary(storage, 'user-1');
    await library.saveMap(map, null);
    api.pushOperations.mockImplementation(async ([{ id }]) => [
      { id, status: 'rejected', version: null, errorCode: 'not_found' },
    ]);

    await syncOnce(library);
    await syncOnce(library);

    expect(getSnapshot().items.savedMaps.get(map.id).syncState).toBe('failed');
    expect(api.pushOperations).toHaveBeenCalledTimes(1);
  });

  test.each([1, 2, 3, 4])('loses no save when write %i of a sync fails', async (writeNumber) => {
    const { library } = await openWithSavedMap();
    await library.saveMap(map, null);
    const write = storage.multiSet.bind(storage);
    let writeCount = 0;
    jest
      .spyOn(storage, 'multiSet')
      .mockImplementation((pairs) =>
        ++writeCount >= writeNumber ? Promise.reject(new Error('crash')) : write(pairs),
      );

    await syncOnce(library);

    const { getSnapshot } = await openTestLibrary(storage, 'user-1');
    expect(getSnapshot().items.savedMaps.has(map.id)).toBe(true);
  });

  test('undoing a removal restores the original date', async () => {
    const { library, getSnapshot } = await openWithSavedMap();
    await syncOnce(library);
    const undo = await library.removeItem('savedMaps', map.id);

    await undo();

    expect(getSnapshot().items.savedMaps.get(map.id).savedAt).toBe(buildSavedMap(map.id).savedAt);
  });
});

describe('a guest’s library', () => {
  test('is local and is never pushed', async () => {
    const { library, api, getSnapshot } = await openTestLibrary(storage, null);
    await library.addVisit(place, null);

    await syncOnce(library);

    expect(getSnapshot().items.visits.get(place.id).syncState).toBe('local');
    expect(api.pushOperations).not.toHaveBeenCalled();
  });

  test('moves into the account at sign-in with its dates', async () => {
    jest.setSystemTime(new Date('2025-01-01T00:00:00Z'));
    await (await openTestLibrary(storage, null)).library.saveMap(map, 'token');
    jest.setSystemTime(new Date('2026-01-01T00:00:00Z'));

    const { library, api } = await openTestLibrary(storage, 'user-1');
    await syncOnce(library);

    expect(api.pushOperations).toHaveBeenCalledWith([
      expect.objectContaining({
        kind: 'save_map',
        occurredAt: '2025-01-01T00:00:00.000Z',
        shareToken: 'token',
      }),
    ]);
    expect((await openTestLibrary(storage, null)).getSnapshot().items.savedMaps.size).toBe(0);
  });

  test('sends nothing for a save that was undone, so the account keeps its own', async () => {
    const undo = await (await openTestLibrary(storage, null)).library.saveMap(map, null);
    await undo();

    const { getSnapshot } = await openTestLibrary(storage, 'user-1');

    expect(getSnapshot().pendingOperationCount).toBe(0);
  });
});

describe('offline content', () => {
  test('includes the thumbnails of a map saved on another phone', async () => {
    const { library, images } = await openWithSavedMap();

    await syncOnce(library);

    expect(await library.readCachedMap(map.id)).toEqual(map);
    expect(images.prefetch).toHaveBeenCalledWith([photo.thumbnailUrl]);
  });

  test('includes a visited place once another phone saves it', async () => {
    const { library, api } = await openTestLibrary(storage, 'user-1');
    const entry = { placeId: place.id, version: 1, shareToken: null, place };
    api.fetchRevisions.mockResolvedValue([revision]);
    api.fetchContent.mockResolvedValue({ maps: [], places: [place] });
    api.fetchChanges.mockResolvedValueOnce(
      buildLibraryChanges({ visits: [{ ...entry, visitedAt: place.createdAt }] }),
    );
    await syncOnce(library);
    api.fetchChanges.mockResolvedValueOnce(
      buildLibraryChanges({ savedPlaces: [{ ...entry, savedAt: place.createdAt }] }),
    );

    await syncOnce(library);

    expect(await library.readCachedPlace(place.id)).toEqual(place);
  });

  test('retries a thumbnail that failed to download', async () => {
    const { library, images } = await openWithSavedMap();
    images.prefetch.mockResolvedValue(false);
    await syncOnce(library);
    images.prefetch.mockReset().mockResolvedValue(true);

    await syncOnce(library);

    expect(images.prefetch).toHaveBeenCalledTimes(1);
  });

  test('survives a server error', async () => {
    const { library, api, getSnapshot } = await openWithSavedMap();
    await library.saveMap(map, null);
    api.fetchRevisions.mockRejectedValue(new Error('status 503'));

    expect(await syncOnce(library)).toBe(false);

    expect(await library.readCachedMap(map.id)).toEqual(map);
    expect(getSnapshot().mapCards.get(map.id).isAvailable).toBe(true);
  });

  test('of a revoked map leaves the phone with its images', async () => {
    const { library, api, images } = await openWithSavedMap();
    await library.saveMap(map, 'token');
    api.fetchRevisions.mockResolvedValue([]);

    await syncOnce(library);

    expect(await library.readCachedMap(map.id)).toBeNull();
    expect(images.clear).toHaveBeenCalledTimes(1);
  });

  test('of an unsaved map is deleted at the next sync', async () => {
    const { library } = await openTestLibrary(storage, null);
    await library.saveMap(map, null);
    await library.removeItem('savedMaps', map.id);

    await syncOnce(library);

    expect(storage.values.size).toBe(0);
  });

  test('of 500 maps and 5,000 visits takes 11 requests and stays within the storage limits', async () => {
    const { api } = await storeLargeLibrary(storage, 'user-1');

    const { library, getSnapshot } = await openTestLibrary(storage, 'user-1');
    expect([getSnapshot().items.savedMaps.size, getSnapshot().items.visits.size]).toEqual([
      500, 5_000,
    ]);
    expect(library.store.details.listIds()).toHaveLength(500);
    expect(api.fetchRevisions.mock.calls.length + api.fetchContent.mock.calls.length).toBe(11);
    expect(storage.getLargestValueBytes()).toBeLessThan(500_000);
    expect(storage.getTotalBytes()).toBeLessThan(16_000_000);
  });
});
