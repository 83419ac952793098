/** The part of AsyncStorage that the library uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Part of every key. A change to a stored shape needs a new version and a migration. */
const FORMAT_VERSION = 1;

export const GUEST_SCOPE = 'guest';

/** The keys of one scope: an account id, or `GUEST_SCOPE`. */
export class ScopedStorage {
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    scope: string,
  ) {
    this.prefix = `library.v${FORMAT_VERSION}.${scope}.`;
  }

  async listKeys(keyPrefix = ''): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix + keyPrefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Returns the values in the order of `keys`. Throws if one is missing. */
  async read(keys: string[]): Promise<string[]> {
    if (keys.length === 0) return [];
    const values = new Map(await this.storage.multiGet(keys.map((key) => this.prefix + key)));
    return keys.map((key) => {
      const value = values.get(this.prefix + key);
      if (typeof value !== 'string') throw new Error(`storage key ${key} has no value`);
      return value;
    });
  }

  /** Returns null when `key` has no value. */
  async readOptional(key: string): Promise<string | null> {
    const [pair] = await this.storage.multiGet([this.prefix + key]);
    return pair?.[1] ?? null;
  }

  async write(pairs: [string, string][]): Promise<void> {
    this.assertOpen();
    if (pairs.length === 0) return;
    await this.storage.multiSet(pairs.map(([key, value]) => [this.prefix + key, value]));
  }

  async remove(keys: string[]): Promise<void> {
    this.assertOpen();
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Refuses further writes, so that a reply that arrives late cannot change the scope. */
  close(): void {
    this.isClosed = true;
  }

  /** Closes the scope and deletes all of its keys. */
  async destroy(): Promise<void> {
    this.close();
    const keys = await this.listKeys();
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error(`storage scope ${this.prefix} is closed`);
  }
}
