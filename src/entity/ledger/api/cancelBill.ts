import type { BillRecord } from '~/shared/api';
import { assertOwner, createId, getLaterDate } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { readIsRevoked } from './readIsRevoked';

/** Cancels `bill`, which restores its stock and frees its payments. A repeat has no effect. */
export async function cancelBill(
  store: ShopStore,
  bill: Pick<BillRecord, 'id' | 'date' | 'customerId'>,
  reason: string
): Promise<void> {
  assertOwner(store, 'cancel a bill');
  await store.save(async () => {
    if (await readIsRevoked(store, bill)) return [];
    const target = { billId: bill.id, billDate: bill.date, customerId: bill.customerId };
    const date = getLaterDate(store.getToday(), bill.date);
    return [{ type: 'billCancellation', id: createId(), date, reason, ...target }];
  });
}
