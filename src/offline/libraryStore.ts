import { toBarePlaceCard, type MapCard, type PlaceCard } from './cards';
import { DetailCache } from './detailCache';
import { Mutex } from './mutex';
import { OperationQueue } from './operationQueue';
import { PagedStore } from './pagedStore';
import type { ScopedStorage } from './scopedStorage';
import { projectItems, type LibrarySnapshot } from './snapshot';
import type { Collection, Entry, LibraryChanges, LibraryItem, OperationResult } from './types';

type Marker = 'cursor' | 'contentTag';

export interface Cards {
  maps?: MapCard[];
  places?: PlaceCard[];
}

function getEntryKey({ collection, targetId }: Pick<Entry, 'collection' | 'targetId'>): string {
  return `${collection}:${targetId}`;
}

function toEntries({ savedMaps, savedPlaces, visits }: LibraryChanges): Entry[] {
  const toEntry = (
    collection: Collection,
    targetId: string,
    savedAt: string,
    { version, shareToken }: Pick<Entry, 'version' | 'shareToken'>,
  ): Entry => ({ collection, targetId, savedAt, version, shareToken });
  return [
    ...savedMaps.map((row) => toEntry('savedMaps', row.mapId, row.savedAt, row)),
    ...savedPlaces.map((row) => toEntry('savedPlaces', row.placeId, row.savedAt, row)),
    ...visits.map((row) => toEntry('visits', row.placeId, row.visitedAt, row)),
  ];
}

/**
 * The library of one account, or of the guest, on this device. Every change is persisted before
 * subscribers see it, and writes are ordered so that a crash between two of them loses nothing.
 */
export class LibraryStore {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private snapshot: LibrarySnapshot | null = null;

  private constructor(
    /** Null for the guest. */
    readonly userId: string | null,
    private readonly createId: () => string,
    readonly queue: OperationQueue,
    readonly details: DetailCache,
    private readonly entries: PagedStore<Entry>,
    private readonly mapCards: PagedStore<MapCard>,
    private readonly placeCards: PagedStore<PlaceCard>,
    private readonly markers: PagedStore<string>,
  ) {}

