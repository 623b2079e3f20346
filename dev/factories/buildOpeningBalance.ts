import type { OpeningBalanceRecord } from '~/shared/api';
import type { RecordInput } from '~/shared/storage/core';
import { DEFAULT_DATE } from './buildRecords';

export function buildOpeningBalance(
  customer: { id: string },
  amountPaise: number,
  date = DEFAULT_DATE
): RecordInput<OpeningBalanceRecord> {
  return { type: 'openingBalance', id: customer.id, isDeleted: false, amountPaise, date };
}
