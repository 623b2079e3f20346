import { readBill } from '~/entity/bill/core';
import { getOutstanding } from '~/entity/ledger/core';
import { getBatchStock } from '~/entity/product/core';
import type { PaymentMode } from '~/shared/api';
import type { RecordInput } from '~/shared/storage/core';

import {
  buildBill,
  buildBillCancellation,
  buildInitialPayment,
  buildSalesReturn,
  buildSyncRecords,
  createTestShop,
} from '../../../../dev/factories';
import { listOverReturnedBills, saveSalesReturn } from '../core';

/** Builds a bill of ₹1,180 for the whole batch of 10, without saving it. */
async function setUpShop() {
  const testShop = await createTestShop();
  const { store, session, shop, customer, product, batch } = testShop;
  const bill = buildBill({ shop, customer, lines: [{ product, batch, quantityMilli: 10_000 }] });
  return {
    ...testShop,
    bill,
    pullRecords: (inputs: RecordInput[]) => store.applyPull(buildSyncRecords(session, inputs), {}),
    returnQuantity: (quantityMilli: number, refundMode: PaymentMode | null = null) =>
      saveSalesReturn(store, { billKey: bill, quantitiesMilli: [quantityMilli], refundMode }),
  };
}

describe('saveSalesReturn', () => {
  test('restores stock into a batch that is sold out and expired', async () => {
    const { store, batch, bill, pullRecords, returnQuantity } = await setUpShop();
    await pullRecords([bill, { ...batch, expiryDate: '2026-12-31' }]);
    await returnQuantity(3000);

    expect(getBatchStock(store, batch.id)).toBe(3000);
  });

  test('credits the ledger', async () => {
    const { store, customer, bill, pullRecords, returnQuantity } = await setUpShop();
    await pullRecords([bill]);
    await returnQuantity(3000);

    expect(getOutstanding(store, customer.id)).toBe(82_600);
  });

  test('refunds only the part of the credit that exceeds the due', async () => {
    const { store, bill, pullRecords, returnQuantity } = await setUpShop();
    await pullRecords([bill, buildInitialPayment(bill, { amountPaise: 100_000 })]);
    await returnQuantity(3000, 'upi');

    expect((await readBill(store, bill))?.refunds).toMatchObject([
      { amountPaise: 35_400 - 18_000, mode: 'upi' },
    ]);
  });

  test('numbers credit notes in a series of their own', async () => {
    const { store, bill, pullRecords, returnQuantity } = await setUpShop();
    await pullRecords([bill]);
    await returnQuantity(1000);
    await returnQuantity(1000);

    const numbers = (await readBill(store, bill))?.returns.map(({ number }) => number);
    expect(numbers).toEqual(['KK-O-R001', 'KK-O-R002']);
  });

  test('rejects the second of two concurrent returns of the same goods', async () => {
    const { bill, pullRecords, returnQuantity } = await setUpShop();
    await pullRecords([bill]);
    const results = await Promise.allSettled([returnQuantity(10_000), returnQuantity(10_000)]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  test('rejects a return on a cancelled bill', async () => {
    const { bill, pullRecords, returnQuantity } = await setUpShop();
    await pullRecords([bill, buildBillCancellation(bill)]);

    await expect(returnQuantity(1000)).rejects.toThrow('is cancelled');
  });
});

describe('listOverReturnedBills', () => {
  test.each([
    [0, 1, 2],
    [1, 0, 2],
    [2, 1, 0],
  ])('lists the bill for the arrival order %i, %i, %i', async (...indexes) => {
    const { store, bill, pullRecords } = await setUpShop();
    const records = [bill, buildSalesReturn(bill, [6000]), buildSalesReturn(bill, [6000])];
    for (const index of indexes) await pullRecords(records.slice(index, index + 1));

    expect(listOverReturnedBills(store)).toEqual([
      { id: bill.id, date: bill.date, number: bill.number },
    ]);
  });

  test('omits a bill whose returns equal its sale', async () => {
    const { store, bill, pullRecords } = await setUpShop();
    await pullRecords([bill, buildSalesReturn(bill, [6000]), buildSalesReturn(bill, [4000])]);

    expect(listOverReturnedBills(store)).toEqual([]);
  });

  test('omits the bill once it is cancelled', async () => {
    const { store, bill, pullRecords } = await setUpShop();
    await pullRecords([bill, buildSalesReturn(bill, [6000]), buildSalesReturn(bill, [6000])]);
    await pullRecords([buildBillCancellation(bill)]);

    expect(listOverReturnedBills(store)).toEqual([]);
  });
});
