import fc from 'fast-check';

import { openBooks } from '~/entity/books/core';
import { readStatement } from '~/entity/document/core';
import { readGstReturn } from '~/entity/gst-return/core';
import { getOutstandingTotals } from '~/entity/ledger/core';
import { getBatchStock } from '~/entity/product/core';
import {
  getDailyTotals,
  getNetSalesPaise,
  getPeriod,
  getReceivedPaise,
  getSales,
  listDues,
  listSalesBreakdown,
  readDaySummary,
  readProductSales,
  readPurchaseHistory,
  readPurchaseSummary,
  readStockRegister,
  type ReportTable,
} from '~/entity/report/core';
import type { SyncRecord } from '~/shared/api';
import {
  addCalendarDays,
  createId,
  isDateInRange,
  splitIntoBatches,
  sumItems,
  type DateRange,
} from '~/shared/lib';
import { filterRecordsByType, type ShopStore } from '~/shared/storage/core';

import { generateShop } from '../../dev/demo/generateShop';
import { buildShop } from '../../dev/factories';
import { createMemoryKeyValueStore } from '../../dev/fakes/createMemoryKeyValueStore';

const TODAY = '2027-05-20';
const DAY_COUNT = 120;
const RUN_COUNT = 12;
const PULL_PAGE_SIZE = 250;
const ALL_DATES = { startDate: '2000-01-01', endDate: TODAY };

interface GeneratedCase {
  store: ShopStore;
  records: SyncRecord[];
  /** A day of the shop's history, which spans two financial years. */
  date: string;
}

async function openGeneratedShop(seed: number, billCount: number, isReversed: boolean) {
  const owner = { memberId: createId(), deviceLetter: 'O' };
  const records = generateShop({
    seed,
    shop: buildShop({ isRoundOffEnabled: seed % 2 === 0 }),
    billCount,
    paymentCount: billCount * 0.8,
    customerCount: 40,
    productCount: 15,
    dayCount: DAY_COUNT,
    endDate: TODAY,
    authors: [owner, { memberId: createId(), deviceLetter: 'A' }],
  });
  const store = await openBooks({
    keyValueStore: createMemoryKeyValueStore(),
    clock: { now: () => Date.parse(`${TODAY}T20:00+05:30`) },
    session: { ...owner, shopId: records[0].id, phone: '', role: 'owner', deviceId: createId() },
  });
  const pulledRecords = isReversed ? [...records].reverse() : records;
  for (const page of splitIntoBatches(pulledRecords, PULL_PAGE_SIZE)) {
    await store.applyPull(page, {});
  }
  return { store, records };
}

/** Checks `assertion` on shops whose records arrive in order of creation or in reverse. */
function checkGeneratedShops(assertion: (generatedCase: GeneratedCase) => Promise<void>) {
  const property = fc.asyncProperty(
    fc.nat(),
    fc.integer({ min: 1, max: 700 }),
    fc.boolean(),
    fc.nat(DAY_COUNT - 1),
    async (seed, billCount, isReversed, dayOffset) => {
      const shop = await openGeneratedShop(seed, billCount, isReversed);
      await assertion({ ...shop, date: addCalendarDays(TODAY, -dayOffset) });
    }
  );
  return fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
}

/** The reference: sums the raw records, without any projection. */
function sumNetSales(records: SyncRecord[], range: DateRange): number {
  const cancelledIds = filterRecordsByType(records, 'billCancellation').map(({ billId }) => billId);
  return sumItems(records, (record) => {
    if (record.type !== 'bill' && record.type !== 'salesReturn') return 0;
    const billId = record.type === 'bill' ? record.id : record.billId;
    if (!isDateInRange(record.date, range) || cancelledIds.includes(billId)) return 0;
    return record.type === 'bill' ? record.totalPaise : -record.totalPaise;
  });
}

function sumColumn(tables: ReportTable[], namePattern: RegExp, headerPattern: RegExp): number {
  const cells = tables
    .filter(({ name }) => namePattern.test(name))
    .flatMap(({ columns, rows }) =>
      rows.flatMap((row) => row.filter((_cell, index) => headerPattern.test(columns[index].header)))
    );
  return sumItems(cells, Number);
}

