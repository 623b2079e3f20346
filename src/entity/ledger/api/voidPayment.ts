import type { PaymentRecord } from '~/shared/api';
import { assertOwner, createId, getLaterDate } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { readIsRevoked } from './readIsRevoked';

/** Voids `payment`, which reopens the debits that it paid. A repeat has no effect. */
export async function voidPayment(
  store: ShopStore,
  payment: Pick<PaymentRecord, 'id' | 'date'> & { customerId: string },
  reason: string
): Promise<void> {
  assertOwner(store, 'void a payment');
  await store.save(async () => {
    if (await readIsRevoked(store, payment)) return [];
    const { id: paymentId, date: paymentDate, customerId } = payment;
    const target = { paymentId, paymentDate, customerId };
    const date = getLaterDate(store.getToday(), paymentDate);
    return [{ type: 'paymentVoid', id: createId(), date, reason, ...target }];
  });
}
