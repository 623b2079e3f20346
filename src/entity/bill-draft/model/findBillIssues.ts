import type { BillTotals, Sale } from '~/entity/bill/core';
import {
  MAX_AMOUNT_PAISE,
  MAX_BILL_LINE_COUNT,
  PAISE_PER_RUPEE,
  type CalendarDate,
} from '~/shared/lib';

import type { BillDraft } from './BillDraft';

/** CGST Rule 46: from this value an invoice names an unregistered buyer and the address. */
export const BUYER_DETAILS_THRESHOLD_PAISE = 50_000 * PAISE_PER_RUPEE;

interface BillFacts {
  draft: BillDraft;
  sale: Sale;
  totals: BillTotals;
  grossPaise: number;
  paidPaise: number;
  isWalkIn: boolean;
  isOwner: boolean;
  today: CalendarDate;
}

function lacksBuyerDetails({ sale: { billType, buyer }, totals }: BillFacts): boolean {
  if (billType !== 'GST') return false;
  if (buyer?.gstin) return buyer.address === null;
  // A farmer's village serves as the address.
  return totals.totalPaise >= BUYER_DETAILS_THRESHOLD_PAISE && !(buyer?.address ?? buyer?.village);
}

/** Each predicate is true when its rule is broken. Issues are reported in this order. */
const ISSUE_PREDICATES = {
  noLines: ({ sale }) => sale.lines.length === 0,
  tooManyLines: ({ sale }) => sale.lines.length > MAX_BILL_LINE_COUNT,
  compositionShop: ({ sale }) => sale.billType === 'GST' && sale.shop.isComposition,
  missingGstin: ({ sale }) =>
    sale.billType === 'GST' && !sale.shop.isComposition && sale.shop.gstin === null,
  futureDate: ({ draft, today }) => draft.date !== null && draft.date > today,
  backDatedByStaff: ({ draft, today, isOwner }) =>
    draft.date !== null && draft.date < today && !isOwner,
  discountTooLarge: ({ draft, grossPaise }) => draft.discountPaise > grossPaise,
  totalTooLarge: ({ totals }) => totals.totalPaise - totals.roundOffPaise > MAX_AMOUNT_PAISE,
  overpaid: ({ paidPaise, totals }) => paidPaise > totals.totalPaise,
  walkInUnpaid: ({ isWalkIn, paidPaise, totals }) => isWalkIn && paidPaise < totals.totalPaise,
  missingBuyerDetails: lacksBuyerDetails,
} satisfies Record<string, (facts: BillFacts) => boolean>;

export type BillIssue = keyof typeof ISSUE_PREDICATES;

export function findBillIssues(facts: BillFacts): BillIssue[] {
  const issues = Object.keys(ISSUE_PREDICATES) as BillIssue[];
  return issues.filter((issue) => ISSUE_PREDICATES[issue](facts));
}
