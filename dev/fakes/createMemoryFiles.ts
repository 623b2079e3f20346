import { createFakeFiles } from './createFakeFiles';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';

/** A file service for Node tests. `entries` maps each URI to its content in base64. */
export function createMemoryFiles(entries = new Map<string, string>()) {
  return createFakeFiles({
    fileStore: createMemoryKeyValueStore(entries),
    getAssetBytes: async () => new Uint8Array(),
    chooseFile: async () => null,
  });
}
