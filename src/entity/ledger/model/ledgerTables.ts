import { defineIndex, defineTable } from '~/shared/storage/core';

import type { OpenItem } from './computeLedger';
import type { LedgerEntry } from './LedgerEntry';

export interface CustomerBalance {
  customerId: string;
  /** Negative for an advance. */
  outstandingPaise: number;
  /** Oldest first. A bill that is neither listed here nor cancelled is paid. */
  openDebits: OpenItem[];
  entryCount: number;
}

/** By customer id. A customer without any entry or opening balance has no row. */
export const balanceTable = defineTable<CustomerBalance>('balance');

/** Each customer's entries, by customer id, in arrival order. */
export const accountIndex = defineIndex<LedgerEntry>('account');
