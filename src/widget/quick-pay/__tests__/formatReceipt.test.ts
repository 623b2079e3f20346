import { readPayment } from '~/entity/ledger/core';
import type { Language } from '~/shared/i18n/core';

import { createTestAccount } from '../../../../dev/factories';
import { formatReceipt } from '../model/formatReceipt';

async function createReceipt(amountPaise: number, language: Language = 'en') {
  const { store, customer, addPayment, readAccount } = await createTestAccount();
  const key = await addPayment(amountPaise, { mode: 'upi', upiReference: '402112345678' });
  const { payment } = await readPayment(store, key);
  const shop = { ...store.shop, upiId: 'kisan@okbank' };
  const account = await readAccount();
  return formatReceipt({ shop, customerName: customer.name, payment, account }, language);
}

test('names the shop, the amount, the bills, the outstanding and the UPI ID', async () => {
  expect((await createReceipt(600_00)).split('\n')).toEqual([
    'Receipt from Kisan Krushi Kendra',
    '',
    'Namaskar Ramesh Patil,',
    'We received ₹600 (UPI) on 11 Jan 2027.',
    'UPI reference: 402112345678',
    'Bill KK-O-001: ₹500',
    'Bill KK-O-002: ₹100',
    '',
    'Outstanding now: ₹200',
    'Our UPI ID: kisan@okbank',
    'Thank you.',
  ]);
});

test('states an overpayment as an advance', async () => {
  expect(await createReceipt(1000_00)).toContain('Your advance with us: ₹200');
});

test.each([
  ['mr', 'आता बाकी: ₹200'],
  ['hi', 'अब बकाया: ₹200'],
] as const)('is written in language %s', async (language, expectedText) => {
  expect(await createReceipt(600_00, language)).toContain(expectedText);
});
