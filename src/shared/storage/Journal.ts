import type { KeyValueStore } from '~/shared/services/core';

import { readRequiredValues } from './readRequiredValues';
import type { ShopKeys } from './storageKeys';

/**
 * Atomic multi-key writes on a store whose `multiSet` is not atomic. Values go to a redo journal,
 * one marker write commits them, and they are then copied to their own keys.
 */
export class Journal {
  /** Committed values that may not have reached their own keys yet. */
  private committedValues = new Map<string, string>();
  /** Journal keys that may exist in storage, committed or not. */
  private journalKeys: string[] = [];

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keys: ShopKeys
  ) {}

  /** Recovers without writing, so that a shop also opens on a full disk. */
  static async open(keyValueStore: KeyValueStore, keys: ShopKeys, storedKeys: readonly string[]) {
    const journal = new Journal(keyValueStore, keys);
    journal.journalKeys = storedKeys.filter((key) => key.startsWith(keys.journalPrefix));
    if (storedKeys.includes(keys.journalMarkerKey)) {
      for (const [key, value] of await readRequiredValues(keyValueStore, journal.journalKeys)) {
        journal.committedValues.set(key.slice(keys.journalPrefix.length), value);
      }
    }
    return journal;
  }

  /** Returns the committed value of each of `names` that has one. */
  async read(names: readonly string[]): Promise<Map<string, string>> {
    const { documentPrefix } = this.keys;
    const values = new Map<string, string>();
    if (names.length === 0) return values;
    const entries = await this.keyValueStore.multiGet(names.map((name) => documentPrefix + name));
    for (const [key, storedValue] of entries) {
      const name = key.slice(documentPrefix.length);
      const value = this.committedValues.get(name) ?? storedValue;
      if (value !== null) values.set(name, value);
    }
    return values;
  }

  /** Stores all of `values` or, after a crash or failure, none. */
  async write(values: Map<string, string>): Promise<void> {
    await this.flush();
    const entries = prefixKeys(this.keys.journalPrefix, values);
    this.journalKeys = entries.map(([key]) => key);
    await this.keyValueStore.multiSet(entries);
    await this.keyValueStore.setItem(this.keys.journalMarkerKey, 'true');
    this.committedValues = values;
    await this.flush();
  }

  private async flush(): Promise<void> {
    if (this.journalKeys.length === 0) return;
    if (this.committedValues.size > 0) {
      await this.keyValueStore.multiSet(prefixKeys(this.keys.documentPrefix, this.committedValues));
      this.committedValues = new Map();
    }
    await this.keyValueStore.removeItem(this.keys.journalMarkerKey);
    await this.keyValueStore.multiRemove(this.journalKeys);
    this.journalKeys = [];
  }
}

function prefixKeys(prefix: string, values: Map<string, string>): [string, string][] {
  return Array.from(values, ([name, value]) => [prefix + name, value]);
}
