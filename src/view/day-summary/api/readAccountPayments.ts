import type { PaymentRecord } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import { filterRecordsByType, readHistoryDay, type ShopStore } from '~/shared/storage/core';

/** Returns the payments of `date` that are neither part of a sale nor voided, newest first. */
export async function readAccountPayments(
  store: ShopStore,
  date: CalendarDate
): Promise<PaymentRecord[]> {
  const { records, revokedIds } = await readHistoryDay(store, date);
  return filterRecordsByType(records, 'payment')
    .filter(({ id, billId }) => billId === null && !revokedIds.has(id))
    .sort((left, right) => right.recordedAt - left.recordedAt);
}
