import { PagedStore } from './pagedStore';
import type { ScopedStorage } from './scopedStorage';
import type { Collection, OperationResult, QueuedOperation, SyncOperation } from './types';

const OPERATION_KINDS = {
  savedMaps: { add: 'save_map', remove: 'unsave_map' },
  savedPlaces: { add: 'save_place', remove: 'unsave_place' },
  visits: { add: 'add_visit', remove: 'remove_visit' },
} as const;

export function toSyncOperation(operation: QueuedOperation): SyncOperation {
  const { id, targetId, occurredAt, shareToken, baseVersion, baseOperationId } = operation;
  const kind = OPERATION_KINDS[operation.collection][operation.action];
  return { id, kind, targetId, occurredAt, shareToken, baseVersion, baseOperationId };
}

/** The persistent, ordered list of this device's unconfirmed changes. */
export class OperationQueue {
  private constructor(private readonly store: PagedStore<QueuedOperation>) {}

  static async load(storage: ScopedStorage): Promise<OperationQueue> {
    return new OperationQueue(await PagedStore.load(storage, 'queue'));
  }

  listAll(): QueuedOperation[] {
    return [...this.store.records.values()];
  }

  listPending(): QueuedOperation[] {
    return this.listAll().filter(({ errorCode }) => !errorCode);
  }

  listForTarget(collection: Collection, targetId: string): QueuedOperation[] {
    return this.listAll().filter(
      (operation) => operation.collection === collection && operation.targetId === targetId,
    );
  }

  enqueue(operations: QueuedOperation[]): Promise<void> {
    return this.store.update(operations.map((operation) => [operation.id, operation]));
  }

  discard(operations: QueuedOperation[]): Promise<void> {
    return this.store.update(operations.map(({ id }) => [id, null]));
  }

  /** Removes answered operations. A rejected add stays, marked, unless the user has undone it. */
  acknowledge(results: OperationResult[]): Promise<void> {
    const undoneIds = new Set(this.listAll().map(({ baseOperationId }) => baseOperationId));
    return this.store.update(
      results.map(({ id, errorCode }) => {
        const operation = this.store.records.get(id);
        const isFailed = errorCode && operation?.action === 'add' && !undoneIds.has(id);
        return [id, isFailed ? { ...operation, errorCode } : null];
      }),
    );
  }
}
