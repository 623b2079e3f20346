import {
  buildBillCancellation,
  buildOpeningBalance,
  createTestAccount,
} from '../../../../dev/factories';
import { buildTimeline, cancelBill, formatTimelineTitle, voidPayment, type Account } from '../core';

function listRows(account: Account) {
  return buildTimeline(account).map((item) => [
    formatTimelineTitle(item, 'en'),
    item.changePaise,
    item.balancePaise,
  ]);
}

test('a back-dated payment is listed at its date', async () => {
  const { readAccount, addPayment } = await createTestAccount();
  await addPayment(100_00, { date: '2026-05-02', mode: 'upi' });

  expect(listRows(await readAccount())).toEqual([
    ['Bill KK-O-001', 500_00, 500_00],
    ['Payment · UPI', -100_00, 400_00],
    ['Bill KK-O-002', 300_00, 700_00],
  ]);
});

test('the opening balance comes first, dated no later than the first entry', async () => {
  const { store, customer, readAccount } = await createTestAccount();
  await store.save(() => [buildOpeningBalance(customer, -50_00, '2027-01-11')]);

  expect(buildTimeline(await readAccount())[0]).toMatchObject({
    entry: { type: 'opening', date: '2026-05-01' },
    balancePaise: -50_00,
  });
});

test('a correction reverses its target, which stays listed', async () => {
  const { store, firstBill, readAccount, addPayment } = await createTestAccount();
  await cancelBill(store, firstBill, 'Wrong product');
  await voidPayment(store, await addPayment(100_00), 'Mistyped');

  expect(listRows(await readAccount())).toEqual([
    ['Bill KK-O-001', 500_00, 500_00],
    ['Bill KK-O-002', 300_00, 800_00],
    ['KK-O-001 cancelled', -500_00, 300_00],
    ['Payment · Cash', -100_00, 200_00],
    ['Payment voided', 100_00, 300_00],
  ]);
});

test('a bill that two devices cancelled lists one cancellation', async () => {
  const { store, firstBill, readAccount } = await createTestAccount();
  await store.save(() => [buildBillCancellation(firstBill), buildBillCancellation(firstBill)]);

  expect(buildTimeline(await readAccount()).filter((item) => item.target)).toHaveLength(1);
});
