import { listActiveCustomers } from '~/entity/customer/core';

import { createTestShop } from '../../../../dev/factories';
import { importContacts } from '../api/importContacts';
import { parseContacts } from '../model/parseContacts';

function createContacts(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Contact ${index}`,
    phone: `+91${9_100_000_000 + index}`,
  }));
}

test('normalises numbers and lists each once', () => {
  const { contacts } = parseContacts([
    { id: '1', name: 'Sunita', phoneNumbers: ['090000 00102', '+91-90000-00102', '9000000103'] },
    { id: '2', name: 'Sunita (old)', phoneNumbers: ['9000000103'] },
  ]);

  expect(contacts).toEqual([
    { name: 'Sunita', phone: '+919000000102' },
    { name: 'Sunita', phone: '+919000000103' },
  ]);
});

test('counts the contacts without an Indian mobile number', () => {
  const contactList = parseContacts([
    { id: '1', name: 'Helpline', phoneNumbers: ['198', '+1 202 555 0100'] },
    { id: '2', name: 'Office', phoneNumbers: [] },
  ]);

  expect(contactList).toEqual({ contacts: [], invalidCount: 2 });
});

test.each([
  [' ', '90000 00102'],
  [`${'a'.repeat(119)}🌾`, 'a'.repeat(119)],
])('gives a valid name for %j', (name, expectedName) => {
  const { contacts } = parseContacts([{ id: '1', name, phoneNumbers: ['9000000102'] }]);

  expect(contacts[0]?.name).toBe(expectedName);
});

test('skips a number that is already stored', async () => {
  const { store } = await createTestShop();
  const contacts = [{ name: 'Patil', phone: '+919000000011' }, ...createContacts(1)];

  expect(await importContacts(store, contacts)).toBe(1);
  expect(listActiveCustomers(store)).toMatchObject([
    { name: 'Contact 0' },
    { name: 'Ramesh Patil' },
  ]);
});

test('an aborted import can be repeated without duplicates', async () => {
  const { store, reopenStore } = await createTestShop();
  const contacts = createContacts(5000);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  expect(await importContacts(store, contacts, options)).toBe(250);

  await importContacts(store, contacts);

  expect(listActiveCustomers(await reopenStore())).toHaveLength(5001);
});
