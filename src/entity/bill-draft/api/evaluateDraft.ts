import { computeSaleTotals, sumGross, type BillTotals, type Sale } from '~/entity/bill/core';
import { getOutstanding } from '~/entity/ledger/core';
import { getBatchStock } from '~/entity/product/core';
import type { CustomerRecord } from '~/shared/api';
import { parseAmount, parseQuantity } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import type { BillDraft, DraftLine } from '../model/BillDraft';
import { findBillIssues, type BillIssue } from '../model/findBillIssues';
import { findLineIssues, type LineIssue, type ParsedLine } from '../model/findLineIssues';
import { resolveBuyer } from '../model/resolveBuyer';
import { splitPayment, type PaiseByMode } from '../model/splitPayment';

export interface DraftEvaluation {
  /** A line with invalid text counts as zero. */
  sale: Sale;
  totals: BillTotals;
  customer: CustomerRecord | null;
  linesById: Map<string, ParsedLine>;
  /** The sum of quantity times rate, which is the largest possible discount. */
  grossPaise: number;
  paiseByMode: PaiseByMode;
  previousBalancePaise: number;
  /** The part of the bill that the customer's advance pays. */
  advanceUsedPaise: number;
  duePaise: number;
  lineIssues: Map<string, LineIssue>;
  billIssues: BillIssue[];
}

function parseLine(store: ShopStore, line: DraftLine): ParsedLine {
  const product = store.catalogue.product.get(line.productId);
  const batch = store.catalogue.batch.get(line.batchId);
  if (!product || !batch) {
    throw new Error(`Product ${line.productId} or batch ${line.batchId} is not in the catalogue`);
  }
  return {
    id: line.id,
    product,
    batch,
    stockMilli: getBatchStock(store, batch.id),
    quantityMilli: parseQuantity(line.quantityText),
    ratePaise: parseAmount(line.rateText),
  };
}

/** Computes the totals and the issues of `draft` from in-memory tables only. */
export function evaluateDraft(store: ShopStore, draft: BillDraft): DraftEvaluation {
  const { shop, isOwner } = store;
  const today = store.getToday();
  const customer = (draft.customerId && store.catalogue.customer.get(draft.customerId)) || null;
  const lines = draft.lines.map((line) => parseLine(store, line));
  const saleLines = lines.map(({ product, batch, quantityMilli, ratePaise }) => ({
    product,
    batch,
    quantityMilli: quantityMilli ?? 0,
    ratePaise: ratePaise ?? 0,
  }));
  const grossPaise = sumGross(saleLines);
  const sale: Sale = {
    shop,
    billType: draft.billType,
    buyer: resolveBuyer(shop, customer, draft.buyerDetails),
    discountPaise: Math.min(draft.discountPaise, grossPaise),
    lines: saleLines,
  };
  const totals = computeSaleTotals(sale);
  const totalledLines = lines.map((line, index) => ({
    ...line,
    amountPaise: totals.lines[index]?.amountPaise ?? 0,
  }));

  const paiseByMode = splitPayment(draft.payment, totals.totalPaise);
  const paidPaise = paiseByMode.cash + paiseByMode.upi;
  const unpaidPaise = Math.max(totals.totalPaise - paidPaise, 0);
  const previousBalancePaise = customer ? getOutstanding(store, customer.id) : 0;
  const advanceUsedPaise = Math.min(Math.max(-previousBalancePaise, 0), unpaidPaise);
  const isWalkIn = customer === null;
  return {
    sale,
    totals,
    customer,
    linesById: new Map(lines.map((line) => [line.id, line])),
    grossPaise,
    paiseByMode,
    previousBalancePaise,
    advanceUsedPaise,
    duePaise: unpaidPaise - advanceUsedPaise,
    lineIssues: findLineIssues(totalledLines, today),
    billIssues: findBillIssues({
      draft,
      sale,
      totals,
      grossPaise,
      paidPaise,
      isWalkIn,
      isOwner,
      today,
    }),
  };
}
