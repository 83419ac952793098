import {
  toMapCard,
  toPlaceCard,
  toUnavailableMapCard,
  toUnavailablePlaceCard,
  type PlaceCard,
} from './cards';
import type { LibraryStore } from './libraryStore';
import type { LibrarySnapshot } from './snapshot';
import { evictThumbnails } from './thumbnails';
import type { MapReference, ImageCache, LibraryApi, MapRevision } from './types';

const MAX_REVISIONS_PER_REQUEST = 5_000;
const MAX_MAPS_PER_REQUEST = 100;
const MAX_PLACES_PER_REQUEST = 1_000;
const MAX_PLACES_IN_MAPS_PER_REQUEST = 5_000;

interface ContentSync {
  store: LibraryStore;
  api: LibraryApi;
  images: ImageCache;
}

/** Splits `items` into batches whose weight is at most `maxWeight`, or that hold one item. */
function splitIntoBatches<Item>(
  items: Item[],
  maxWeight: number,
  getWeight: (item: Item) => number = () => 1,
): Item[][] {
  const batches: Item[][] = [];
  let batchWeight = Infinity;
  for (const item of items) {
    if (batchWeight + getWeight(item) > maxWeight) {
      batches.push([]);
      batchWeight = 0;
    }
    batches.at(-1)?.push(item);
    batchWeight += getWeight(item);
  }
  return batches;
}

/** A content request carries one share token. Public and own maps need none, and form one group. */
function groupByShareToken<Item>(items: Item[], getToken: (item: Item) => string | null) {
  const groups = new Map<string | null, Item[]>();
  for (const item of items) {
    const group = groups.get(getToken(item)) ?? [];
    groups.set(getToken(item), group);
    group.push(item);
  }
  return groups;
}

/** A map weighs at least its share of a request, which bounds the maps as well as their places. */
function getMapWeight({ placeCount }: MapRevision): number {
  return Math.max(placeCount, MAX_PLACES_IN_MAPS_PER_REQUEST / MAX_MAPS_PER_REQUEST);
}

function listPlaceCards({ items, placeCards }: LibrarySnapshot): PlaceCard[] {
  return [...placeCards.values()].filter(
    ({ id }) => items.savedPlaces.has(id) || items.visits.has(id),
  );
}

/** Whether an item has content that was never fetched from the server. */
export function hasUnfetchedContent(snapshot: LibrarySnapshot): boolean {
  const mapCards = [...snapshot.items.savedMaps.keys()].map((id) => snapshot.mapCards.get(id));
  return [...mapCards, ...listPlaceCards(snapshot)].some(
    (card) => !card || (card.isAvailable && card.revision === null),
  );
}

/** Each distinct pair of a map and a share token through which the library holds something. */
function listSourceMaps({ items, placeCards }: LibrarySnapshot): MapReference[] {
  const references = new Map<string, MapReference>();
  const addReference = (id: string | undefined, shareToken: string | null) => {
    if (id) references.set(`${id}:${shareToken}`, { id, shareToken });
  };
  items.savedMaps.forEach((item) => addReference(item.targetId, item.shareToken));
  for (const item of [...items.savedPlaces.values(), ...items.visits.values()]) {
    addReference(placeCards.get(item.targetId)?.mapId, item.shareToken);
  }
  return [...references.values()];
}

async function fetchRevisions(api: LibraryApi, sourceMaps: MapReference[]) {
  const batches = splitIntoBatches(sourceMaps, MAX_REVISIONS_PER_REQUEST);
  const revisions = new Map<string, MapRevision>();
  // The reply also lists the user's own maps, so an empty library still needs one request.
  for (const batch of batches.length > 0 ? batches : [[]]) {
    for (const revision of await api.fetchRevisions(batch)) revisions.set(revision.id, revision);
  }
  return revisions;
}

