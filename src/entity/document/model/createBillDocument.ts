import { billMessages, getBillTitle } from '~/entity/bill/core';
import { html, type Html, type PrintableDocument } from '~/shared/document/core';

import { createDocumentText, type DocumentText } from './createDocumentText';
import { layOutSaleDocument } from './layOutSaleDocument';
import type { PrintOptions } from './PrintOptions';
import { renderAmountRow } from './renderAmountRow';
import { renderPaymentCode } from './renderPaymentCode';
import type { PrintedBill } from './PrintedSale';

/** CGST Rule 5(1)(f) prescribes these words, so they are not translated. */
const COMPOSITION_NOTICE = 'Composition taxable person, not eligible to collect tax on supplies';

export interface BillSettlement {
  /** What is due on the bill now. */
  duePaise: number;
  hasReturns: boolean;
  cancellationDate: string | null;
  /** The customer's balance at the sale, negative for an advance. Null on a walk-in bill. */
  account: { previousPaise: number; afterSalePaise: number } | null;
}

function renderAccount({ date }: PrintedBill, { account }: BillSettlement, text: DocumentText) {
  if (!account) return null;
  const { t, translateBill, formatDayMonth } = text;
  const { previousPaise, afterSalePaise } = account;
  const previousLabel = previousPaise < 0 ? t('previousAdvance') : translateBill('previousBalance');
  const afterSaleLabel = t(afterSalePaise < 0 ? 'advanceOnDate' : 'balanceOnDate', {
    date: formatDayMonth(date),
  });
  return [
    renderAmountRow(previousLabel, Math.abs(previousPaise), 'secondary'),
    previousPaise !== 0 && renderAmountRow(afterSaleLabel, Math.abs(afterSalePaise), 'secondary'),
  ];
}

function renderSettlement(bill: PrintedBill, settlement: BillSettlement, text: DocumentText): Html {
  const { duePaise, hasReturns } = settlement;
  return html`${[
    renderAmountRow(text.t(hasReturns ? 'paidOrReturned' : 'paid'), bill.totalPaise - duePaise),
    renderAmountRow(text.t('due'), duePaise, duePaise > 0 ? 'due' : 'plain'),
    renderAccount(bill, settlement, text),
  ]}`;
}

export function createBillDocument(
  bill: PrintedBill,
  settlement: BillSettlement,
  options: PrintOptions
): PrintableDocument {
  const text = createDocumentText(options.language);
  const { duePaise, cancellationDate } = settlement;
  const titleKey = getBillTitle(bill);
  const sale = {
    ...bill,
    title: text.translateBill(titleKey),
    englishTitle: billMessages.en[titleKey],
    notice: bill.seller.isComposition ? COMPOSITION_NOTICE : null,
    cancellationDate,
    settlement: cancellationDate ? null : renderSettlement(bill, settlement, text),
    paymentCode: renderPaymentCode(bill.seller, { amountPaise: duePaise, note: bill.number }, text),
  };
  return layOutSaleDocument(sale, options, text);
}
