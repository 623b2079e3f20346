import fc from 'fast-check';

import { balanceTable, getOutstanding } from '~/entity/ledger/core';
import { getBatchStock, stockTable } from '~/entity/product/core';
import { getDailyTotals } from '~/entity/report/core';
import { splitIntoBatches } from '~/shared/lib';
import { listHistoryDates } from '~/shared/storage/core';

import { generateShop, SMALL_SHOP } from '../../../../dev/demo/generateShop';
import { buildBill, createTestShop } from '../../../../dev/factories';
import { createMemoryKeyValueStore } from '../../../../dev/fakes/createMemoryKeyValueStore';
import { openBooks } from '../api/openBooks';

const records = generateShop({ ...SMALL_SHOP, billCount: 400, dayCount: 20, seed: 3 });

function openStore(keyValueStore = createMemoryKeyValueStore()) {
  return openBooks({ keyValueStore, clock: Date, session: { shopId: records[0].id } });
}

async function readSummary(pages) {
  const store = await openStore();
  for (const page of pages) await store.applyPull(page, {});
  return {
    balances: new Map(
      store
        .getTable(balanceTable)
        .list()
        .map((row) => [row.customerId, row])
    ),
    stock: new Map(store.catalogue.batch.list().map(({ id }) => [id, getBatchStock(store, id)])),
    totals: listHistoryDates(store).map((date) => getDailyTotals(store, date)),
  };
}

test('derives the same summary in any arrival order', async () => {
  const expected = await readSummary([records]);
  const permutations = fc.shuffledSubarray(records, { minLength: records.length });

  await fc.assert(
    fc.asyncProperty(permutations, async (shuffledRecords) => {
      expect(await readSummary(splitIntoBatches(shuffledRecords, 100))).toEqual(expected);
    }),
    { seed: 1, numRuns: 5, endOnFailure: true }
  );
});

test('counts a record once when it arrives twice', async () => {
  expect(await readSummary([records, records])).toEqual(await readSummary([records]));
});

test('reads no history at start-up', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  await (await openStore(keyValueStore)).applyPull(records, {});
  const multiGet = jest.spyOn(keyValueStore, 'multiGet');

  await openStore(keyValueStore);

  expect(multiGet.mock.calls.flat(2).filter((key) => !key.includes('/table/'))).toEqual([]);
});

test('rebuilds the rows that differ from the sums of the server', async () => {
  const { store, shop, customer, product, batch } = await createTestShop();
  const savedRecords = await store.save(() => [
    buildBill({ shop, customer, lines: [{ product, batch }] }),
  ]);
  await store.updateOutbox((outbox) => outbox.acknowledge(savedRecords));
  store.getTable(stockTable).set(batch.id, 1);
  store.getTable(balanceTable).set(customer.id, { outstandingPaise: 1 });

  await store.completePull({
    outstandingPaiseByCustomerId: new Map([[customer.id, 11_800]]),
    quantityMilliByBatchId: new Map([[batch.id, 9000]]),
  });

  expect([getOutstanding(store, customer.id), getBatchStock(store, batch.id)]).toEqual([
    11_800, 9000,
  ]);
});
