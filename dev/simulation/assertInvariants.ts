import { deepStrictEqual, ok, strictEqual } from 'node:assert';

import { getOutstanding } from '~/entity/ledger/core';
import { getBatchStock } from '~/entity/product/core';
import type { SyncRecord } from '~/shared/api';
import {
  catalogueTables,
  getRecordKey,
  isImmutableRecord,
  isNumberedRecord,
  type ShopStore,
} from '~/shared/storage/core';

import { computeSums } from '../server/computeSums';
import type { ServerShop } from '../server/downloadShop';
import { readAllHistory } from './readAllHistory';

/** Each record whose save succeeded is on the server, or pending or failed on a phone. */
export function assertNoRecordIsLost(
  savedRecords: SyncRecord[],
  server: ServerShop,
  stores: ShopStore[]
): void {
  for (const record of savedRecords) {
    const key = getRecordKey(record);
    const serverRecord = server.recordsByKey.get(key);
    if (serverRecord && isImmutableRecord(record)) deepStrictEqual(serverRecord, record);
    const isUnsent = stores.some((store) => store.outbox.getSyncState(record) !== 'synced');
    ok(serverRecord ?? isUnsent, `Record ${key} is lost`);
  }
}

export function assertNumbersAreUnique(server: ServerShop): void {
  const numbers = [...server.recordsByKey.values()]
    .filter(isNumberedRecord)
    .map(({ number }) => number);
  strictEqual(
    new Set(numbers).size,
    numbers.length,
    `A number repeats in ${numbers.sort().join()}`
  );
}

/** The phone's summary equals plain sums over its own records. It must hold at every moment. */
export async function assertSummaryMatchesHistory(store: ShopStore): Promise<void> {
  const { outstandingSums, stockSums } = computeSums(await readAllRecords(store));
  for (const { customerId, outstandingPaise } of outstandingSums) {
    strictEqual(
      getOutstanding(store, customerId),
      outstandingPaise,
      `Outstanding of ${customerId}`
    );
  }
  for (const { batchId, quantityMilli } of stockSums) {
    strictEqual(getBatchStock(store, batchId), quantityMilli, `Stock of ${batchId}`);
  }
}

/** The phone has the server's records, stock and outstanding, and nothing unsent. */
export async function assertPhoneMatchesServer(
  store: ShopStore,
  server: ServerShop
): Promise<void> {
  deepStrictEqual(store.outbox.listUnsentRecords(), []);
  const records = await readAllRecords(store);
  strictEqual(records.length, server.recordsByKey.size, 'Record count');
  for (const record of records)
    deepStrictEqual(record, server.recordsByKey.get(getRecordKey(record)));
  for (const { id } of store.catalogue.customer.list()) {
    strictEqual(
      getOutstanding(store, id),
      server.outstandingPaiseByCustomerId.get(id) ?? 0,
      `Outstanding of ${id}`
    );
  }
  for (const { id } of store.catalogue.batch.list()) {
    strictEqual(
      getBatchStock(store, id),
      server.quantityMilliByBatchId.get(id) ?? 0,
      `Stock of ${id}`
    );
  }
}

async function readAllRecords(store: ShopStore): Promise<SyncRecord[]> {
  const catalogue = Object.values(catalogueTables).flatMap((table) =>
    store.getTable<SyncRecord>(table).list()
  );
  return [...catalogue, ...(await readAllHistory(store))];
}
