import type { ScopedStorage } from './scopedStorage';

/** Records are under 4 KB, so a page stays under the 500 KB allowed for one storage value. */
const RECORDS_PER_PAGE = 100;

type Page<Value> = Map<string, Value>;

/**
 * An insertion-ordered map that is persisted in pages, so that one change rewrites one small
 * value. Memory changes only after the write succeeds. Callers must not overlap updates.
 */
export class PagedStore<Value> {
  private readonly pages = new Map<number, Page<Value>>();
  private readonly pageIndexByKey = new Map<string, number>();
  private lastPageIndex = 0;
  private cachedRecords: ReadonlyMap<string, Value> | null = null;

  private constructor(
    private readonly storage: ScopedStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Rejects if a page cannot be read: an unreadable store must never be taken for an empty one. */
  static async load<Value>(storage: ScopedStorage, name: string): Promise<PagedStore<Value>> {
    const store = new PagedStore<Value>(storage, `${name}.`);
    const pageIndexes = (await storage.listKeys(store.keyPrefix))
      .map((key) => Number(key.slice(store.keyPrefix.length)))
      .sort((first, second) => first - second);
    const texts = await storage.read(pageIndexes.map((index) => store.keyPrefix + index));
    const pages = texts.map((text) => new Map(JSON.parse(text) as [string, Value][]));
    pageIndexes.forEach((pageIndex, position) =>
      store.replacePage(pageIndex, pages[position] as Page<Value>),
    );
    return store;
  }

  /** All records in insertion order. The same object is returned until the next update. */
  get records(): ReadonlyMap<string, Value> {
    this.cachedRecords ??= new Map([...this.pages.values()].flatMap((page) => [...page]));
    return this.cachedRecords;
  }

  /** Stores each value under its key, or deletes the key where the value is null. */
  async update(changes: Iterable<readonly [string, Value | null]>): Promise<void> {
    const drafts = new Map<number, Page<Value>>();
    const getDraft = (pageIndex: number) => {
      const draft = drafts.get(pageIndex) ?? new Map(this.pages.get(pageIndex));
      drafts.set(pageIndex, draft);
      return draft;
    };

    let appendIndex = this.lastPageIndex;
    for (const [key, value] of new Map(changes)) {
      const pageIndex = this.pageIndexByKey.get(key);
      if (value === null) {
        if (pageIndex !== undefined) getDraft(pageIndex).delete(key);
        continue;
      }
      const appendPage = drafts.get(appendIndex) ?? this.pages.get(appendIndex);
      if (pageIndex === undefined && appendPage?.size === RECORDS_PER_PAGE) appendIndex += 1;
      getDraft(pageIndex ?? appendIndex).set(key, value);
    }

    const filledPages = [...drafts].filter(([, page]) => page.size > 0);
    await this.storage.write(
      filledPages.map(([index, page]) => [this.keyPrefix + index, JSON.stringify([...page])]),
    );
    filledPages.forEach(([index, page]) => this.replacePage(index, page));

    const emptyPages = [...drafts].filter(([, page]) => page.size === 0);
    await this.storage.remove(emptyPages.map(([index]) => this.keyPrefix + index));
    emptyPages.forEach(([index, page]) => this.replacePage(index, page));
  }

  private replacePage(pageIndex: number, page: Page<Value>): void {
    this.pages.get(pageIndex)?.forEach((_value, key) => this.pageIndexByKey.delete(key));
    page.forEach((_value, key) => this.pageIndexByKey.set(key, pageIndex));
    this.pages.set(pageIndex, page);
    this.lastPageIndex = Math.max(this.lastPageIndex, pageIndex);
    this.cachedRecords = null;
  }
}