test('Home, the sales report and the day summary agree on a day', () =>
  checkGeneratedShops(async ({ store, records, date }) => {
    const day = getPeriod('day', date);
    const homeTotals = getDailyTotals(store, date);
    const { members } = await readDaySummary(store, date);

    const expectedPaise = sumNetSales(records, day);
    expect(getNetSalesPaise(homeTotals)).toBe(expectedPaise);
    expect(getSales(store, day).netPaise).toBe(expectedPaise);
    expect(sumItems(members, (row) => row.salesPaise)).toBe(expectedPaise);
    expect(sumItems(members, (row) => row.cashReceivedPaise + row.upiReceivedPaise)).toBe(
      getReceivedPaise(homeTotals)
    );
  }));

test("a year's sales equal its months, its customers' purchases and its categories", () =>
  checkGeneratedShops(async ({ store, records, date }) => {
    const year = getPeriod('year', date);
    const months = listSalesBreakdown(store, year);
    const { customers, categories, roundOffPaise } = await readPurchaseSummary(store, year);

    const expectedPaise = sumNetSales(records, year);
    expect(sumItems(months, (month) => month.gstPaise + month.nonGstPaise)).toBe(expectedPaise);
    expect(sumItems(customers, (row) => row.amountPaise)).toBe(expectedPaise);
    expect(sumItems(categories, (row) => row.amountPaise) + roundOffPaise).toBe(expectedPaise);
  }));

test("a customer's purchase history equals that customer's row of the summary", () =>
  checkGeneratedShops(async ({ store, date }) => {
    const range = { startDate: date, endDate: TODAY };
    const { customers } = await readPurchaseSummary(store, range);

    for (const { customer, billCount, amountPaise } of customers) {
      if (!customer) continue;
      const history = await readPurchaseHistory(store, customer.id, range);
      expect(history).toMatchObject({ billCount, totalPaise: amountPaise });
    }
  }));

test("Home's outstanding equals the dues report, its age bands and the statements", () =>
  checkGeneratedShops(async ({ store }) => {
    const dues = listDues(store);
    const statements = await Promise.all(
      store.catalogue.customer.list().map(({ id }) => readStatement(store, id, ALL_DATES))
    );
    const bandAmounts = dues.flatMap(({ paiseByBand }) => Object.values(paiseByBand));

    const expectedPaise = getOutstandingTotals(store).duePaise;
    expect(sumItems(dues, (row) => row.duePaise)).toBe(expectedPaise);
    expect(sumItems(bandAmounts, Number)).toBe(expectedPaise);
    expect(sumItems(statements, ({ closingPaise }) => Math.max(closingPaise, 0))).toBe(
      expectedPaise
    );
  }));

test('the GSTR-1 tables agree with each other, the sales register and the sales report', () =>
  checkGeneratedShops(async ({ store, date }) => {
    const quarter = getPeriod('quarter', date);
    const { gstPaise, netPaise } = getSales(store, quarter);
    const { tables, salesRegister, totals } = await readGstReturn(store, quarter);
    const gstRows = salesRegister.rows.filter(([, , type]) => String(type).startsWith('GST'));
    const gstRoundOffPaise = sumColumn([{ ...salesRegister, rows: gstRows }], /./, /^Round Off$/);

    const suppliedPaise =
      sumColumn(tables, /^b2/, /^Taxable Value$/) +
      sumColumn(tables, /^exemp$/, /^Exempted/) -
      sumColumn(tables, /^cdn/, /^Taxable Value$/);
    expect(suppliedPaise).toBe(totals.taxablePaise);
    expect(sumColumn(tables, /^hsn/, /^Taxable Value$/)).toBe(totals.taxablePaise);
    expect(suppliedPaise + sumColumn(tables, /^hsn/, /Tax Amount$/) + gstRoundOffPaise).toBe(
      gstPaise
    );
    expect(sumColumn([salesRegister], /./, /^Total$/)).toBe(netPaise);
  }));

test("the margin report's sales without tax equal the sales register's", () =>
  checkGeneratedShops(async ({ store, date }) => {
    const range = { startDate: date, endDate: TODAY };
    const products = await readProductSales(store, range);
    const { salesRegister } = await readGstReturn(store, range);

    expect(sumItems(products, (row) => row.taxablePaise)).toBe(
      sumColumn([salesRegister], /./, /^Taxable Value$/)
    );
  }));

test('the stock register closes at the current stock of every batch, from any start date', () =>
  checkGeneratedShops(async ({ store, date }) => {
    const products = await readStockRegister(store, { startDate: date, endDate: TODAY });
    const batchRows = products.flatMap(({ batches }) => batches);
    const closingByBatchId = new Map(batchRows.map((row) => [row.batch.id, row.closingMilli]));

    for (const { id } of store.catalogue.batch.list()) {
      expect(closingByBatchId.get(id) ?? 0).toBe(getBatchStock(store, id));
    }
  }));
