import { getBillBalance, type BillDetails } from '~/entity/bill/core';
import { sumItems } from '~/shared/lib';
import type { DatabaseReader } from '~/shared/storage/core';

/** Returns the part of `creditPaise` that was paid: a return first clears its bill's due. */
export function getRefundableAmount(
  reader: DatabaseReader,
  details: BillDetails,
  creditPaise: number
): number {
  // The lines of a bill that was rounded down are worth more than its total.
  const unreturnedPaise =
    details.bill.totalPaise - sumItems(details.returns, ({ totalPaise }) => totalPaise);
  const { duePaise } = getBillBalance(reader, details);
  return Math.max(Math.min(creditPaise, unreturnedPaise) - duePaise, 0);
}
