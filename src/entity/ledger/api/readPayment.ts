import type { PaymentRecord } from '~/shared/api';
import {
  filterRecordsByType,
  readRelatedRecords,
  type DatabaseReader,
} from '~/shared/storage/core';

export type PaymentKey = Pick<PaymentRecord, 'id' | 'date'>;

/** Returns the payment, and the void that revokes it if there is one. */
export async function readPayment(reader: DatabaseReader, key: PaymentKey) {
  const records = await readRelatedRecords(reader, key);
  const payment = filterRecordsByType(records, 'payment')[0];
  if (!payment) throw new Error(`No payment has id ${key.id} and date ${key.date}`);
  return { payment, paymentVoid: filterRecordsByType(records, 'paymentVoid')[0] };
}
