import { hasErrorStatus, isTransientError } from '../api';
import type { Transfer } from '../api/uploads';
import type { PickedMedia, UploadFiles } from '../services/media/types';

export interface Upload {
  /** The id that the media gets on the server, so that a retry stores nothing twice. */
  mediaId: string;
  placeId: string;
  picked: PickedMedia;
  /** Null until the item has been converted. */
  files: UploadFiles | null;
  /** True while the place exists only as a draft. */
  isHeld: boolean;
  /** From 0 to 1; null until the first attempt starts. */
  progress: number | null;
  error: unknown;
}

/** The part of an upload that outlasts a restart. Its files are converted again. */
export type StoredUpload = Pick<Upload, 'mediaId' | 'placeId' | 'picked' | 'isHeld'>;

/** Whether the upload failed for a reason that can pass. */
export function canRetry({ error }: Upload): boolean {
  return isTransientError(error) || hasErrorStatus(error, 401);
}

/** Whether the upload can still reach the server. */
export function isUnfinished(upload: Upload): boolean {
  return upload.error === null || canRetry(upload);
}

interface UploadQueueOptions {
  createId(): string;
  prepare(picked: PickedMedia): Promise<UploadFiles>;
  send(upload: Upload, transfer: Transfer): Promise<unknown>;
  /** Deletes whatever a cancelled attempt may have stored. */
  revoke(upload: Upload): void;
  onError(error: unknown): void;
}

/** Converts and uploads media one item at a time, so that it arrives in the chosen order. */
export class UploadQueue {
  private uploads: readonly Upload[] = [];
  private readonly listeners = new Set<() => void>();
  private active: { mediaId: string; controller: AbortController } | null = null;

  constructor(private readonly options: UploadQueueOptions) {}

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly getSnapshot = () => this.uploads;

  add(placeId: string, items: PickedMedia[], { isHeld }: { isHeld: boolean }): void {
    const initialState = { placeId, isHeld, files: null, progress: null, error: null };
    const added = items.map((picked) => ({
      ...initialState,
      mediaId: this.options.createId(),
      picked,
    }));
    this.setUploads([...this.uploads, ...added]);
  }

  /** Puts the uploads of an earlier launch before those added since. */
  restore(storedUploads: StoredUpload[]): void {
    const restored = storedUploads.map((upload) => {
      // An attempt may have started, so cancelling must revoke it.
      const progress = upload.isHeld ? null : 0;
      return { ...upload, files: null, progress, error: null };
    });
    this.setUploads([...restored, ...this.uploads]);
  }

  /** Starts the uploads of the draft `draftId`, which the server has stored as `placeId`. */
  release(draftId: string, placeId: string): void {
    this.setUploads(
      this.uploads.map((upload) =>
        upload.placeId === draftId ? { ...upload, placeId, isHeld: false } : upload,
      ),
    );
  }

  retry(isRetried: (upload: Upload) => boolean): void {
    this.setUploads(
      this.uploads.map((upload) =>
        isRetried(upload) ? { ...upload, error: null, progress: 0 } : upload,
      ),
    );
  }

  cancel(isCancelled: (upload: Upload) => boolean): void {
    const cancelled = this.uploads.filter(isCancelled);
    this.setUploads(this.uploads.filter((upload) => !cancelled.includes(upload)));
    for (const upload of cancelled) {
      if (upload.mediaId === this.active?.mediaId) this.active.controller.abort();
      if (upload.progress !== null) this.options.revoke(upload);
    }
  }

  /** Drops every upload and sends no further request. */
  clear(): void {
    this.active?.controller.abort();
    this.setUploads([]);
  }

  private update(mediaId: string, changes: Partial<Upload>): void {
    this.setUploads(
      this.uploads.map((upload) =>
        upload.mediaId === mediaId ? { ...upload, ...changes } : upload,
      ),
    );
  }

  private setUploads(uploads: readonly Upload[]): void {
    this.uploads = uploads;
    this.listeners.forEach((listener) => listener());
    void this.processNext();
  }

  private async processNext(): Promise<void> {
    if (this.active) return;
    const candidates = this.uploads.filter(({ error }) => error === null);
    // Conversions go first, so that a refusal shows before any long transfer.
    const upload =
      candidates.find(({ files }) => files === null) ?? candidates.find(({ isHeld }) => !isHeld);
    if (!upload) return;

    const controller = new AbortController();
    this.active = { mediaId: upload.mediaId, controller };
    try {
      await this.advance(upload, controller.signal);
    } catch (error) {
      this.update(upload.mediaId, { error });
      if (!controller.signal.aborted) this.options.onError(error);
    }
    this.active = null;
    void this.processNext();
  }

  private async advance(upload: Upload, signal: AbortSignal): Promise<void> {
    const { mediaId, picked, files } = upload;
    if (files === null) return this.update(mediaId, { files: await this.options.prepare(picked) });
    const onProgress = (progress: number) => this.update(mediaId, { progress });
    onProgress(0);
    await this.options.send(upload, { files, signal, onProgress });
    this.setUploads(this.uploads.filter((other) => other.mediaId !== mediaId));
  }
}
