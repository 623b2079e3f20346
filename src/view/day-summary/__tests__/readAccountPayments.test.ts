import { voidPayment } from '~/entity/ledger/core';

import {
  buildBill,
  buildInitialPayment,
  buildPayment,
  createTestShop,
} from '../../../../dev/factories';
import { readAccountPayments } from '../api/readAccountPayments';

it('excludes payments made at a sale and voided payments', async () => {
  const { store, shop, customer, product, batch } = await createTestShop();
  const bill = buildBill({ shop, customer, lines: [{ product, batch }] });
  const payment = buildPayment({ customerId: customer.id, amountPaise: 5000 });
  const voidedPayment = buildPayment({ customerId: customer.id, amountPaise: 5000 });
  await store.save(() => [bill, buildInitialPayment(bill), payment, voidedPayment]);
  await voidPayment(store, voidedPayment, 'Entered twice');

  expect(await readAccountPayments(store, payment.date)).toMatchObject([{ id: payment.id }]);
});
