import { balanceTable } from '~/entity/ledger/core';
import type { DatabaseReader } from '~/shared/storage/core';

/** True when the customer has a balance or a ledger entry, and so must never be erased. */
export function hasCustomerHistory(reader: DatabaseReader, customerId: string): boolean {
  const balance = reader.getRow(balanceTable, customerId);
  return balance !== undefined && (balance.entryCount > 0 || balance.outstandingPaise !== 0);
}
