import {
  buildBillWithTotal,
  buildInitialPayment,
  createTestAccount,
} from '../../../../dev/factories';
import { cancelBill, getOutstanding, readRefundablePaise, saveRefund, voidPayment } from '../core';

test('cancelling a paid bill leaves its payment unallocated', async () => {
  const { store, customerId, firstBill, addPayment } = await createTestAccount();
  await addPayment(500_00);

  await cancelBill(store, firstBill, 'Wrong product');

  expect(await readRefundablePaise(store, { customerId })).toBe(500_00);
});

test('a second cancellation saves nothing', async () => {
  const { store, firstBill } = await createTestAccount();
  await cancelBill(store, firstBill, 'Wrong product');
  const { unsentCount } = store.outbox;

  await cancelBill(store, firstBill, 'Wrong product');

  expect(store.outbox.unsentCount).toBe(unsentCount);
});

test('voiding a payment reopens its bills', async () => {
  const { store, customerId, addPayment } = await createTestAccount();

  await voidPayment(store, await addPayment(600_00), 'Mistyped');

  expect(getOutstanding(store, customerId)).toBe(800_00);
});

test('a refund reduces the advance', async () => {
  const { store, customerId, addPayment } = await createTestAccount();
  await addPayment(1000_00);

  await saveRefund(store, { customerId }, { amountPaise: 150_00, mode: 'cash' });

  expect(getOutstanding(store, customerId)).toBe(-50_00);
});

test('a refund above the unallocated credit is refused', async () => {
  const { store, customerId, addPayment } = await createTestAccount();
  await addPayment(1000_00);

  await expect(
    saveRefund(store, { customerId }, { amountPaise: 200_01, mode: 'cash' })
  ).rejects.toThrow('exceeds refundablePaise 20000');
});

test('a cancelled walk-in bill is refundable up to what was paid', async () => {
  const shop = await createTestAccount();
  const { store } = shop;
  const bill = buildBillWithTotal(shop, 540_00, { customer: undefined, date: '2027-01-05' });
  const source = { customerId: null, bill };
  await store.save(() => [bill, buildInitialPayment(bill)]);
  await cancelBill(store, bill, 'Wrong product');

  await saveRefund(store, source, { amountPaise: 40_00, mode: 'cash' });

  expect(await readRefundablePaise(store, source)).toBe(500_00);
});

test('staff cannot make a correction', async () => {
  const { store, customerId, firstBill, addPayment } = await createTestAccount('staff');
  const payment = await addPayment(1000_00);
  const refund = { amountPaise: 100, mode: 'cash' } as const;

  await expect(cancelBill(store, firstBill, 'Wrong')).rejects.toThrow('Only the owner');
  await expect(voidPayment(store, payment, 'Wrong')).rejects.toThrow('Only the owner');
  await expect(saveRefund(store, { customerId }, refund)).rejects.toThrow('Only the owner');
});
