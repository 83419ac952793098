import type { ScopedStorage } from '../offline/scopedStorage';
import { isUnfinished, type StoredUpload, type UploadQueue } from './uploadQueue';

const STORAGE_KEY = 'uploads';

/**
 * Restores the stored uploads into `queue`, then stores its unfinished ones after each change.
 * Returns the function that stops this.
 */
export function persistUploads(queue: UploadQueue, storage: ScopedStorage): () => void {
  let isStopped = false;
  let unsubscribe: (() => void) | undefined;
  let storedJson: string;

  function writeUploads() {
    const uploads = queue
      .getSnapshot()
      .filter(isUnfinished)
      .map(({ mediaId, placeId, picked, isHeld }): StoredUpload => ({
        mediaId,
        placeId,
        picked,
        isHeld,
      }));
    const json = JSON.stringify(uploads);
    if (json === storedJson) return;
    storedJson = json;
    // With storage full the uploads still continue from memory.
    storage.write([[STORAGE_KEY, json]]).catch(() => undefined);
  }

  async function restoreUploads() {
    storedJson = (await storage.readOptional(STORAGE_KEY)) ?? '[]';
    if (isStopped) return;
    queue.restore(JSON.parse(storedJson) as StoredUpload[]);
    unsubscribe = queue.subscribe(writeUploads);
    writeUploads();
  }

  // A list that cannot be read is not overwritten, so the next launch can restore it.
  restoreUploads().catch(() => undefined);

  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}