/** Removes the notes and media of whatever the server no longer shows to this user. */
async function markUnavailable(
  { store, images }: ContentSync,
  mapIds: string[],
  places: PlaceCard[],
  revisions: Map<string, MapRevision>,
) {
  if (mapIds.length + places.length === 0) return;
  const { mapCards } = store.getSnapshot();
  const hasMedia =
    mapIds.some((id) => mapCards.get(id)?.summary?.covers.length) ||
    places.some(({ thumbnail }) => thumbnail);
  await store.details.remove([...mapIds, ...places.map(({ id }) => id)]);
  if (hasMedia) await evictThumbnails(store.details, images);
  await store.updateCards({
    maps: mapIds.map((id) => toUnavailableMapCard(id, mapCards.get(id))),
    places: places.map((card) =>
      toUnavailablePlaceCard(card, revisions.get(card.mapId)?.revision ?? null),
    ),
  });
}

async function fetchMaps(
  { store, api }: ContentSync,
  batch: MapRevision[],
  shareToken: string | null,
) {
  const mapIds = batch.map(({ id }) => id);
  const { maps } = await api.fetchContent({ mapIds, placeIds: [] }, shareToken);
  const revisionById = new Map(batch.map(({ id, revision }) => [id, revision]));
  // With storage full the list must still be complete. A map is cached again when it is opened.
  await store.details.write(maps).catch(() => undefined);
  await store.updateCards({
    maps: maps.map((map) => toMapCard(map, revisionById.get(map.id) ?? null)),
  });
}

async function fetchPlaces(
  sync: ContentSync,
  batch: PlaceCard[],
  shareToken: string | null,
  revisions: Map<string, MapRevision>,
) {
  const { store, api } = sync;
  const placeIds = batch.map(({ id }) => id);
  const { places } = await api.fetchContent({ mapIds: [], placeIds }, shareToken);
  const savedPlaces = places.filter(({ id }) => store.isKeptOffline(id));
  await store.details.write(savedPlaces).catch(() => undefined);
  await store.updateCards({
    places: places.map((place) => toPlaceCard(place, revisions.get(place.mapId)?.revision ?? null)),
  });
  const foundIds = new Set(places.map(({ id }) => id));
  const deletedPlaces = batch.filter(({ id }) => !foundIds.has(id));
  await markUnavailable(sync, [], deletedPlaces, revisions);
}

/**
 * Brings cards and cached details up to their maps' current revisions. Content is removed only
 * when a successful reply omits it, never because of a timeout or a server error.
 */
export async function syncContent(sync: ContentSync): Promise<void> {
  const snapshot = sync.store.getSnapshot();
  const { items, mapCards } = snapshot;
  const placeCards = listPlaceCards(snapshot);
  const revisions = await fetchRevisions(sync.api, listSourceMaps(snapshot));

  const keptMapIds = [...new Set([...items.savedMaps.keys(), ...mapCards.keys()])].filter(
    (id) => items.savedMaps.has(id) || sync.store.isKeptOffline(id),
  );
  await markUnavailable(
    sync,
    keptMapIds.filter((id) => !revisions.has(id) && mapCards.get(id)?.isAvailable !== false),
    placeCards.filter((card) => !revisions.has(card.mapId) && card.isAvailable),
    revisions,
  );

  const staleMaps = [...revisions.values()].filter(
    ({ id, isOwn, revision }) =>
      (isOwn || items.savedMaps.has(id)) && mapCards.get(id)?.revision !== revision,
  );
  for (const [shareToken, maps] of groupByShareToken(staleMaps, (map) => map.shareToken)) {
    for (const batch of splitIntoBatches(maps, MAX_PLACES_IN_MAPS_PER_REQUEST, getMapWeight)) {
      await fetchMaps(sync, batch, shareToken);
    }
  }

  const stalePlaces = placeCards.filter(
    ({ mapId, revision }) => revisions.has(mapId) && revisions.get(mapId)?.revision !== revision,
  );
  const getPlaceToken = ({ mapId }: PlaceCard) => revisions.get(mapId)?.shareToken ?? null;
  for (const [shareToken, places] of groupByShareToken(stalePlaces, getPlaceToken)) {
    for (const batch of splitIntoBatches(places, MAX_PLACES_PER_REQUEST)) {
      await fetchPlaces(sync, batch, shareToken, revisions);
    }
  }
}
