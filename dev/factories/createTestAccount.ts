import { readAccount, savePayment } from '~/entity/ledger/core';
import type { Role } from '~/shared/api';

import { buildBillWithTotal } from './buildBillWithTotal';
import { createTestShop } from './createTestShop';

/** Opens a shop whose customer has bills of ₹500 (1 May) and ₹300 (3 May). */
export async function createTestAccount(role: Role = 'owner') {
  const shop = await createTestShop({ role });
  const { store } = shop;
  const customerId = shop.customer.id;
  const firstBill = buildBillWithTotal(shop, 500_00, { date: '2026-05-01', sequence: 1 });
  const secondBill = buildBillWithTotal(shop, 300_00, { date: '2026-05-03', sequence: 2 });
  await store.save(() => [firstBill, secondBill]);

  async function addPayment(
    amountPaise: number,
    overrides: Partial<Parameters<typeof savePayment>[1]> = {}
  ) {
    const defaults = { mode: 'cash', upiReference: null, date: store.getToday() } as const;
    const payment = { ...defaults, customerId, amountPaise, ...overrides };
    return { ...payment, id: await savePayment(store, payment) };
  }

  const readTestAccount = () => readAccount(store, customerId);
  return { ...shop, customerId, firstBill, secondBill, addPayment, readAccount: readTestAccount };
}
