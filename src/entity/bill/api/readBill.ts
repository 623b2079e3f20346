import type {
  BillCancellationRecord,
  BillRecord,
  PaymentRecord,
  RefundRecord,
  SalesReturnRecord,
} from '~/shared/api';
import {
  filterRecordsByType,
  readRelatedRecords,
  type DatabaseReader,
} from '~/shared/storage/core';

import type { BillEntry } from '../model/billStatus';

export type BillKey = Pick<BillRecord, 'id' | 'date'>;

export interface BillDetails extends BillEntry {
  /** The first one, if two devices cancelled the bill. */
  cancellation: BillCancellationRecord | null;
  /** The "paid now" payments, voided ones included. */
  initialPayments: PaymentRecord[];
  returns: SalesReturnRecord[];
  refunds: RefundRecord[];
}

/** Returns the bill with the records that refer to it, oldest first, or null if it is not stored. */
export async function readBill(reader: DatabaseReader, key: BillKey): Promise<BillDetails | null> {
  const records = await readRelatedRecords(reader, key);
  records.sort((left, right) => left.recordedAt - right.recordedAt);
  const [bill] = filterRecordsByType(records, 'bill');
  if (!bill) return null;
  const [cancellation = null] = filterRecordsByType(records, 'billCancellation');
  return {
    bill,
    isCancelled: cancellation !== null,
    cancellation,
    initialPayments: filterRecordsByType(records, 'payment'),
    returns: filterRecordsByType(records, 'salesReturn'),
    refunds: filterRecordsByType(records, 'refund'),
  };
}
