import type { DatabaseReader } from '~/shared/storage/core';

import { balanceTable } from '../model/ledgerTables';

/** Returns what the customer owes in paise; negative for an advance. */
export function getOutstanding(reader: DatabaseReader, customerId: string): number {
  return reader.getRow(balanceTable, customerId)?.outstandingPaise ?? 0;
}
