import type { BillLine, SalesReturnLine, SalesReturnRecord } from '~/shared/api';
import type { PrintableDocument } from '~/shared/document/core';
import { scaleInteger } from '~/shared/lib';

import { messages } from '../locales';
import { createDocumentText } from './createDocumentText';
import { layOutSaleDocument } from './layOutSaleDocument';
import type { PrintOptions } from './PrintOptions';
import type { PrintedBill } from './PrintedSale';

interface CreditNote {
  salesReturn: Pick<
    SalesReturnRecord,
    'number' | 'date' | 'lines' | 'roundOffPaise' | 'totalPaise'
  >;
  bill: PrintedBill;
  /** Cancelling a bill cancels its credit notes too. */
  cancellationDate: string | null;
}

function createCreditedLine(bill: PrintedBill, returnLine: SalesReturnLine): BillLine {
  const billLine = bill.lines[returnLine.lineIndex];
  if (!billLine)
    throw new Error(`Bill ${bill.number} has no line at lineIndex ${returnLine.lineIndex}`);
  const discountPaise = scaleInteger(
    billLine.discountPaise,
    returnLine.quantityMilli,
    billLine.quantityMilli
  );
  return { ...billLine, ...returnLine, discountPaise };
}

export function createCreditNoteDocument(
  { salesReturn, bill, cancellationDate }: CreditNote,
  options: PrintOptions
): PrintableDocument {
  const text = createDocumentText(options.language);
  const sale = {
    ...bill,
    ...salesReturn,
    lines: salesReturn.lines.map((line) => createCreditedLine(bill, line)),
    title: text.t('creditNote'),
    englishTitle: messages.en.creditNote,
    notice: text.t('originalBill', { number: bill.number, date: text.formatDate(bill.date) }),
    cancellationDate,
    settlement: null,
    paymentCode: null,
  };
  return layOutSaleDocument(sale, options, text);
}
