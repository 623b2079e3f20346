import type { ShopStore } from '~/shared/storage/core';

import {
  buildBill,
  buildBillCancellation,
  buildCustomer,
  buildInitialPayment,
  buildSyncRecords,
  createTestShop,
} from '../../../../dev/factories';
import { countBills, EMPTY_BILL_FILTER, searchBills, type BillFilter } from '../core';

/** Each bill has a day of its own, except 004 and 005. */
async function createShop() {
  const testShop = await createTestShop();
  const { store, shop, customer, product, batch } = testShop;
  const sale = { shop, lines: [{ product, batch }] };
  const otherCustomer = buildCustomer({ name: 'सुनीता जाधव', village: 'Daund', phone: null });
  const partialBill = buildBill({ ...sale, customer, date: '2027-01-01' });
  const walkInBill = buildBill({ ...sale, sequence: 2, date: '2027-01-02', billType: 'NON_GST' });
  const cancelledBill = buildBill({ ...sale, customer: otherCustomer, sequence: 4 });
  await store.save(() => [
    otherCustomer,
    partialBill,
    buildInitialPayment(partialBill, { amountPaise: 1000 }),
    walkInBill,
    buildInitialPayment(walkInBill),
    buildBill({ ...sale, customer, deviceLetter: 'A', date: '2027-01-03' }),
    cancelledBill,
    buildBillCancellation(cancelledBill, { date: '2027-01-12' }),
  ]);
  await store.save(() => [buildBill({ ...sale, customer: otherCustomer, sequence: 5 })]);
  return testShop;
}

function runSearch(store: ShopStore, filter: Partial<BillFilter>, minimumCount = 100) {
  return searchBills(store, { ...EMPTY_BILL_FILTER, ...filter }, { minimumCount });
}

async function findNumbers(store: ShopStore, filter: Partial<BillFilter>): Promise<string[]> {
  const { groups } = await runSearch(store, filter);
  return groups.flatMap((group) => group.entries.map(({ bill }) => bill.number.slice(3)));
}

describe('searchBills', () => {
  it.each<[Partial<BillFilter>, string[]]>([
    [{}, ['O-005', 'O-004', 'A-001', 'O-002', 'O-001']],
    [{ range: { startDate: '2027-01-02', endDate: '2027-01-03' } }, ['A-001', 'O-002']],
    [{ billType: 'NON_GST' }, ['O-002']],
    [{ status: 'unpaid' }, ['O-005', 'A-001']],
    [{ status: 'partial' }, ['O-001']],
    [{ status: 'paid' }, ['O-002']],
    [{ status: 'cancelled' }, ['O-004']],
    [{ query: '1' }, ['A-001', 'O-001']],
    [{ query: ' kk-o-001 ' }, ['O-001']],
    [{ query: 'a १' }, ['A-001']],
    [{ query: 'KK-A' }, ['A-001']],
    [{ query: 'KK-Z' }, []],
    [{ query: 'KK-O-999' }, []],
    [{ query: 'sunita' }, ['O-005', 'O-004']],
    [{ query: 'Shirur', status: 'unpaid' }, ['A-001']],
  ])('filters by %j', async (filter, expected) => {
    const { store } = await createShop();
    expect(await findNumbers(store, filter)).toEqual(expected);
  });

  it('excludes a cancelled bill from the total of its day', async () => {
    const { store } = await createShop();
    expect((await runSearch(store, {})).groups[0]?.totalPaise).toBe(11_800);
  });

  it('stops at the end of the day that reaches minimumCount', async () => {
    const { store } = await createShop();
    const { groups, hasMore } = await runSearch(store, {}, 1);
    expect({ entryCounts: groups.map((group) => group.entries.length), hasMore }).toEqual({
      entryCounts: [2],
      hasMore: true,
    });
  });

  it('finds bills when the query matches very many customers', async () => {
    const { store } = await createShop();
    await store.save(() => Array.from({ length: 60 }, () => buildCustomer()));
    expect(await findNumbers(store, { query: 'Patil' })).toEqual(['A-001', 'O-001']);
  });

  it('finds a walk-in bill by the name typed on it', async () => {
    const { store, shop, product, batch } = await createShop();
    const customer = buildCustomer({ name: 'विठ्ठल गायकवाड' });
    const bill = buildBill({ shop, customer, lines: [{ product, batch }], sequence: 6 });
    const walkInBill = { ...bill, customerId: null };
    await store.save(() => [walkInBill, buildInitialPayment(walkInBill)]);
    expect(await findNumbers(store, { query: 'vitthal' })).toEqual(['O-006']);
  });

  it('finds a cancelled bill whose cancellation arrived first', async () => {
    const { store, session, shop, product, batch } = await createTestShop();
    const bill = buildBill({ shop, lines: [{ product, batch }] });
    await store.applyPull(buildSyncRecords(session, [buildBillCancellation(bill)]), {});
    await store.applyPull(buildSyncRecords(session, [bill]), {});
    expect(await findNumbers(store, { status: 'cancelled' })).toEqual(['O-001']);
  });

  it.each<Partial<BillFilter>>([
    { status: 'cancelled' },
    { billType: 'NON_GST' },
    { query: '2' },
    { query: 'sunita' },
  ])('reads only the matching day for %j', async (filter) => {
    const { store } = await createShop();
    const readLists = jest.spyOn(store, 'readLists');
    await runSearch(store, filter);
    const dayReads = readLists.mock.calls.filter(([index]) => index.name === 'day');
    expect(dayReads.flatMap(([, dates]) => Array.from(dates))).toHaveLength(1);
  });
});

describe('countBills', () => {
  it('counts the bills of a type, cancelled ones included, after a restart', async () => {
    const { reopenStore } = await createShop();
    expect(countBills(await reopenStore(), { range: null, billType: 'GST' })).toBe(4);
  });
});
