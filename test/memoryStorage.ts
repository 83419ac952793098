import type { KeyValueStorage } from '../src/offline/scopedStorage';

/** AsyncStorage in memory, with switches that make reads or writes fail. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  shouldFailReads = false;
  /** Writes that would raise the total above this many bytes fail, as on a full disk. */
  capacityBytes = Infinity;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    if (this.shouldFailReads) throw new Error('read failed');
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(pairs: [string, string][]) {
    if (this.capacityBytes < Infinity) {
      const values = new Map([...this.values, ...pairs]);
      if (countBytes(values.values()) > this.capacityBytes) throw new Error('storage is full');
    }
    // Native storage holds UTF-8, which cannot represent half of a surrogate pair.
    pairs.forEach(([key, value]) => this.values.set(key, Buffer.from(value).toString()));
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }

  getTotalBytes() {
    return countBytes(this.values.values());
  }

  getLargestValueBytes() {
    return Math.max(...[...this.values.values()].map((value) => Buffer.byteLength(value)));
  }
}

function countBytes(values: Iterable<string>) {
  return [...values].reduce((total, value) => total + Buffer.byteLength(value), 0);
}
