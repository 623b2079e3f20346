export { catalogueTables } from './catalogue';
export { clearShopData } from './clearShopData';
export {
  defineIndex,
  defineTable,
  readList,
  type DatabaseReader,
  type IndexDefinition,
} from './definitions';
export type { RecordEffect } from './history';
export { openShopStore, type ShopStoreOptions } from './openShopStore';
export type { SyncState, UnsentRecord } from './Outbox';
export type { Projection, ServerSums } from './Projection';
export {
  listHistoryDates,
  readHistoryDay,
  readRelatedRecords,
  scanHistory,
  type HistoryDay,
  type ScanOptions,
} from './readHistory';
export {
  filterRecordsByType,
  findRevokedIds,
  getRecordKey,
  isImmutableRecord,
  isMutableRecord,
  isNumberedRecord,
  type ImmutableRecord,
  type MutableRecord,
  type RecordInput,
  type RecordOfType,
} from './records';
export type { ShopState } from './shopState';
export type { ShopStore } from './ShopStore';
export { STORAGE_KEY_PREFIX } from './storageKeys';
export type { ReadonlyTable } from './Table';
export type { Transaction } from './Transaction';
