import {
  buildBill,
  buildBillCancellation,
  buildInitialPayment,
  buildPayment,
  createTestShop,
  type BillOptions,
} from '../../../../dev/factories';
import {
  getBillBalance,
  readBill,
  readBillCredits,
  readRecentBills,
  type BillDetails,
} from '../core';

/** Saves an unpaid bill of ₹118 for the customer. */
async function createBilledShop() {
  const { store, shop, product, batch, customer } = await createTestShop();
  const createBill = (options: Partial<BillOptions> = {}) =>
    buildBill({ shop, customer, lines: [{ product, batch }], ...options });
  const bill = createBill();
  await store.save(() => [bill]);
  const readDetails = async (key = bill) => (await readBill(store, key)) as BillDetails;
  return { store, customer, bill, createBill, readDetails };
}

test('a bill without payments is unpaid', async () => {
  const { store, readDetails } = await createBilledShop();
  expect(getBillBalance(store, await readDetails())).toEqual({
    status: 'unpaid',
    paidPaise: 0,
    duePaise: 11_800,
  });
});

test.each([
  [5000, 'partial', 6800],
  [20_000, 'paid', 0],
])('a payment of %i paise makes the bill %s', async (amountPaise, status, duePaise) => {
  const { store, customer, readDetails } = await createBilledShop();
  await store.save(() => [buildPayment({ customerId: customer.id, amountPaise })]);
  expect(getBillBalance(store, await readDetails())).toMatchObject({ status, duePaise });
});

test('a bill that was cancelled on a later day has nothing due', async () => {
  const { store, bill, readDetails } = await createBilledShop();
  await store.save(() => [buildBillCancellation(bill, { date: '2027-01-20' })]);
  expect(getBillBalance(store, await readDetails())).toMatchObject({
    status: 'cancelled',
    duePaise: 0,
  });
});

test('a walk-in bill is paid', async () => {
  const { store, createBill, readDetails } = await createBilledShop();
  const bill = createBill({ customer: undefined, sequence: 2 });
  await store.save(() => [bill, buildInitialPayment(bill)]);
  expect(getBillBalance(store, await readDetails(bill)).status).toBe('paid');
});

test('readBill returns null for a bill that is not stored', async () => {
  const { store, createBill } = await createBilledShop();
  expect(await readBill(store, createBill())).toBeNull();
});

test('readBillCredits lists only the part of a payment that went to the bill', async () => {
  const { store, customer, readDetails } = await createBilledShop();
  const payment = buildPayment({ customerId: customer.id, amountPaise: 20_000 });
  await store.save(() => [payment]);
  expect(await readBillCredits(store, await readDetails())).toMatchObject([
    { entry: { id: payment.id }, amountPaise: 11_800 },
  ]);
});

test('readRecentBills orders by date and then by entry, newest first', async () => {
  const { store, createBill } = await createBilledShop();
  await store.save(() => [
    createBill({ sequence: 2 }),
    createBill({ sequence: 3, date: '2027-01-09' }),
    createBill({ sequence: 4, date: '2027-01-02' }),
  ]);
  expect((await readRecentBills(store, 3)).map(({ bill }) => bill.sequence)).toEqual([2, 1, 3]);
});
