import { createId } from '~/shared/lib';

import {
  buildBill,
  buildBillCancellation,
  buildInitialPayment,
  buildPayment,
  buildSyncRecords,
  createTestShop,
  DEFAULT_DATE as date,
} from '../../../../dev/factories';
import { readDaySummary } from '../core';

async function createShopWithBill(previousBalancePaise = 0) {
  const { store, shop, customer, product, batch } = await createTestShop();
  const bill = buildBill({ shop, customer, previousBalancePaise, lines: [{ product, batch }] });
  await store.save(() => [bill, buildInitialPayment(bill, { amountPaise: 5000 })]);
  return { store, bill, customerId: customer.id };
}

test('udhar given is the part of a bill that was not paid at the sale', async () => {
  const { store, customerId } = await createShopWithBill();
  await store.save(() => [buildPayment({ customerId, amountPaise: 1000 })]);

  expect((await readDaySummary(store, date)).totals.creditGivenPaise).toBe(6800);
});

test('the part of a bill that an advance covers is not udhar', async () => {
  const { store } = await createShopWithBill(-6000);

  expect((await readDaySummary(store, date)).totals.creditGivenPaise).toBe(800);
});

test('the drawer holds cash received less cash refunded, and no UPI', async () => {
  const { store, customerId } = await createShopWithBill();
  const refund = { type: 'refund', date, customerId, billId: null, billDate: null } as const;
  await store.save(() => [
    buildPayment({ customerId, amountPaise: 20_000, mode: 'upi' }),
    { ...refund, id: createId(), amountPaise: 300, mode: 'cash' },
    { ...refund, id: createId(), amountPaise: 700, mode: 'upi' },
  ]);

  expect((await readDaySummary(store, date)).totals).toMatchObject({
    upiReceivedPaise: 20_000,
    upiRefundsPaise: 700,
    drawerPaise: 4700,
  });
});

test("a cancelled bill's cash stays in the drawer until it is refunded", async () => {
  const { store, bill } = await createShopWithBill();
  await store.save(() => [buildBillCancellation(bill)]);

  expect((await readDaySummary(store, date)).totals).toMatchObject({
    salesPaise: 0,
    creditGivenPaise: 0,
    drawerPaise: 5000,
  });
});

test('a voided payment is not in the drawer', async () => {
  const { store, customerId } = await createShopWithBill();
  const payment = buildPayment({ customerId, amountPaise: 900 });
  const target = { paymentId: payment.id, paymentDate: date, customerId };
  await store.save(() => [
    payment,
    { type: 'paymentVoid', id: createId(), date, reason: 'Mistyped', ...target },
  ]);

  expect((await readDaySummary(store, date)).totals.drawerPaise).toBe(5000);
});

test('each member is credited with the cash that they took', async () => {
  const { store, customerId } = await createShopWithBill();
  const staff = { memberId: createId(), deviceLetter: 'A' };
  const payment = buildPayment({ customerId, amountPaise: 900 });
  await store.applyPull(buildSyncRecords(staff, [payment]), {});

  expect((await readDaySummary(store, date)).members).toMatchObject([
    { memberId: store.session.memberId, drawerPaise: 5000 },
    { memberId: staff.memberId, drawerPaise: 900 },
  ]);
});
