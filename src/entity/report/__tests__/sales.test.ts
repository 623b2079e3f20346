import { saveBill } from '~/entity/bill-draft/core';
import { createId } from '~/shared/lib';

import {
  buildBill,
  buildBillCancellation,
  buildDraft,
  buildDraftLine,
  buildFirstLineReturn,
  createTestShop,
} from '../../../../dev/factories';
import { getPeriod, getSales, listSalesBreakdown, readSalesReport } from '../core';

const JANUARY = getPeriod('month', '2027-01-11');

async function createShopWithBills() {
  const { store, shop, customer, product, batch } = await createTestShop();
  const sale = { shop, customer, lines: [{ product, batch }] };
  const gstBill = buildBill({ ...sale, date: '2027-01-05' });
  const nonGstBill = buildBill({ ...sale, date: '2027-01-05', sequence: 2, billType: 'NON_GST' });
  const identity = { id: createId(), date: '2027-01-11', deviceLetter: 'O', sequence: 1 };
  await store.save(() => [gstBill, nonGstBill]);
  return { store, gstBill, salesReturn: buildFirstLineReturn(gstBill, identity) };
}

test('splits sales into GST and non-GST', async () => {
  const { store } = await createShopWithBills();

  expect(getSales(store, JANUARY)).toMatchObject({ gstPaise: 11_800, nonGstPaise: 10_000 });
});

test('deducts a return on its own day', async () => {
  const { store, salesReturn } = await createShopWithBills();
  await store.save(() => [salesReturn]);

  expect(getSales(store, getPeriod('day', '2027-01-05')).netPaise).toBe(21_800);
  expect(getSales(store, getPeriod('day', '2027-01-11')).netPaise).toBe(-11_800);
});

test('omits a cancelled bill together with its return', async () => {
  const { store, gstBill, salesReturn } = await createShopWithBills();
  await store.save(() => [salesReturn, buildBillCancellation(gstBill)]);

  expect(getSales(store, JANUARY)).toMatchObject({ billCount: 1, returnsPaise: 0, gstPaise: 0 });
});

test('breaks the current year down to the current month', async () => {
  const { store } = await createShopWithBills();

  const months = listSalesBreakdown(store, getPeriod('year', '2027-01-11'));

  expect(months.map(({ netPaise }) => netPaise)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 21_800]);
});

test("a day's report lists its bills with totals", async () => {
  const { store } = await createShopWithBills();

  const { tables } = await readSalesReport(store, getPeriod('day', '2027-01-05'), 'en');

  expect(tables[0].rows).toEqual([
    ['KK-O-001', 'Ramesh Patil', 11_800, null, 11_800],
    ['KK-O-002', 'Ramesh Patil', null, 10_000, 10_000],
  ]);
  expect(tables[0].totals).toEqual([null, null, 11_800, 10_000, 21_800]);
});

// Jest runs in America/Los_Angeles, where this instant is noon on 31 March.
test('a bill at 2027-03-31T19:00Z counts on 1 April 2027, in financial year 2027-28', async () => {
  const clock = { now: () => Date.parse('2027-03-31T19:00Z') };
  const { store, batch, customer } = await createTestShop({ clock });

  await saveBill(store, buildDraft(store, [buildDraftLine(batch)], { customerId: customer.id }));

  expect(getSales(store, getPeriod('day', '2027-04-01')).billCount).toBe(1);
  expect(getSales(store, getPeriod('year', '2028-03-31')).billCount).toBe(1);
  expect(getSales(store, getPeriod('year', '2027-03-31')).billCount).toBe(0);
});
