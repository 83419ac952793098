import type { MapCard, PlaceCard } from './cards';
import type { Collection, Entry, LibraryItem, QueuedOperation } from './types';

/** An immutable view of the library. */
export interface LibrarySnapshot {
  /** The members of each collection, by map or place id. */
  items: Record<Collection, ReadonlyMap<string, LibraryItem>>;
  mapCards: ReadonlyMap<string, MapCard>;
  placeCards: ReadonlyMap<string, PlaceCard>;
  /** Operations that the server has not confirmed. A guest has none. */
  pendingOperationCount: number;
  /** True until an account's entries have been fetched for the first time. */
  isFirstSyncDue: boolean;
}

function getEarlierTime(first: string, second: string): string {
  return Date.parse(first) <= Date.parse(second) ? first : second;
}

/** Applies the queue, in order, to the server's entries. */
export function projectItems(
  entries: Iterable<Entry>,
  queue: Iterable<QueuedOperation>,
  isGuest: boolean,
): LibrarySnapshot['items'] {
  const items: Record<Collection, Map<string, LibraryItem>> = {
    savedMaps: new Map(),
    savedPlaces: new Map(),
    visits: new Map(),
  };
  for (const { collection, targetId, savedAt, shareToken } of entries) {
    items[collection].set(targetId, { targetId, savedAt, shareToken, syncState: 'synced' });
  }
  for (const { collection, action, targetId, occurredAt, shareToken, errorCode } of queue) {
    const existing = items[collection].get(targetId);
    if (action === 'remove') {
      items[collection].delete(targetId);
    } else if (!(errorCode && existing)) {
      items[collection].set(targetId, {
        targetId,
        savedAt: getEarlierTime(existing?.savedAt ?? occurredAt, occurredAt),
        shareToken: shareToken ?? existing?.shareToken ?? null,
        syncState: errorCode ? 'failed' : isGuest ? 'local' : 'pending',
      });
    }
  }
  return items;
}

export const EMPTY_SNAPSHOT: LibrarySnapshot = {
  items: projectItems([], [], true),
  mapCards: new Map(),
  placeCards: new Map(),
  pendingOperationCount: 0,
  isFirstSyncDue: false,
};