  static async load(storage: ScopedStorage, userId: string | null, createId: () => string) {
    const parts = await Promise.all([
      OperationQueue.load(storage),
      DetailCache.load(storage),
      PagedStore.load<Entry>(storage, 'entries'),
      PagedStore.load<MapCard>(storage, 'mapCards'),
      PagedStore.load<PlaceCard>(storage, 'placeCards'),
      PagedStore.load<string>(storage, 'markers'),
    ]);
    return new LibraryStore(userId, createId, ...parts);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getSnapshot = (): LibrarySnapshot => {
    const isGuest = this.userId === null;
    this.snapshot ??= {
      items: projectItems(this.entries.records.values(), this.queue.listAll(), isGuest),
      mapCards: this.mapCards.records,
      placeCards: this.placeCards.records,
      pendingOperationCount: isGuest ? 0 : this.queue.listPending().length,
      isFirstSyncDue: !isGuest && this.getMarker('cursor') === null,
    };
    return this.snapshot;
  };

  getMarker(marker: Marker): string | null {
    return this.markers.records.get(marker) ?? null;
  }

  setMarker(marker: Marker, value: string): Promise<void> {
    return this.mutex.runExclusive(() => this.markers.update([[marker, value]]));
  }

  addItem(collection: Collection, item: Omit<LibraryItem, 'syncState'>, cards: Cards) {
    const { targetId, savedAt, shareToken } = item;
    return this.runUpdate(async () => {
      await this.writeCards(cards);
      await this.queue.enqueue([
        {
          id: this.createId(),
          collection,
          action: 'add',
          targetId,
          occurredAt: savedAt,
          shareToken: shareToken ?? undefined,
        },
      ]);
    });
  }

  removeItem(collection: Collection, targetId: string): Promise<void> {
    // The remove applies to the version that the user saw, not to one that arrives while it waits.
    const baseVersion = this.entries.records.get(getEntryKey({ collection, targetId }))?.version;
    return this.runUpdate(async () => {
      const operations = this.queue.listForTarget(collection, targetId);
      if (this.userId === null) return this.queue.discard(operations);

      await this.queue.discard(operations.filter(({ errorCode }) => errorCode));
      const lastOperation = operations.filter(({ errorCode }) => !errorCode).at(-1);
      if (lastOperation?.action === 'remove') return;
      const entry = this.entries.records.get(getEntryKey({ collection, targetId }));
      if (!lastOperation && !entry) return;
      await this.queue.enqueue([
        {
          id: this.createId(),
          collection,
          action: 'remove',
          targetId,
          occurredAt: new Date().toISOString(),
          baseVersion: baseVersion ?? entry?.version,
          baseOperationId: lastOperation?.id,
        },
      ]);
    });
  }

  /** Stores the server's changes, then dequeues the operations that those changes include. */
  applyChanges(changes: LibraryChanges, results: OperationResult[]): Promise<void> {
    const entries = toEntries(changes);
    const removedKeys = changes.isSnapshot
      ? [...this.entries.records.keys()]
      : changes.removed.map(getEntryKey);
    const isUnchanged = entries.length + removedKeys.length + results.length === 0;
    if (isUnchanged && changes.cursor === this.getMarker('cursor')) return Promise.resolve();

    return this.runUpdate(async () => {
      const places = [...changes.savedPlaces, ...changes.visits]
        .filter(({ placeId }) => !this.placeCards.records.has(placeId))
        .map(({ placeId, place }) => toBarePlaceCard(placeId, place));
      // A place known only as a visit is fetched again once saved, for its offline copy.
      const uncachedPlaces = changes.savedPlaces
        .flatMap(({ placeId }) => this.placeCards.records.get(placeId) ?? [])
        .filter(({ id }) => !this.details.has(id))
        .map((card) => ({ ...card, revision: null }));
      await this.writeCards({ places: [...places, ...uncachedPlaces] });
      await this.entries.update([
        ...removedKeys.map((key) => [key, null] as const),
        ...entries.map((entry) => [getEntryKey(entry), entry] as const),
      ]);
      await this.markers.update([['cursor', changes.cursor]]);
      await this.queue.acknowledge(results);
    });
  }

  updateCards(cards: Cards): Promise<void> {
    return this.runUpdate(() => this.writeCards(cards));
  }

  /** Copies the guest's operations with their ids, so that repeating the merge changes nothing. */
  mergeGuestLibrary(guest: LibraryStore): Promise<void> {
    const { mapCards, placeCards } = guest.getSnapshot();
    return this.runUpdate(async () => {
      await this.writeCards({
        maps: [...mapCards.values()].map((card) => ({ ...card, revision: null })),
        places: [...placeCards.values()].map((card) => ({ ...card, revision: null })),
      });
      for (const id of guest.details.listIds()) {
        // A copy that fails is fetched again, because its card has no revision.
        const detail = await guest.details.read(id).catch(() => null);
        if (detail) await this.details.write([detail]).catch(() => undefined);
      }
      await this.queue.enqueue(guest.queue.listAll());
    });
  }

  /** Whether a map or place belongs in the offline cache: it is saved, or it is the user's map. */
  isKeptOffline(id: string): boolean {
    const { items, mapCards } = this.getSnapshot();
    const mapCard = mapCards.get(id);
    const isOwnMap = !!mapCard?.isAvailable && mapCard.summary?.owner.id === this.userId;
    return isOwnMap || items.savedMaps.has(id) || items.savedPlaces.has(id);
  }

  /** Deletes the cards and cached details that no item refers to. */
  removeUnusedContent(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { items, mapCards, placeCards } = this.getSnapshot();
      const isUnused = (id: string) => !this.isKeptOffline(id) && !items.visits.has(id);
      await this.details.remove(this.details.listIds().filter((id) => !this.isKeptOffline(id)));
      await this.mapCards.update([...mapCards.keys()].filter(isUnused).map((id) => [id, null]));
      await this.placeCards.update([...placeCards.keys()].filter(isUnused).map((id) => [id, null]));
      if (this.mapCards.records !== mapCards || this.placeCards.records !== placeCards) {
        this.publishSnapshot();
      }
    });
  }

  private async writeCards({ maps = [], places = [] }: Cards): Promise<void> {
    await this.mapCards.update(maps.map((card) => [card.id, card]));
    await this.placeCards.update(places.map((card) => [card.id, card]));
  }

  private runUpdate(update: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => update().finally(() => this.publishSnapshot()));
  }

  private publishSnapshot(): void {
    this.snapshot = null;
    this.listeners.forEach((listener) => listener());
  }
}
