import {
  createReportTable,
  mergeLines,
  type DocumentLine,
  type ReportColumn,
  type SaleDocument,
} from '~/entity/report/core';

import { formatPlaceOfSupply } from './gstLines';
import type { GstTable } from './GstTable';
import { isUnreportedBill } from './isUnreportedBill';

interface RegisterRow extends SaleDocument {
  /** The merged lines of one rate; null in the single row of a cancelled document. */
  line: DocumentLine | null;
}

/** The round-off is in the first row of a document only, so that every column can be summed. */
function listRows(saleDocument: SaleDocument): RegisterRow[] {
  if (saleDocument.isCancelled) return [{ ...saleDocument, line: null, roundOffPaise: 0 }];
  return mergeLines(saleDocument.lines, (line) => line.gstRate).map((line, index) => ({
    ...saleDocument,
    line,
    roundOffPaise: index === 0 ? saleDocument.roundOffPaise : 0,
  }));
}

function formatDocumentType({ record, bill }: RegisterRow): string {
  const billType = bill.billType === 'GST' ? 'GST' : 'Non-GST';
  return `${billType} ${record.type === 'bill' ? 'bill' : 'credit note'}`;
}

function formatNote({ record, bill, isCancelled }: RegisterRow): string | null {
  const notes = [
    isCancelled && 'Cancelled',
    record.type === 'salesReturn' && `Against ${bill.number}`,
    isUnreportedBill(bill) && 'REVIEW: no GST charged',
  ];
  return notes.filter(Boolean).join('. ') || null;
}

const columns: ReportColumn<RegisterRow>[] = [
  { header: 'Number', kind: 'text', getValue: ({ record }) => record.number },
  { header: 'Date', kind: 'date', getValue: ({ record }) => record.date },
  { header: 'Type', kind: 'text', getValue: formatDocumentType },
  { header: 'Customer', kind: 'text', getValue: ({ bill }) => bill.buyer?.name ?? 'Walk-in' },
  { header: 'GSTIN', kind: 'text', getValue: ({ bill }) => bill.buyer?.gstin ?? null },
  { header: 'Place Of Supply', kind: 'text', getValue: ({ bill }) => formatPlaceOfSupply(bill) },
  {
    header: 'Rate',
    kind: 'number',
    getValue: ({ bill, line }) => (line && bill.billType === 'GST' ? line.gstRate : null),
  },
  { header: 'Taxable Value', kind: 'amount', getValue: ({ line }) => line?.taxablePaise ?? 0 },
  { header: 'CGST', kind: 'amount', getValue: ({ line }) => line?.cgstPaise ?? 0 },
  { header: 'SGST', kind: 'amount', getValue: ({ line }) => line?.sgstPaise ?? 0 },
  { header: 'IGST', kind: 'amount', getValue: ({ line }) => line?.igstPaise ?? 0 },
  { header: 'Round Off', kind: 'amount', getValue: ({ roundOffPaise }) => roundOffPaise },
  {
    header: 'Total',
    kind: 'amount',
    getValue: ({ line, roundOffPaise }) => (line?.amountPaise ?? 0) + roundOffPaise,
  },
  { header: 'Note', kind: 'text', getValue: formatNote },
];

/** Returns every bill and credit note, a row for each rate. Credit notes are negative. */
export function createSalesRegister(documents: readonly SaleDocument[]): GstTable {
  return createReportTable('sales-register', documents.flatMap(listRows), columns);
}
