import type { Schemas } from '../api/types';

export type Collection = Schemas['LibraryCollection'];
export type SyncOperation = Schemas['LibraryOperation'];
export type OperationResult = Schemas['LibraryOperationResult'];
export type LibraryChanges = Schemas['LibraryChanges'];
export type MapReference = Schemas['MapReference'];
export type MapRevision = Schemas['MapRevision'];
export type ContentRequest = Schemas['LibraryContentRequest'];
export type LibraryContent = Schemas['LibraryContent'];

/** The server's library routes. */
export interface LibraryApi {
  pushOperations(operations: SyncOperation[]): Promise<OperationResult[]>;
  fetchChanges(cursor: string | null): Promise<LibraryChanges>;
  fetchRevisions(maps: MapReference[]): Promise<MapRevision[]>;
  fetchContent(request: ContentRequest, shareToken: string | null): Promise<LibraryContent>;
}

/** The disk cache of the app's image component. */
export interface ImageCache {
  /** Resolves to whether every image was stored. */
  prefetch(urls: string[]): Promise<boolean>;
  clear(): Promise<unknown>;
}

/** A member of a collection, as the server last reported it. */
export interface Entry {
  collection: Collection;
  targetId: string;
  savedAt: string;
  version: number;
  shareToken: string | null;
}

/** A change made on this device that the entries do not include yet. */
export interface QueuedOperation {
  id: string;
  collection: Collection;
  action: 'add' | 'remove';
  targetId: string;
  occurredAt: string;
  shareToken?: string;
  /** For a remove: the version of the entry that the user saw. */
  baseVersion?: number;
  /** For a remove: the queued add that it undoes, whose version is not known yet. */
  baseOperationId?: string;
  /** Set when the server rejected the operation for good. It is not sent again. */
  errorCode?: string;
}

export type SyncState = 'local' | 'pending' | 'synced' | 'failed';

/** A member of a collection, as the user sees it: entries with the queue applied. */
export interface LibraryItem {
  targetId: string;
  savedAt: string;
  shareToken: string | null;
  syncState: SyncState;
}
