import { canIssueGstBill } from '~/entity/bill/core';
import type { BillRecord } from '~/shared/api';

/** Whether a shop that must charge GST issued `bill` without it. */
export function isUnreportedBill({ billType, seller }: BillRecord): boolean {
  return billType === 'NON_GST' && canIssueGstBill(seller);
}
