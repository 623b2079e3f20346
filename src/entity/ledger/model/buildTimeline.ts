import { compareStrings, groupItems, sumItems } from '~/shared/lib';

import type { Account, AccountEntry } from './Account';
import { compareLedgerEntries, type LedgerEntry } from './LedgerEntry';
import { OPENING_BALANCE_ID } from './LedgerReplay';

export interface TimelineItem {
  entry: AccountEntry;
  /** Positive when the entry raises what the customer owes. */
  changePaise: number;
  /** The outstanding after this entry. */
  balancePaise: number;
  /** True for a cancelled bill, a return on it, and a voided payment. */
  isRevoked: boolean;
  /** The bill or payment that a correction revokes. */
  target?: AccountEntry;
}

/**
 * Lists the account by date, oldest first, with a running balance. A revoked entry keeps its
 * amount and its correction reverses it, so the balance of an earlier day never changes.
 */
export function buildTimeline({ entries, entriesById, ledger }: Account): TimelineItem[] {
  const returnsByBillId = groupItems(
    entries.filter((entry) => entry.type === 'salesReturn'),
    (entry) => entry.billId
  );
  const correctedIds = new Set<string>();
  const items: TimelineItem[] = [];

  function addItem(entry: AccountEntry, changePaise: number, target?: AccountEntry) {
    const balancePaise = (items[items.length - 1]?.balancePaise ?? 0) + changePaise;
    const isRevoked = ledger.revokedIds.has(entry.id);
    items.push({ entry, changePaise, balancePaise, isRevoked, target });
  }

  function addCorrection(entry: LedgerEntry, targetId: string) {
    const target = entriesById.get(targetId);
    if (!target || correctedIds.has(targetId)) return;
    correctedIds.add(targetId);
    const revokedEntries = [target, ...(returnsByBillId.get(targetId) ?? [])];
    addItem(entry, 0 - sumItems(revokedEntries, getChangePaise), target);
  }

  const openingEntry = entriesById.get(OPENING_BALANCE_ID);
  if (openingEntry) addItem(openingEntry, getChangePaise(openingEntry));
  for (const entry of [...entries].sort(compareByDate)) {
    if (entry.type === 'billCancellation') addCorrection(entry, entry.billId);
    else if (entry.type === 'paymentVoid') addCorrection(entry, entry.paymentId);
    else addItem(entry, getChangePaise(entry));
  }
  return items;
}

function getChangePaise(entry: AccountEntry): number {
  if (!('amountPaise' in entry)) return 0;
  const isCredit = entry.type === 'payment' || entry.type === 'salesReturn';
  return isCredit ? -entry.amountPaise : entry.amountPaise;
}

function compareByDate(left: LedgerEntry, right: LedgerEntry): number {
  return compareStrings(left.date, right.date) || compareLedgerEntries(left, right);
}
