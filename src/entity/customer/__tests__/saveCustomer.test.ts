import { getOutstanding } from '~/entity/ledger/core';

import { buildOpeningBalance, buildPayment, createTestShop } from '../../../../dev/factories';
import { findCustomer } from '../api/findCustomer';
import { restoreCustomer } from '../api/restoreCustomer';
import { listActiveCustomers, listArchivedCustomers, removeCustomer, saveCustomer } from '../core';

test.each([1500_00, -200_00])('an opening balance of %d becomes the outstanding', async (paise) => {
  const { store } = await createTestShop();

  const id = await saveCustomer(store, { name: 'Sunita' }, { openingBalancePaise: paise });

  expect(getOutstanding(store, id)).toBe(paise);
});

test('editing the village does not write the opening balance', async () => {
  const { store, customer } = await createTestShop();

  await saveCustomer(store, { name: customer.name, village: 'Daund' }, { id: customer.id });

  expect(store.outbox.listUnsentRecords()).toMatchObject([{ record: { village: 'Daund' } }]);
});

test('correcting the opening balance does not write the customer', async () => {
  const { store, customer } = await createTestShop();

  await saveCustomer(store, { name: customer.name }, { id: customer.id, openingBalancePaise: 900 });

  expect(store.outbox.listUnsentRecords()).toMatchObject([{ record: { amountPaise: 900 } }]);
});

test('staff can add a customer', async () => {
  const { store } = await createTestShop({ role: 'staff' });

  const id = await saveCustomer(store, { name: 'Sunita' });

  expect(findCustomer(store, id)?.name).toBe('Sunita');
});

test('staff cannot set an opening balance, edit, remove or restore', async () => {
  const { store, customer } = await createTestShop({ role: 'staff' });
  const { id } = customer;
  const details = { name: 'Sunita' };

  await expect(saveCustomer(store, details, { openingBalancePaise: 1 })).rejects.toThrow('owner');
  await expect(saveCustomer(store, details, { id })).rejects.toThrow('owner');
  await expect(removeCustomer(store, id)).rejects.toThrow('owner');
  await expect(restoreCustomer(store, id)).rejects.toThrow('owner');
});

test('removing a customer without history erases the customer', async () => {
  const { store, customer } = await createTestShop();

  await removeCustomer(store, customer.id);

  expect(findCustomer(store, customer.id)).toBeUndefined();
  expect(listArchivedCustomers(store)).toEqual([]);
});

test('removing a customer with dues archives the customer', async () => {
  const { store, customer } = await createTestShop();
  await store.save(() => [buildOpeningBalance(customer, 500_00)]);

  await removeCustomer(store, customer.id);

  expect(listActiveCustomers(store)).toEqual([]);
  expect(listArchivedCustomers(store)).toMatchObject([{ id: customer.id, isDeleted: false }]);
});

test('a deleted customer whom an offline device used is archived and can be restored', async () => {
  const { store, customer } = await createTestShop();
  await removeCustomer(store, customer.id);
  await store.save(() => [buildPayment({ customerId: customer.id, amountPaise: 100 })]);
  expect(listArchivedCustomers(store)).toMatchObject([{ id: customer.id }]);

  await restoreCustomer(store, customer.id);

  expect(listActiveCustomers(store)).toMatchObject([{ id: customer.id }]);
});
