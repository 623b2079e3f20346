import type { RejectionCode, SyncRecord } from '~/shared/api';
import type { KeyValueStore } from '~/shared/services/core';

import { readRequiredValues } from './readRequiredValues';
import { getRecordKey } from './records';
import { advanceSequences, type Sequences } from './sequences';
import type { ShopKeys } from './storageKeys';

export type SyncState = 'pending' | 'failed' | 'synced';

export interface UnsentRecord {
  record: SyncRecord;
  /** Why the server refused the record. Not stored: each app start tries the record again. */
  rejectionCode: RejectionCode | null;
}

/** The write-ahead log: one write-once key for each user action, until the server has it. */
export class Outbox {
  private readonly recordsByEntryIndex = new Map<number, SyncRecord[]>();
  /** The records that the server has not acknowledged, oldest first. */
  private readonly unsentRecords = new Map<SyncRecord, UnsentRecord>();
  private nextEntryIndex = 0;
  private syncStateByKey: Map<string, SyncState> | null = null;

  private constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keys: ShopKeys,
    public sequences: Sequences
  ) {}

  static async open(keyValueStore: KeyValueStore, keys: ShopKeys, storedKeys: readonly string[]) {
    const sequences = JSON.parse((await keyValueStore.getItem(keys.sequencesKey)) ?? '{}');
    const outbox = new Outbox(keyValueStore, keys, sequences as Sequences);
    const entryKeys = storedKeys.filter((key) => key.startsWith(keys.outboxPrefix));
    const entries = (await readRequiredValues(keyValueStore, entryKeys))
      .map(([key, value]) => ({ entryIndex: Number(key.slice(keys.outboxPrefix.length)), value }))
      .sort((left, right) => left.entryIndex - right.entryIndex);
    for (const { entryIndex, value } of entries) {
      outbox.addEntry(entryIndex, JSON.parse(value) as SyncRecord[]);
    }
    return outbox;
  }

  get unsentCount(): number {
    return this.unsentRecords.size;
  }

  listUnsentRecords(): UnsentRecord[] {
    return Array.from(this.unsentRecords.values());
  }

  /** Returns the state of the record's latest version. */
  getSyncState(record: Pick<SyncRecord, 'type' | 'id'>): SyncState {
    this.syncStateByKey ??= new Map(
      this.listUnsentRecords().map((unsent) => [
        getRecordKey(unsent.record),
        unsent.rejectionCode ? 'failed' : 'pending',
      ])
    );
    return this.syncStateByKey.get(getRecordKey(record)) ?? 'synced';
  }

  /** The commit point of a user action. After a failure the next entry reuses the key. */
  async append(records: SyncRecord[]): Promise<void> {
    const entryIndex = this.nextEntryIndex;
    await this.keyValueStore.setItem(this.keys.outboxPrefix + entryIndex, JSON.stringify(records));
    this.addEntry(entryIndex, records);
  }

  /** Marks `records` as stored by the server, with the rejected versions that they supersede. */
  acknowledge(records: readonly SyncRecord[]): void {
    const pushedRecords = new Set(records);
    const supersededKeys = new Set<string>();
    for (const { record, rejectionCode } of this.listUnsentRecords().reverse()) {
      const recordKey = getRecordKey(record);
      if (pushedRecords.has(record)) supersededKeys.add(recordKey);
      if (pushedRecords.has(record) || (rejectionCode && supersededKeys.has(recordKey))) {
        this.unsentRecords.delete(record);
      }
    }
    this.syncStateByKey = null;
  }

  /** Marks `record` as failed or, with a null `rejectionCode`, as pending again. */
  setRejection(record: SyncRecord, rejectionCode: RejectionCode | null): void {
    if (this.unsentRecords.has(record)) this.unsentRecords.set(record, { record, rejectionCode });
    this.syncStateByKey = null;
  }

  /** Removes the acknowledged entries. Their records must be in a checkpoint already. */
  async removeAcknowledgedEntries(): Promise<void> {
    const entryIndexes = Array.from(this.recordsByEntryIndex)
      .filter(([, records]) => records.every((record) => !this.unsentRecords.has(record)))
      .map(([entryIndex]) => entryIndex);
    if (entryIndexes.length === 0) return;
    await this.keyValueStore.setItem(this.keys.sequencesKey, JSON.stringify(this.sequences));
    await this.keyValueStore.multiRemove(
      entryIndexes.map((index) => this.keys.outboxPrefix + index)
    );
    for (const entryIndex of entryIndexes) this.recordsByEntryIndex.delete(entryIndex);
  }

  private addEntry(entryIndex: number, records: SyncRecord[]): void {
    this.recordsByEntryIndex.set(entryIndex, records);
    for (const record of records) this.unsentRecords.set(record, { record, rejectionCode: null });
    this.nextEntryIndex = entryIndex + 1;
    this.sequences = advanceSequences(this.sequences, records);
    this.syncStateByKey = null;
  }
}
