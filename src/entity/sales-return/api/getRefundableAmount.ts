import { getBillBalance, type BillEntry } from '~/entity/bill/core';
import type { DatabaseReader } from '~/shared/storage/core';

/** Returns the part of `creditPaise` that was paid: a return first clears its bill's due. */
export function getRefundableAmount(
  reader: DatabaseReader,
  entry: BillEntry,
  creditPaise: number
): number {
  return Math.max(creditPaise - getBillBalance(reader, entry).duePaise, 0);
}
