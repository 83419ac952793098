import type { MapDetail, Place } from '../api/types';
import { Mutex } from './mutex';
import { PagedStore } from './pagedStore';
import type { ScopedStorage } from './scopedStorage';

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a part stays under 500 KB. */
const MAX_PART_LENGTH = 160_000;

/** The bound on all cached JSON, in UTF-16 code units. */
const MAX_CACHE_LENGTH = 24_000_000;

export type Detail = MapDetail | Place;

interface IndexRecord {
  partCount: number;
  length: number;
  storedAt: number;
  hasThumbnails: boolean;
}

/** Splits `text` into parts of at most `MAX_PART_LENGTH`, never inside a surrogate pair. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_PART_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function getPartKey(id: string, partIndex: number): string {
  return `detail.${id}.${partIndex}`;
}

/**
 * Whole maps and places for offline reading, by id. Opening one stores it again, so eviction by
 * age removes those that the user has not opened for the longest.
 */
export class DetailCache {
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: ScopedStorage,
    private readonly index: PagedStore<IndexRecord>,
    private readonly maxLength: number,
  ) {}

  static async load(storage: ScopedStorage, maxLength = MAX_CACHE_LENGTH): Promise<DetailCache> {
    return new DetailCache(storage, await PagedStore.load(storage, 'detailIndex'), maxLength);
  }

  has(id: string): boolean {
    return this.index.records.has(id);
  }

  listIds(): string[] {
    return [...this.index.records.keys()];
  }

  listIdsWithoutThumbnails(): string[] {
    return this.listIds().filter((id) => !this.index.records.get(id)?.hasThumbnails);
  }

  read(id: string): Promise<Detail | null> {
    return this.mutex.runExclusive(async () => {
      if (!this.has(id)) return null;
      const parts = await this.storage.read(this.getPartKeys(id));
      return JSON.parse(parts.join('')) as Detail;
    });
  }

  /** Rejects when storage is full, after shrinking the cache to leave room for the queue. */
  write(details: Detail[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.removeRecords(details.map(({ id }) => id));
      const values: [string, string][] = [];
      const records = details.map((detail): [string, IndexRecord] => {
        const text = JSON.stringify(detail);
        const parts = splitText(text);
        parts.forEach((part, index) => values.push([getPartKey(detail.id, index), part]));
        const size = { partCount: parts.length, length: text.length };
        return [detail.id, { ...size, storedAt: Date.now(), hasThumbnails: false }];
      });
      try {
        await this.storage.write(values);
        await this.index.update(records);
      } catch (error) {
        await this.storage.remove(values.map(([key]) => key));
        await this.evictDownTo(this.getTotalLength() / 2);
        throw error;
      }
      await this.evictDownTo(this.maxLength);
    });
  }

  remove(ids: string[]): Promise<void> {
    return this.mutex.runExclusive(() => this.removeRecords(ids));
  }

  setHasThumbnails(ids: string[], hasThumbnails: boolean): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.index.update(
        ids.map((id) => {
          const record = this.index.records.get(id);
          return [id, record ? { ...record, hasThumbnails } : null];
        }),
      ),
    );
  }

  private getPartKeys(id: string): string[] {
    const length = this.index.records.get(id)?.partCount ?? 0;
    return Array.from({ length }, (_unused, partIndex) => getPartKey(id, partIndex));
  }

  private getTotalLength(): number {
    return [...this.index.records.values()].reduce((total, { length }) => total + length, 0);
  }

  private async removeRecords(ids: string[]): Promise<void> {
    const partKeys = ids.flatMap((id) => this.getPartKeys(id));
    await this.index.update(ids.map((id) => [id, null]));
    await this.storage.remove(partKeys);
  }

  private async evictDownTo(targetLength: number): Promise<void> {
    let excessLength = this.getTotalLength() - targetLength;
    const oldestFirst = [...this.index.records].sort(
      ([, first], [, second]) => first.storedAt - second.storedAt,
    );
    const evictedIds: string[] = [];
    for (const [id, { length }] of oldestFirst) {
      if (excessLength <= 0) break;
      evictedIds.push(id);
      excessLength -= length;
    }
    await this.removeRecords(evictedIds);
  }
}
