import {
  buildBillWithTotal,
  buildInitialPayment,
  buildPayment,
  createTestAccount,
} from '../../../../dev/factories';
import {
  buildTimeline,
  cancelBill,
  getOutstanding,
  readRefundablePaise,
  saveRefund,
  voidPayment,
} from '../core';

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

describe('a correction of an entry from a clock that ran ahead', () => {
  async function listBalances({ readAccount }: Awaited<ReturnType<typeof createTestAccount>>) {
    return buildTimeline(await readAccount()).map(({ balancePaise }) => balancePaise);
  }

  test('follows the cancelled bill in the timeline', async () => {
    const shop = await createTestAccount();
    const bill = buildBillWithTotal(shop, 900_00, { date: '2030-01-01', sequence: 3 });
    await shop.store.save(() => [bill]);

    await cancelBill(shop.store, bill, 'Wrong date');

    expect(await listBalances(shop)).toEqual([500_00, 800_00, 1700_00, 800_00]);
  });

  test('follows the voided payment in the timeline', async () => {
    const shop = await createTestAccount();
    const { store, customerId } = shop;
    const payment = buildPayment({ customerId, amountPaise: 100_00, date: '2030-01-01' });
    await store.save(() => [payment]);

    await voidPayment(store, { ...payment, customerId }, 'Wrong date');

    expect(await listBalances(shop)).toEqual([500_00, 800_00, 700_00, 800_00]);
  });
});

test('staff cannot make a correction', async () => {
  const { store, customerId, firstBill, addPayment } = await createTestAccount('staff');
  const payment = await addPayment(1000_00);
  const refund = { amountPaise: 100, mode: 'cash' } as const;

  await expect(cancelBill(store, firstBill, 'Wrong')).rejects.toThrow('Only the owner');
  await expect(voidPayment(store, payment, 'Wrong')).rejects.toThrow('Only the owner');
  await expect(saveRefund(store, { customerId }, refund)).rejects.toThrow('Only the owner');
});
