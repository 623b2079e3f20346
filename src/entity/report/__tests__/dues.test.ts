import { addCalendarDays } from '~/shared/lib';

import {
  buildBill,
  buildBillCancellation,
  buildCustomer,
  buildInitialPayment,
  buildPayment,
  createTestShop,
  DEFAULT_DATE,
} from '../../../../dev/factories';
import { filterDues, getAgeBand, listDues, listVillageDues, type DuesFilter } from '../core';

async function createCreditShop() {
  const { store, shop, product, batch, customer } = await createTestShop();

  function buildCreditBill(ageDays: number, ratePaise: number, buyer = customer) {
    const date = addCalendarDays(DEFAULT_DATE, -ageDays);
    const lines = [{ product, batch, ratePaise }];
    return buildBill({ shop, customer: buyer, date, billType: 'NON_GST', lines });
  }

  return { store, customer, buildCreditBill };
}

test.each([
  [0, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo90'],
  [90, 'upTo90'],
  [91, 'upTo180'],
  [180, 'upTo180'],
  [181, 'over180'],
])('an age of %i days is in band %s', (ageDays, expectedBand) => {
  expect(getAgeBand(ageDays)).toBe(expectedBand);
});

test('splits what is still unpaid by the age of each bill', async () => {
  const { store, customer, buildCreditBill } = await createCreditShop();
  const payment = buildPayment({ customerId: customer.id, amountPaise: 200 });
  await store.save(() => [buildCreditBill(200, 500), buildCreditBill(10, 400), payment]);

  expect(listDues(store)).toMatchObject([
    { duePaise: 700, ageDays: 200, paiseByBand: { upTo30: 400, over180: 300 } },
  ]);
});

test('money that a cancellation freed counts against the oldest bill', async () => {
  const { store, buildCreditBill } = await createCreditShop();
  const paidBill = buildCreditBill(0, 500);
  await store.save(() => [buildCreditBill(200, 500), buildCreditBill(40, 400)]);
  await store.save(() => [paidBill, buildInitialPayment(paidBill)]);
  await store.save(() => [buildBillCancellation(paidBill)]);

  expect(listDues(store)).toMatchObject([
    { duePaise: 400, ageDays: 40, paiseByBand: { upTo90: 400, over180: 0 } },
  ]);
});

test('a customer with an advance is not listed', async () => {
  const { store, customer } = await createCreditShop();
  await store.save(() => [buildPayment({ customerId: customer.id, amountPaise: 200 })]);

  expect(listDues(store)).toEqual([]);
});

describe('with three customers who owe', () => {
  async function createDues() {
    const { store, buildCreditBill } = await createCreditShop();
    const asha = buildCustomer({ name: 'Asha', village: 'Shirur' });
    const balu = buildCustomer({ name: 'Balu', village: 'shirur' });
    const chandu = buildCustomer({ name: 'Chandu', village: null });
    await store.save(() => [
      ...[asha, balu, chandu],
      buildCreditBill(5, 900, asha),
      buildCreditBill(200, 100, balu),
      buildCreditBill(50, 500, chandu),
    ]);
    return listDues(store);
  }

  test.each<[Partial<DuesFilter>, string[]]>([
    [{ sortOrder: 'amount' }, ['Asha', 'Chandu', 'Balu']],
    [{ sortOrder: 'age' }, ['Balu', 'Chandu', 'Asha']],
    [{ villageKey: 'shirur' }, ['Asha', 'Balu']],
    [{ villageKey: '' }, ['Chandu']],
    [{ band: 'over180' }, ['Balu']],
  ])('the filter %j lists %j', async (changes, expectedNames) => {
    const filter: DuesFilter = { villageKey: null, band: null, sortOrder: 'amount', ...changes };

    const rows = filterDues(await createDues(), filter);

    expect(rows.map(({ customer }) => customer.name)).toEqual(expectedNames);
  });

  test('villages that differ only in case are one village', async () => {
    expect(listVillageDues(await createDues())).toMatchObject([
      { key: 'shirur', customerCount: 2, duePaise: 1000 },
      { key: '', customerCount: 1, duePaise: 500 },
    ]);
  });
});
