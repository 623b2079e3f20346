import { formatCreditNoteNumber } from '~/entity/bill/core';
import { prorateReturn } from '~/entity/sales-return/core';
import type { BillRecord, SalesReturnRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

import type { Overrides } from './buildRecords';

type ReturnOptions = Overrides<SalesReturnRecord> & { deviceLetter?: string };

/** Builds a return that ignores earlier returns on `bill`. `quantitiesMilli` is by line index. */
export function buildSalesReturn(
  bill: RecordInput<BillRecord>,
  quantitiesMilli: readonly number[],
  { sequence = 1, deviceLetter = 'O', ...overrides }: ReturnOptions = {}
): RecordInput<SalesReturnRecord> {
  return {
    type: 'salesReturn',
    id: createId(),
    date: bill.date,
    number: formatCreditNoteNumber('KK', deviceLetter, sequence),
    sequence,
    billId: bill.id,
    billDate: bill.date,
    billType: bill.billType,
    customerId: bill.customerId,
    ...prorateReturn(bill, [], quantitiesMilli),
    ...overrides,
  };
}

export function buildFirstLineReturn(
  bill: RecordInput<BillRecord>,
  options?: ReturnOptions
): RecordInput<SalesReturnRecord> {
  return buildSalesReturn(bill, [bill.lines[0]?.quantityMilli ?? 0], options);
}
