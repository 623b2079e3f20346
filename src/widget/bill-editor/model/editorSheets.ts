import type { BillIssue } from '~/entity/bill-draft/core';

export type SheetName = 'customer' | 'product' | 'discount' | 'buyerDetails' | 'payment';

/** The sheet in which the user corrects an issue. */
export const SHEETS_BY_ISSUE: Partial<Record<BillIssue, SheetName>> = {
  discountTooLarge: 'discount',
  overpaid: 'payment',
  walkInUnpaid: 'customer',
  missingBuyerDetails: 'buyerDetails',
};
