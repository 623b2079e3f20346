import type { KeyValueStore } from '~/shared/services/core';

/** Reads `keys`, all of which must exist: a missing value is an error, never empty data. */
export async function readRequiredValues(
  keyValueStore: KeyValueStore,
  keys: readonly string[]
): Promise<[key: string, value: string][]> {
  const entries = await keyValueStore.multiGet(keys);
  return entries.map(([key, value]) => {
    if (value === null) throw new Error(`Storage key ${key} is listed but has no value`);
    return [key, value];
  });
}
