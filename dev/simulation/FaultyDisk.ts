import type { KeyValueStore } from '~/shared/services/core';

import { createMemoryKeyValueStore } from '../fakes/createMemoryKeyValueStore';

export class DiskFault extends Error {}

/** A key-value store that can fill up or crash between any two keys of a write. */
export class FaultyDisk {
  isCrashed = false;
  readonly keyValueStore: KeyValueStore;
  private fault: { kind: 'crash' | 'full'; remainingWriteCount: number } | null = null;

  constructor(readonly entries = new Map<string, string>()) {
    const writeEntries = async (changes: readonly (readonly [string, string | null])[]) => {
      for (const [key, value] of changes) this.writeEntry(key, value);
    };
    this.keyValueStore = {
      ...createMemoryKeyValueStore(entries),
      setItem: (key, value) => writeEntries([[key, value]]),
      removeItem: (key) => writeEntries([[key, null]]),
      multiSet: writeEntries,
      multiRemove: (keys) => writeEntries(keys.map((key) => [key, null])),
    };
  }

  /** After `writeCount` more keys, `full` rejects new values; `crash` stores one, then rejects all. */
  scheduleFault(kind: 'crash' | 'full', writeCount: number): void {
    this.fault = { kind, remainingWriteCount: writeCount };
  }

  clearFault(): void {
    this.fault = null;
    this.isCrashed = false;
  }

  private writeEntry(key: string, value: string | null): void {
    if (this.isCrashed) throw new DiskFault(`Write of ${key} after a crash`);
    const dueFault = this.fault && this.fault.remainingWriteCount-- <= 0 ? this.fault.kind : null;
    if (dueFault === 'full' && value !== null) throw new DiskFault(`Disk is full at ${key}`);
    if (value === null) this.entries.delete(key);
    else this.entries.set(key, value);
    if (dueFault !== 'crash') return;
    this.isCrashed = true;
    throw new DiskFault(`Crash after the write of ${key}`);
  }
}
