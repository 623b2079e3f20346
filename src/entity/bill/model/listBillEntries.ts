import { compareStrings } from '~/shared/lib';
import { filterRecordsByType, type HistoryDay } from '~/shared/storage/core';

import type { BillEntry } from './billStatus';

/** Returns the bills of one day, newest first. */
export function listBillEntries({ records, revokedIds }: HistoryDay): BillEntry[] {
  return filterRecordsByType(records, 'bill')
    .sort((left, right) => right.recordedAt - left.recordedAt || compareStrings(right.id, left.id))
    .map((bill) => ({ bill, isCancelled: revokedIds.has(bill.id) }));
}
