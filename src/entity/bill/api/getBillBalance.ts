import { balanceTable } from '~/entity/ledger/core';
import type { DatabaseReader } from '~/shared/storage/core';

import { computeBillBalance, type BillBalance, type BillEntry } from '../model/billStatus';

/** Reads the in-memory balance table only. A walk-in bill is always paid in full. */
export function getBillBalance(reader: DatabaseReader, entry: BillEntry): BillBalance {
  const { id, customerId } = entry.bill;
  const balance = customerId === null ? undefined : reader.getRow(balanceTable, customerId);
  const openDebit = balance?.openDebits.find((debit) => debit.id === id);
  return computeBillBalance(entry, openDebit?.remainingPaise ?? 0);
}
