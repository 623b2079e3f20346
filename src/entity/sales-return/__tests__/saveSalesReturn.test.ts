import { readBill } from '~/entity/bill/core';
import { cancelBill, getOutstanding, readRefundablePaise } from '~/entity/ledger/core';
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

  test('never dates a credit note before its bill', async () => {
    const { store, bill, pullRecords } = await setUpShop();
    const futureBill = { ...bill, date: '2030-01-01' };
    await pullRecords([futureBill]);

    await saveSalesReturn(store, {
      billKey: futureBill,
      quantitiesMilli: [1000],
      refundMode: null,
    });

    expect((await readBill(store, futureBill))?.returns).toMatchObject([{ date: '2030-01-01' }]);
  });

  test('rejects a return on a cancelled bill', async () => {
    const { bill, pullRecords, returnQuantity } = await setUpShop();
    await pullRecords([bill, buildBillCancellation(bill)]);

    await expect(returnQuantity(1000)).rejects.toThrow('is cancelled');
  });
});

describe('refunds never exceed the payments', () => {
  test.each([
    ['a walk-in', false],
    ['a customer', true],
  ])('after a refunded return and a cancellation of %s bill', async (_name, hasCustomer) => {
    const { store, shop, customer, product, batch, pullRecords } = await setUpShop();
    const lines = [{ product, batch, quantityMilli: 10_000 }];
    const bill = buildBill({ shop, customer: hasCustomer ? customer : undefined, lines });
    await pullRecords([bill, buildInitialPayment(bill)]);
    await saveSalesReturn(store, { billKey: bill, quantitiesMilli: [3000], refundMode: 'cash' });

    await cancelBill(store, bill, 'Wrong product');

    expect(await readRefundablePaise(store, { customerId: bill.customerId, bill })).toBe(
      118_000 - 35_400
    );
  });

  test('on a bill that was rounded down and has a free line', async () => {
    const { store, shop, product, batch, pullRecords } = await setUpShop();
    const bill = buildBill({
      shop: { ...shop, isRoundOffEnabled: true },
      lines: [
        { product: { ...product, isTaxInclusive: true }, batch, ratePaise: 266_50 },
        { product, batch, ratePaise: 0 },
      ],
    });
    await pullRecords([bill, buildInitialPayment(bill)]);

    await saveSalesReturn(store, { billKey: bill, quantitiesMilli: [1000, 0], refundMode: 'cash' });

    expect((await readBill(store, bill))?.refunds).toMatchObject([{ amountPaise: 266_00 }]);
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
