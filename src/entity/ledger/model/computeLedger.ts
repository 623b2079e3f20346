import { sumItems } from '~/shared/lib';

import type { Allocation, LedgerItem } from './Allocator';
import { compareLedgerEntries, type LedgerEntry } from './LedgerEntry';
import { LedgerReplay, type OpeningBalance } from './LedgerReplay';

export type OpenItem = Omit<LedgerItem, 'sortKey'>;

export interface Ledger {
  /** Negative for an advance. */
  outstandingPaise: number;
  /** Debits with something due, oldest first. */
  openDebits: OpenItem[];
  /** Credits with something unallocated, oldest first. */
  openCredits: OpenItem[];
  allocations: Allocation[];
  /** Cancelled bills, the returns on them, and voided payments. */
  revokedIds: Set<string>;
}

/** Derives dues and allocations from one customer's `entries`, given in any order. */
export function computeLedger(
  openingBalance: OpeningBalance | undefined,
  entries: readonly LedgerEntry[]
): Ledger {
  const sortedEntries = [...entries].sort(compareLedgerEntries);
  const replay = new LedgerReplay(sortedEntries);
  if (openingBalance) replay.addOpeningBalance(openingBalance);
  for (const entry of sortedEntries) replay.applyEntry(entry);

  const { debits, credits, allocations } = replay.allocator;
  const openDebits = debits.openItems.map(omitSortKey);
  const openCredits = credits.openItems.map(omitSortKey);
  const outstandingPaise = sumRemainingPaise(openDebits) - sumRemainingPaise(openCredits);
  return { outstandingPaise, openDebits, openCredits, allocations, revokedIds: replay.revokedIds };
}

function omitSortKey({ id, date, remainingPaise }: LedgerItem): OpenItem {
  return { id, date, remainingPaise };
}

export function sumRemainingPaise(items: readonly OpenItem[]): number {
  return sumItems(items, (item) => item.remainingPaise);
}
