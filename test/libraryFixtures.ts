import { randomUUID } from 'node:crypto';

import { Library } from '../src/offline/library';
import type { KeyValueStorage } from '../src/offline/scopedStorage';
import type { LibraryApi, LibraryChanges } from '../src/offline/types';
import { buildMapDetail, buildMedia, buildPlace, buildUserSummary } from './builders';

export function buildLibraryChanges(overrides: Partial<LibraryChanges> = {}): LibraryChanges {
  const lists = { savedMaps: [], savedPlaces: [], visits: [], removed: [] };
  return { ...lists, isSnapshot: false, cursor: '1', contentTag: 'tag-1', ...overrides };
}

export function buildSavedMap(mapId: string) {
  return { mapId, savedAt: '2026-05-01T09:00:00Z', version: 1, shareToken: null };
}

/** Opens a library that is offline. Its API accepts every operation and reports no changes. */
export async function openTestLibrary(storage: KeyValueStorage, userId: string | null) {
  const api: jest.Mocked<LibraryApi> = {
    pushOperations: jest.fn(async (operations) =>
      operations.map(({ id }) => ({ id, status: 'applied' as const, version: 1, errorCode: null })),
    ),
    fetchChanges: jest.fn().mockResolvedValue(buildLibraryChanges()),
    fetchRevisions: jest.fn().mockResolvedValue([]),
    fetchContent: jest.fn().mockResolvedValue({ maps: [], places: [] }),
  };
  const images = { prefetch: jest.fn(async () => true), clear: jest.fn(async () => undefined) };
  const library = await Library.open({
    userId,
    storage,
    createApi: () => api,
    images,
    createId: randomUUID,
  });
  return { library, api, images, getSnapshot: library.store.getSnapshot };
}

/** Stores a library of 500 saved maps of 10 places each, all visited, as a first sync does. */
export async function storeLargeLibrary(storage: KeyValueStorage, userId: string) {
  const buildPhoto = () =>
    buildMedia({
      id: randomUUID(),
      thumbnailUrl: `https://api.example.com/media/${randomUUID()}/thumbnail`,
    });
  const maps = Array.from({ length: 500 }, (_map, mapIndex) => {
    const [mapId, owner] = [randomUUID(), buildUserSummary({ id: randomUUID() })];
    const places = Array.from({ length: 10 }, (_place, index) =>
      buildPlace({
        id: randomUUID(),
        mapId,
        creator: owner,
        name: `Place ${mapIndex * 10 + index}`,
        note: 'כדאי להגיע מוקדם. '.repeat(10),
        media: [buildPhoto()],
      }),
    );
    const covers = [buildPhoto(), buildPhoto(), buildPhoto()];
    return buildMapDetail({ id: mapId, title: `Map ${mapIndex}`, owner, places, covers });
  });
  const places = maps.flatMap((map) => map.places);
  const { library, api } = await openTestLibrary(storage, userId);
  const entry = { visitedAt: '2026-05-01T09:00:00Z', version: 1, shareToken: null };
  api.fetchChanges.mockResolvedValue(
    buildLibraryChanges({
      savedMaps: maps.map(({ id }) => buildSavedMap(id)),
      visits: places.map((place) => ({ ...entry, placeId: place.id, place })),
    }),
  );
  api.fetchRevisions.mockResolvedValue(
    maps.map(({ id }) => ({
      id,
      revision: '0123456789abcdef',
      shareToken: null,
      placeCount: 10,
      isOwn: false,
    })),
  );
  api.fetchContent.mockImplementation(async ({ mapIds, placeIds }) => {
    const ids = new Set([...mapIds, ...placeIds]);
    return {
      maps: maps.filter(({ id }) => ids.has(id)),
      places: places.filter(({ id }) => ids.has(id)),
    };
  });
  library.setOnline(true);
  await library.sync();
  library.close();
  return { api };
}
