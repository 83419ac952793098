import type { LibraryStore } from './libraryStore';
import { toSyncOperation } from './operationQueue';
import type { LibraryApi } from './types';

export const MAX_OPERATIONS_PER_REQUEST = 500;

/**
 * Sends the queue in order and pulls the server's changes. An operation leaves the queue only
 * after a pull that includes its effect, so a lost reply costs one idempotent repeat.
 * Resolves to the server's current content tag.
 */
export async function syncEntries(store: LibraryStore, api: LibraryApi): Promise<string> {
  for (;;) {
    const batch = store.queue.listPending().slice(0, MAX_OPERATIONS_PER_REQUEST);
    const results = batch.length > 0 ? await api.pushOperations(batch.map(toSyncOperation)) : [];
    if (results.length !== batch.length) {
      throw new Error(`expected ${batch.length} operation results, got ${results.length}`);
    }
    const changes = await api.fetchChanges(store.getMarker('cursor'));
    await store.applyChanges(changes, results);
    if (store.queue.listPending().length === 0) return changes.contentTag;
  }
}
