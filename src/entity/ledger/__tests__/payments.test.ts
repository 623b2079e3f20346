import { createTestAccount } from '../../../../dev/factories';
import { previewPayment, readPayment, summarizeCredit, voidPayment } from '../core';
import { isCashLimitReached, sumCashReceived } from '../model/cashLimit';

test('a preview fills the oldest bill first', async () => {
  const { store, readAccount } = await createTestAccount();

  const preview = previewPayment(await readAccount(), {
    amountPaise: 600_00,
    date: store.getToday(),
  });

  expect(preview).toMatchObject({
    debits: [
      { debit: { number: 'KK-O-001' }, allocatedPaise: 500_00, duePaise: 0 },
      { debit: { number: 'KK-O-002' }, allocatedPaise: 100_00, duePaise: 200_00 },
    ],
    unallocatedPaise: 0,
    outstandingPaise: 200_00,
  });
});

test.each([1, 600_00, 800_00, 950_50])(
  'saving %d paise gives the previewed result',
  async (paise) => {
    const { store, readAccount, addPayment } = await createTestAccount();
    const preview = previewPayment(await readAccount(), {
      amountPaise: paise,
      date: store.getToday(),
    });

    const { id } = await addPayment(paise);

    expect(summarizeCredit(await readAccount(), id)).toEqual(preview);
  }
);

test('a cash payment does not keep a UPI reference', async () => {
  const { store, addPayment } = await createTestAccount();

  const key = await addPayment(100_00, { mode: 'cash', upiReference: '4021' });

  expect((await readPayment(store, key)).payment.upiReference).toBeNull();
});

test('the owner can back-date a payment', async () => {
  const { store, addPayment } = await createTestAccount();

  const key = await addPayment(100_00, { date: '2026-05-02' });

  expect((await readPayment(store, key)).payment.date).toBe('2026-05-02');
});

test('staff cannot back-date a payment', async () => {
  const { addPayment } = await createTestAccount('staff');

  await expect(addPayment(100_00, { date: '2026-05-02' })).rejects.toThrow('Only the owner');
});

test('a payment cannot have a future date', async () => {
  const { addPayment } = await createTestAccount();

  await expect(addPayment(100_00, { date: '2027-01-12' })).rejects.toThrow('after today');
});

test('a payment of 0 is refused', async () => {
  const { addPayment } = await createTestAccount();

  await expect(addPayment(0)).rejects.toThrow();
});

test("the day's cash excludes UPI, voided payments and other days", async () => {
  const { store, readAccount, addPayment } = await createTestAccount();
  await addPayment(100_00);
  await addPayment(200_00);
  await addPayment(400_00, { mode: 'upi' });
  await addPayment(800_00, { date: '2027-01-10' });
  await voidPayment(store, await addPayment(1600_00), 'Mistyped');

  expect(sumCashReceived(await readAccount(), store.getToday())).toBe(300_00);
});

test.each([
  [0, 1_99_999_99, false],
  [0, 2_00_000_00, true],
  [1_50_000_00, 50_000_00, true],
  [2_00_000_00, 0, false],
])('cash limit after %d paise with %d more: %s', (receivedPaise, newCashPaise, expected) => {
  expect(isCashLimitReached(receivedPaise, newCashPaise)).toBe(expected);
});
