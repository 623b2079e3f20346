import { Mutex } from 'async-mutex';

import type { Session, SyncRecord, ShopRecord } from '~/shared/api';
import { getCalendarDate, type CalendarDate } from '~/shared/lib';
import type { Clock } from '~/shared/services/core';

import { addMetadata } from './addMetadata';
import { applyRecords } from './applyRecords';
import { catalogueTables, type Catalogue } from './catalogue';
import type { Database } from './Database';
import type { DatabaseReader, IndexDefinition, TableDefinition } from './definitions';
import type { LocalValues } from './LocalValues';
import type { Outbox } from './Outbox';
import type { Projection, ServerSums } from './Projection';
import { isImmutableRecord, type NumberedRecord, type RecordInput } from './records';
import { getSeriesKey } from './sequences';
import { getShopState, updateShopState, type ShopState } from './shopState';
import type { ReadonlyTable } from './Table';
import { Transaction } from './Transaction';

type StoreEvent = 'saved' | 'pulled' | 'outboxChanged';

/** One shop's records on this device, and the only writer of them. See `openShopStore`. */
export class ShopStore implements DatabaseReader {
  readonly catalogue: Catalogue;
  /** Increases whenever a read may give a new result. */
  revision = 0;
  private readonly listeners = new Set<(event: StoreEvent) => void>();
  private readonly writeMutex = new Mutex();
  private isClosed = false;

  constructor(
    readonly session: Session,
    readonly clock: Clock,
    readonly outbox: Outbox,
    readonly localValues: LocalValues,
    private readonly database: Database,
    private readonly projections: readonly Projection[]
  ) {
    this.catalogue = {
      shop: database.getTable(catalogueTables.shop),
      category: database.getTable(catalogueTables.category),
      product: database.getTable(catalogueTables.product),
      batch: database.getTable(catalogueTables.batch),
      customer: database.getTable(catalogueTables.customer),
      openingBalance: database.getTable(catalogueTables.openingBalance),
    };
  }

  get state(): ShopState {
    return getShopState(this.database);
  }

  get shop(): ShopRecord {
    const shop = this.catalogue.shop.get(this.session.shopId);
    if (!shop) throw new Error(`Shop record ${this.session.shopId} is not downloaded yet`);
    return shop;
  }

  get isOwner(): boolean {
    return this.session.role === 'owner';
  }

  getToday(): CalendarDate {
    return getCalendarDate(this.clock.now());
  }

  getTable<Row>(table: TableDefinition<Row>): ReadonlyTable<Row> {
    return this.database.getTable(table);
  }

  getRow<Row>(table: TableDefinition<Row>, id: string): Row | undefined {
    return this.database.getRow(table, id);
  }

  readLists<Item>(index: IndexDefinition<Item>, keys: Iterable<string>) {
    return this.database.readLists(index, keys);
  }

  /** Returns this device's next number. Call it inside `save`, which reserves the number. */
  getNextSequence(type: NumberedRecord['type']): number {
    const seriesKey = getSeriesKey(type, this.session.deviceLetter);
    return (
      Math.max(this.outbox.sequences[seriesKey] ?? 0, this.state.sequences[seriesKey] ?? 0) + 1
    );
  }

  /**
   * Commits one user action: all of its records or none. No other write runs between
   * `buildInputs` and the commit, so checks and numbering made inside it hold.
   */
  save(buildInputs: () => RecordInput[] | Promise<RecordInput[]>): Promise<SyncRecord[]> {
    return this.runWrite(async () => {
      const inputs = await buildInputs();
      if (inputs.length === 0) return [];
      const records = addMetadata(this, this.session, this.clock.now(), inputs);
      const transaction = new Transaction(this.database);
      await applyRecords(transaction, this.projections, records);
      await this.outbox.append(records);
      transaction.publish();
      this.emitEvent('saved');
      return records;
    });
  }

  /** Stores pulled `records` and `stateChanges` in one checkpoint. Unsent edits are kept. */
  applyPull(records: SyncRecord[], stateChanges: Partial<ShopState>): Promise<void> {
    return this.runWrite(async () => {
      const applicableRecords = records.filter(
        (record) => isImmutableRecord(record) || this.outbox.getSyncState(record) === 'synced'
      );
      const transaction = new Transaction(this.database);
      await applyRecords(transaction, this.projections, applicableRecords);
      updateShopState(transaction, stateChanges);
      transaction.publish();
      this.emitEvent('pulled');
      await this.database.checkpoint();
    });
  }

  /** After the last page of a pull: checks the summary and removes acknowledged outbox entries. */
  completePull(sums: ServerSums): Promise<void> {
    return this.runWrite(async () => {
      // The server's sums do not include unsent records.
      if (this.outbox.unsentCount === 0) await this.reconcileSums(sums);
      await this.database.checkpoint();
      await this.outbox.removeAcknowledgedEntries();
    });
  }

  /** Runs `update` on the outbox between writes, and notifies subscribers. */
  updateOutbox(update: (outbox: Outbox) => void | Promise<void>): Promise<void> {
    return this.runWrite(async () => {
      await update(this.outbox);
      this.emitEvent('outboxChanged');
    });
  }

  /** Stores the in-memory changes, so that the next start has less of the outbox to apply. */
  checkpoint(): Promise<void> {
    return this.runWrite(() => this.database.checkpoint());
  }

  /** Waits for the queued writes and refuses later ones. */
  close(): Promise<void> {
    return this.writeMutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  readonly subscribe = (listener: (event: StoreEvent) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private async reconcileSums(sums: ServerSums): Promise<void> {
    const transaction = new Transaction(this.database);
    for (const projection of this.projections) await projection.reconcileSums?.(transaction, sums);
    if (!transaction.hasChanges) return;
    transaction.publish();
    this.emitEvent('pulled');
  }

  private runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return this.writeMutex.runExclusive(() => {
      if (this.isClosed) throw new Error(`Store of shop ${this.session.shopId} is closed`);
      return write();
    });
  }

  private emitEvent(event: StoreEvent): void {
    this.revision += 1;
    for (const listener of this.listeners) listener(event);
  }
}
