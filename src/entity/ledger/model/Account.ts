import type { CalendarDate } from '~/shared/lib';

import { computeLedger, type Ledger } from './computeLedger';
import { getEarliestDate } from './getOldestDueDate';
import type { LedgerEntry } from './LedgerEntry';
import { OPENING_BALANCE_ID, type OpeningBalance } from './LedgerReplay';

interface OpeningEntry {
  type: 'opening';
  id: string;
  date: CalendarDate;
  /** Negative for an advance. */
  amountPaise: number;
}

export type AccountEntry = LedgerEntry | OpeningEntry;

/** The entries of one customer or one walk-in bill, and the ledger derived from them. */
export interface Account {
  openingBalance: OpeningBalance | undefined;
  entries: readonly LedgerEntry[];
  /** Also holds a non-zero opening balance, under `OPENING_BALANCE_ID`. */
  entriesById: ReadonlyMap<string, AccountEntry>;
  ledger: Ledger;
}

export function createAccount(
  openingBalance: OpeningBalance | undefined,
  entries: readonly LedgerEntry[]
): Account {
  const entriesById = new Map<string, AccountEntry>(entries.map((entry) => [entry.id, entry]));
  if (openingBalance && openingBalance.amountPaise !== 0) {
    entriesById.set(OPENING_BALANCE_ID, {
      type: 'opening',
      id: OPENING_BALANCE_ID,
      // The opening balance precedes every entry, even one that is dated earlier.
      date: getEarliestDate(openingBalance.date, entries),
      amountPaise: openingBalance.amountPaise,
    });
  }
  return { openingBalance, entries, entriesById, ledger: computeLedger(openingBalance, entries) };
}
