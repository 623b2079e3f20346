import type { RefundRecord } from '~/shared/api';
import { assertOwner, createId } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { readRefundablePaise, type RefundSource } from './readRefundablePaise';

/** Saves a refund of unallocated credit. Rejects when `amountPaise` exceeds that credit. */
export async function saveRefund(
  store: ShopStore,
  source: RefundSource,
  { amountPaise, mode }: Pick<RefundRecord, 'amountPaise' | 'mode'>
): Promise<void> {
  assertOwner(store, 'save a refund');
  await store.save(async () => {
    const refundablePaise = await readRefundablePaise(store, source);
    if (amountPaise > refundablePaise) {
      throw new RangeError(`amountPaise ${amountPaise} exceeds refundablePaise ${refundablePaise}`);
    }
    const { customerId, bill } = source;
    const target = { customerId, billId: bill?.id ?? null, billDate: bill?.date ?? null };
    return [
      { type: 'refund', id: createId(), date: store.getToday(), amountPaise, mode, ...target },
    ];
  });
}
