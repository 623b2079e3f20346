import type { KeyValueStore } from '~/shared/services/core';

/** The size of Android's CursorWindow: a larger value can be written but never read. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function assertReadable(key: string, value: string): void {
  if (value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return;
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`Value of "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
  }
}

/** Pass the same `entries` to a second store to simulate a restart of the app. */
export function createMemoryKeyValueStore(entries = new Map<string, string>()): KeyValueStore {
  function readValue(key: string): string | null {
    const value = entries.get(key);
    if (value === undefined) return null;
    assertReadable(key, value);
    return value;
  }

  return {
    async getItem(key) {
      return readValue(key);
    },
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async multiGet(keys) {
      return keys.map((key) => [key, readValue(key)]);
    },
    async multiSet(newEntries) {
      for (const [key, value] of newEntries) entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
    async getAllKeys() {
      return [...entries.keys()];
    },
  };
}
