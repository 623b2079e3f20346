import { formatCreditNoteNumber } from '~/entity/bill/core';
import { zSalesReturnLine, type BillRecord, type SalesReturnRecord } from '~/shared/api';
import type { RecordInput } from '~/shared/storage/core';

/** Builds the return of the whole first line of `bill`. */
export function buildLineReturn(
  bill: RecordInput<BillRecord>,
  identity: Pick<SalesReturnRecord, 'id' | 'date' | 'deviceLetter' | 'sequence'>
): RecordInput<SalesReturnRecord> {
  const { id, date, deviceLetter, sequence } = identity;
  const line = zSalesReturnLine.parse({ ...bill.lines[0], lineIndex: 0 });
  return {
    type: 'salesReturn',
    id,
    date,
    number: formatCreditNoteNumber('KK', deviceLetter, sequence),
    sequence,
    billId: bill.id,
    billDate: bill.date,
    billType: bill.billType,
    customerId: bill.customerId,
    lines: [line],
    roundOffPaise: 0,
    totalPaise: line.amountPaise,
  };
}
