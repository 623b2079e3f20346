import type { BillLine, BillRecord, SalesReturnRecord } from '~/shared/api';
import { compareStrings } from '~/shared/lib';

export type DocumentLine = Omit<BillLine, 'discountPaise'>;

/** A bill or a credit note in one form. A credit note's quantities and amounts are negative. */
export interface SaleDocument {
  record: BillRecord | SalesReturnRecord;
  /** The record itself, or the bill that the credit note refers to. */
  bill: BillRecord;
  isCancelled: boolean;
  lines: readonly DocumentLine[];
  roundOffPaise: number;
  totalPaise: number;
}

/** Unlike the unary minus, never returns -0. */
export function negateAmount(amount: number): number {
  return 0 - amount;
}

export function convertBill(bill: BillRecord, isCancelled: boolean): SaleDocument {
  const { lines, roundOffPaise, totalPaise } = bill;
  return { record: bill, bill, isCancelled, lines, roundOffPaise, totalPaise };
}

export function convertSalesReturn(
  record: SalesReturnRecord,
  bill: BillRecord,
  isCancelled: boolean
): SaleDocument {
  const lines = record.lines.map((line) => {
    const billLine = bill.lines[line.lineIndex];
    if (!billLine) throw new Error(`Bill ${bill.id} has no line at lineIndex ${line.lineIndex}`);
    return {
      ...billLine,
      quantityMilli: negateAmount(line.quantityMilli),
      taxablePaise: negateAmount(line.taxablePaise),
      cgstPaise: negateAmount(line.cgstPaise),
      sgstPaise: negateAmount(line.sgstPaise),
      igstPaise: negateAmount(line.igstPaise),
      amountPaise: negateAmount(line.amountPaise),
    };
  });
  const roundOffPaise = negateAmount(record.roundOffPaise);
  const totalPaise = negateAmount(record.totalPaise);
  return { record, bill, isCancelled, lines, roundOffPaise, totalPaise };
}

export function compareDocuments({ record: left }: SaleDocument, { record: right }: SaleDocument) {
  return (
    compareStrings(left.date, right.date) ||
    left.recordedAt - right.recordedAt ||
    compareStrings(left.id, right.id)
  );
}
