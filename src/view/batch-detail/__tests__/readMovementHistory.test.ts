import {
  buildBill,
  buildBillCancellation,
  buildSalesReturn,
  createTestShop,
} from '../../../../dev/factories';
import { readMovementHistory } from '../api/readMovementHistory';
import { listBatchSales } from '../model/listBatchSales';

/** After the receipt of 10: a sale of 4, a cancelled sale and a return of 1, on later days. */
async function setUpShop() {
  const { store, shop, customer, product, batch } = await createTestShop();
  const lines = [{ product, batch, quantityMilli: 4000 }];
  const bill = buildBill({ shop, customer, lines, date: '2027-01-12' });
  const cancelledBill = buildBill({ shop, lines, date: '2027-01-12', sequence: 2 });
  await store.save(() => [
    bill,
    cancelledBill,
    buildBillCancellation(cancelledBill),
    buildSalesReturn(bill, [1000], { date: '2027-01-13' }),
  ]);
  return { store, batch, bill };
}

test('lists movements newest first with the stock after each', async () => {
  const { store, batch } = await setUpShop();
  const { items } = await readMovementHistory(store, batch.id);

  expect(items).toMatchObject([
    { quantityMilli: 1000, balanceMilli: 7000 },
    { quantityMilli: -4000, balanceMilli: 6000 },
    { quantityMilli: 10_000, balanceMilli: 10_000 },
  ]);
});

test('reads only the last maxDayCount days', async () => {
  const { store, batch } = await setUpShop();

  expect(await readMovementHistory(store, batch.id, { maxDayCount: 1 })).toMatchObject({
    items: [{ balanceMilli: 7000 }],
    hasEarlierItems: true,
  });
});

test('listBatchSales omits cancelled bills and sums the returns of the others', async () => {
  const { store, batch, bill } = await setUpShop();
  const { items } = await readMovementHistory(store, batch.id);

  expect(listBatchSales(items)).toMatchObject([
    { bill: { id: bill.id }, soldMilli: 4000, returnedMilli: 1000 },
  ]);
});
