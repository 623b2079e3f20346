import type { BillRecord } from '~/shared/api';
import { readRelatedRecords, type DatabaseReader } from '~/shared/storage/core';

import { computeLedger, sumRemainingPaise, type Ledger } from '../model/computeLedger';
import { createLedgerEntry, isLedgerRecord } from '../model/LedgerEntry';
import { readAccount } from './readAccount';

export interface RefundSource {
  /** Null for a walk-in bill, which `bill` then identifies. */
  customerId: string | null;
  bill?: Pick<BillRecord, 'id' | 'date'>;
}

/** Returns the unallocated credit of the customer, or of the walk-in bill. */
export async function readRefundablePaise(
  reader: DatabaseReader,
  source: RefundSource
): Promise<number> {
  return sumRemainingPaise((await readLedger(reader, source)).openCredits);
}

async function readLedger(
  reader: DatabaseReader,
  { customerId, bill }: RefundSource
): Promise<Ledger> {
  if (customerId !== null) return (await readAccount(reader, customerId)).ledger;
  if (!bill) throw new Error('bill is required when customerId is null');
  const records = await readRelatedRecords(reader, bill);
  return computeLedger(undefined, records.filter(isLedgerRecord).map(createLedgerEntry));
}
