import { formatCreditNoteNumber } from '~/entity/bill/core';
import { prorateReturn } from '~/entity/sales-return/core';
import type { BillRecord, SalesReturnRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import type { Overrides } from './buildRecords';

/** Builds a return as a device that knows of no earlier one would. Quantities are by line index. */
export function buildSalesReturn(
  bill: RecordInput<BillRecord>,
  quantitiesMilli: readonly number[],
  { sequence = 1, ...overrides }: Overrides<SalesReturnRecord> = {}
): RecordInput<SalesReturnRecord> {
  return {
    type: 'salesReturn',
    id: createId(),
    date: bill.date,
    number: formatCreditNoteNumber('KK', 'O', sequence),
    sequence,
    billId: bill.id,
    billDate: bill.date,
    billType: bill.billType,
    customerId: bill.customerId,
    ...prorateReturn(bill, [], quantitiesMilli),
    ...overrides,
  };
}
