import { buildCustomer, buildOpeningBalance, createTestShop } from '../../../../dev/factories';
import { listActiveCustomers, listCustomers, searchCustomers } from '../core';

async function createStore() {
  const { store } = await createTestShop();
  const rows = [
    ['anil', 100_00, '2026-04-01'],
    ['Baban', 900_00, '2026-12-01'],
    ['Chaya', -50_00, '2026-06-01'],
    ['Vijay', 500_00, '2026-08-01'],
  ] as const;
  await store.save(() =>
    rows.flatMap(([name, paise, date]) => {
      const customer = buildCustomer({ name, phone: null, village: null });
      return [customer, buildOpeningBalance(customer, paise, date)];
    })
  );
  return store;
}

test.each([
  ['all', 'name', ['anil', 'Baban', 'Chaya', 'Ramesh Patil', 'Vijay']],
  ['all', 'amount', ['Baban', 'Vijay', 'anil', 'Chaya', 'Ramesh Patil']],
  ['all', 'oldestDue', ['anil', 'Vijay', 'Baban', 'Chaya', 'Ramesh Patil']],
  ['due', 'name', ['anil', 'Baban', 'Vijay']],
  ['advance', 'amount', ['Chaya']],
] as const)('lists %s by %s', async (filter, order, expectedNames) => {
  const customers = listCustomers(await createStore(), filter, order);

  expect(customers.map((customer) => customer.name)).toEqual(expectedNames);
});

test.each(['पाटील', 'शिरूर', '0011'])('query %s finds Ramesh Patil of Shirur', async (query) => {
  const customers = listActiveCustomers(await createStore());

  expect(searchCustomers(customers, query)).toMatchObject([{ name: 'Ramesh Patil' }]);
});
