import * as idb from 'idb-keyval';

import type { KeyValueStore } from '~/shared/services/core';

/** localStorage holds only 5 MB, which is less than a season of bills. */
export function createIndexedDbStore(databaseName: string): KeyValueStore {
  const store = idb.createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await idb.get<string>(key, store)) ?? null,
    setItem: (key, value) => idb.set(key, value, store),
    removeItem: (key) => idb.del(key, store),
    async multiGet(keys) {
      const values = await idb.getMany<string>([...keys], store);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) =>
      idb.setMany(
        entries.map(([key, value]) => [key, value]),
        store
      ),
    multiRemove: (keys) => idb.delMany([...keys], store),
    getAllKeys: () => idb.keys<string>(store),
  };
}
