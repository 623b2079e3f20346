import type { KeyValueStore } from '~/shared/services/core';

import { simulateLatency } from './simulateLatency';
import type { FakeDevice } from './fakeDevice';

export function addStorageFaults(store: KeyValueStore, device: FakeDevice): KeyValueStore {
  async function runOperation<Result>(
    access: 'read' | 'write',
    keys: readonly string[],
    operation: () => Promise<Result>
  ): Promise<Result> {
    const { storageFault, storageDelayMs, storageKeyPattern } = device.state.getState();
    const affectedKey = keys.find((key) => new RegExp(storageKeyPattern).test(key));
    if (affectedKey !== undefined) {
      await simulateLatency(storageDelayMs);
      if (storageFault === access) throw new Error(`Simulated ${access} fault on "${affectedKey}"`);
    }
    return operation();
  }

  return {
    getItem: (key) => runOperation('read', [key], () => store.getItem(key)),
    setItem: (key, value) => runOperation('write', [key], () => store.setItem(key, value)),
    removeItem: (key) => runOperation('write', [key], () => store.removeItem(key)),
    multiGet: (keys) => runOperation('read', keys, () => store.multiGet(keys)),
    multiSet: (entries) =>
      runOperation(
        'write',
        entries.map(([key]) => key),
        () => store.multiSet(entries)
      ),
    multiRemove: (keys) => runOperation('write', keys, () => store.multiRemove(keys)),
    getAllKeys: () => store.getAllKeys(),
  };
}
