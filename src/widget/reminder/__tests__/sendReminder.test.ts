import { cancelBill } from '~/entity/ledger/core';
import type { Language } from '~/shared/i18n/core';

import { buildBillWithTotal, createTestAccount } from '../../../../dev/factories';
import { readReminderDates } from '../api/reminderDates';
import { sendReminder } from '../api/sendReminder';

type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

function createServices() {
  return {
    links: { openWhatsAppChat: jest.fn(), openDialer: jest.fn(), openAppSettings: jest.fn() },
  };
}

async function captureReminder({ store, customerId }: TestAccount, language: Language = 'en') {
  const services = createServices();
  await sendReminder(store, services, customerId, language);
  return services.links.openWhatsAppChat.mock.calls[0][1];
}

test('names the shop, the outstanding, each open bill and the UPI ID', async () => {
  const account = await createTestAccount();
  await account.store.save(() => [{ ...account.shop, upiId: 'kisan@okbank' }]);
  await account.addPayment(100_00);

  expect((await captureReminder(account)).split('\n')).toEqual([
    'Namaskar Ramesh Patil,',
    'Your outstanding at Kisan Krushi Kendra is ₹700.',
    '',
    'Bill KK-O-001 (1 May 2026): ₹400',
    'Bill KK-O-002 (3 May 2026): ₹300',
    '',
    'You can pay by UPI to kisan@okbank',
    'Please pay soon. Thank you.',
  ]);
});

test.each([
  ['mr', 'येथे आपली ₹800 बाकी आहे'],
  ['hi', 'में आपका ₹800 बकाया है'],
] as const)('is written in language %s', async (language, expectedText) => {
  expect(await captureReminder(await createTestAccount(), language)).toContain(expectedText);
});

test('subtracts money that a cancellation left unallocated', async () => {
  const account = await createTestAccount();
  await account.addPayment(100_00);
  await cancelBill(account.store, account.firstBill, 'Wrong product');

  expect(await captureReminder(account)).toContain('Less already paid: ₹100');
});

test('sums the bills after the eighth in one line', async () => {
  const account = await createTestAccount();
  await account.store.save(() =>
    Array.from({ length: 9 }, (_, index) =>
      buildBillWithTotal(account, 10_00, { sequence: index + 3 })
    )
  );

  expect(await captureReminder(account)).toContain('3 more bills: ₹30');
});

test('the reminder date survives a restart', async () => {
  const account = await createTestAccount();
  await captureReminder(account);

  const dates = await readReminderDates(await account.reopenStore());

  expect(dates).toEqual(new Map([[account.customerId, '2027-01-11']]));
});

test('no date is recorded when the chat fails to open', async () => {
  const { store, customerId } = await createTestAccount();
  const services = createServices();
  services.links.openWhatsAppChat.mockRejectedValue(new Error('No activity'));

  await expect(sendReminder(store, services, customerId, 'en')).rejects.toThrow('No activity');
  expect((await readReminderDates(store)).size).toBe(0);
});
