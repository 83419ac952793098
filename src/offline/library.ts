import type { MapDetail, Place } from '../api/types';
import { toMapCard, toPlaceCard } from './cards';
import { hasUnfetchedContent, syncContent } from './contentSync';
import type { Detail } from './detailCache';
import { syncEntries } from './entrySync';
import { LibraryStore, type Cards } from './libraryStore';
import { RetryingTask } from './retryingTask';
import { GUEST_SCOPE, ScopedStorage, type KeyValueStorage } from './scopedStorage';
import { prefetchThumbnails } from './thumbnails';
import type { Collection, ImageCache, LibraryApi } from './types';

interface LibraryOptions {
  /** Null for the guest. */
  userId: string | null;
  storage: KeyValueStorage;
  /** Each request must call `assertOnline` just before it is sent. */
  createApi: (assertOnline: () => void) => LibraryApi;
  images: ImageCache;
  createId: () => string;
}

/** Reverses the change that returned it. */
export type Undo = () => Promise<unknown>;

/** One account's library on this device, kept in sync with the server while online. */
export class Library {
  private readonly api: LibraryApi;
  private isOnline = false;
  private contentTag: string | null = null;
  private isContentCheckDue = false;

  // Separate tasks, so that a long download never delays the user's own changes.
  private readonly entryTask = new RetryingTask(() => this.runEntrySync());
  private readonly contentTask = new RetryingTask(() => this.runContentSync());
  private readonly thumbnailTask = new RetryingTask(() =>
    prefetchThumbnails(this.store.details, this.options.images, () => this.isOnline),
  );

  private constructor(
    private readonly options: LibraryOptions,
    private readonly storage: ScopedStorage,
    readonly store: LibraryStore,
  ) {
    // Stops a sync in progress from continuing under the next account's token, or under none.
    this.api = options.createApi(() => {
      if (!this.isOnline) throw new Error('the library is offline or closed');
    });
  }

  /** Loads the library and, for an account, moves the guest's library into it. Starts offline. */
  static async open(options: LibraryOptions): Promise<Library> {
    const { userId, createId } = options;
    const storage = new ScopedStorage(options.storage, userId ?? GUEST_SCOPE);
    const store = await LibraryStore.load(storage, userId, createId);
    if (userId !== null) {
      const guestStorage = new ScopedStorage(options.storage, GUEST_SCOPE);
      await store.mergeGuestLibrary(await LibraryStore.load(guestStorage, null, createId));
      await guestStorage.destroy();
    }
    return new Library(options, storage, store);
  }

  /** Pauses or resumes all requests. Call `sync` after resuming. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    [this.entryTask, this.contentTask, this.thumbnailTask].forEach((task) =>
      task.setEnabled(isOnline),
    );
  }

  /** Sends the queue, then fetches changes and content. Resolves to whether all of it succeeded. */
  async sync(): Promise<boolean> {
    // A guest has no content tag to compare, so each explicit sync asks for the revisions.
    this.isContentCheckDue ||= this.store.userId === null;
    return (await this.entryTask.run()) && this.contentTask.run();
  }

  close(): void {
    this.setOnline(false);
    this.storage.close();
  }

  async saveMap(map: MapDetail, shareToken: string | null): Promise<Undo> {
    const undo = await this.addItem('savedMaps', map.id, shareToken, {
      maps: [toMapCard(map, null)],
    });
    await this.cacheDetail(map);
    return undo;
  }

  async savePlace(place: Place, shareToken: string | null): Promise<Undo> {
    const undo = await this.addItem('savedPlaces', place.id, shareToken, {
      places: [toPlaceCard(place, null)],
    });
    await this.cacheDetail(place);
    return undo;
  }

  addVisit(place: Place, shareToken: string | null): Promise<Undo> {
    return this.addItem('visits', place.id, shareToken, { places: [toPlaceCard(place, null)] });
  }

  /** The returned function restores the item with its original date. */
  async removeItem(collection: Collection, targetId: string): Promise<Undo> {
    const { items, mapCards, placeCards } = this.store.getSnapshot();
    const item = items[collection].get(targetId);
    const mapCard = mapCards.get(targetId);
    const placeCard = placeCards.get(targetId);
    await this.store.removeItem(collection, targetId);
    void this.entryTask.run();

    return async () => {
      if (!item) return;
      await this.store.addItem(collection, item, {
        maps: mapCard ? [{ ...mapCard, revision: null }] : [],
        places: placeCard ? [{ ...placeCard, revision: null }] : [],
      });
      void this.entryTask.run();
    };
  }

  /** Makes a saved map available again when the user opens it through a new share link. */
  async renewShareToken(map: MapDetail, shareToken: string): Promise<void> {
    const item = this.store.getSnapshot().items.savedMaps.get(map.id);
    if (!item || item.shareToken === shareToken) return;
    await this.store.addItem(
      'savedMaps',
      { ...item, shareToken },
      { maps: [toMapCard(map, null)] },
    );
    void this.entryTask.run();
  }

  /** Stores a freshly fetched map or place if it is kept offline. A full cache is not an error. */
  async cacheDetail(detail: Detail): Promise<void> {
    if (!this.store.isKeptOffline(detail.id)) return;
    await this.store.details.write([detail]).catch(() => undefined);
    void this.thumbnailTask.run();
  }

  /** Finds a map by its id, or else by the share token with which it was saved. */
  async readCachedMap(mapId: string | undefined, shareToken?: string): Promise<MapDetail | null> {
    const savedMaps = [...this.store.getSnapshot().items.savedMaps.values()];
    const id = mapId ?? savedMaps.find((item) => item.shareToken === shareToken)?.targetId;
    const detail = id ? await this.store.details.read(id) : null;
    return detail && 'places' in detail ? detail : null;
  }

  /** Finds a place that is saved itself, or that is visited and belongs to a cached map. */
  async readCachedPlace(placeId: string): Promise<Place | null> {
    const detail = await this.store.details.read(placeId);
    if (detail && !('places' in detail)) return detail;
    const map = await this.readCachedMap(this.store.getSnapshot().placeCards.get(placeId)?.mapId);
    return map?.places.find(({ id }) => id === placeId) ?? null;
  }

  private async addItem(
    collection: Collection,
    targetId: string,
    shareToken: string | null,
    cards: Cards,
  ): Promise<Undo> {
    const savedAt = new Date().toISOString();
    await this.store.addItem(collection, { targetId, savedAt, shareToken }, cards);
    void this.entryTask.run();
    return () => this.removeItem(collection, targetId);
  }

  private async runEntrySync(): Promise<void> {
    if (this.store.userId !== null) {
      this.contentTag = await syncEntries(this.store, this.api);
    }
    void this.contentTask.run();
  }

  private async runContentSync(): Promise<void> {
    const { store, contentTag } = this;
    const { items } = store.getSnapshot();
    const hasItems = Object.values(items).some(({ size }) => size > 0);
    const isStale =
      contentTag === null
        ? this.isContentCheckDue && hasItems
        : contentTag !== store.getMarker('contentTag');
    if (isStale || hasUnfetchedContent(store.getSnapshot())) {
      await syncContent({ store, api: this.api, images: this.options.images });
      if (contentTag !== null) await store.setMarker('contentTag', contentTag);
      this.isContentCheckDue = false;
    }
    await store.removeUnusedContent();
    void this.thumbnailTask.run();
  }
}
