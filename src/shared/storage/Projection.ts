import type { TableDefinition } from './definitions';
import type { HistoryChange } from './history';
import type { MutableRecord } from './records';
import type { Transaction } from './Transaction';

interface RecordChange extends HistoryChange {
  updatedRecords: MutableRecord[];
}

/** The sums that the server computed from its own copy of the records. */
export interface ServerSums {
  outstandingPaiseByCustomerId: Map<string, number>;
  quantityMilliByBatchId: Map<string, number>;
}

/** Keeps derived tables and indexes current, in the transaction that stores the records. */
export interface Projection {
  tables: TableDefinition<unknown>[];
  /** Called exactly once for each change. */
  applyChange(transaction: Transaction, change: RecordChange): void | Promise<void>;
  /** Rebuilds from history the rows that differ from `sums`. */
  reconcileSums?(transaction: Transaction, sums: ServerSums): Promise<void>;
}
