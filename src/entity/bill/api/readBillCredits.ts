import { createLedgerEntry, readAccount, type AccountEntry } from '~/entity/ledger/core';
import { groupItems, sumItems } from '~/shared/lib';
import type { DatabaseReader } from '~/shared/storage/core';

import type { BillDetails } from './readBill';

export interface BillCredit {
  /** A payment, a return or an opening advance. */
  entry: AccountEntry;
  /** The part of `entry` that is allocated to the bill. */
  amountPaise: number;
}

/** Returns what settles the bill, in allocation order. Nothing settles a cancelled bill. */
export async function readBillCredits(
  reader: DatabaseReader,
  { bill, isCancelled, initialPayments }: BillDetails
): Promise<BillCredit[]> {
  if (isCancelled) return [];
  if (bill.customerId === null) {
    return initialPayments.map((payment) => ({
      entry: createLedgerEntry(payment),
      amountPaise: payment.amountPaise,
    }));
  }
  const { ledger, entriesById } = await readAccount(reader, bill.customerId);
  const allocations = ledger.allocations.filter(({ debitId }) => debitId === bill.id);
  return Array.from(groupItems(allocations, ({ creditId }) => creditId)).flatMap(([id, parts]) => {
    const entry = entriesById.get(id);
    return entry ? [{ entry, amountPaise: sumItems(parts, (part) => part.amountPaise) }] : [];
  });
}
