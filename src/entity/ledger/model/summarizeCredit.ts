import { groupItems, sumItems } from '~/shared/lib';

import type { Account, AccountEntry } from './Account';
import type { OpenItem } from './computeLedger';

export interface AllocatedDebit {
  debit: AccountEntry;
  allocatedPaise: number;
  /** What is still due on `debit`. */
  duePaise: number;
}

export interface CreditSummary {
  debits: AllocatedDebit[];
  unallocatedPaise: number;
  /** The outstanding of the whole account. */
  outstandingPaise: number;
}

/** Returns the debits that the payment or return `creditId` is allocated to, and its remainder. */
export function summarizeCredit({ entriesById, ledger }: Account, creditId: string): CreditSummary {
  const allocationsByDebitId = groupItems(
    ledger.allocations.filter((allocation) => allocation.creditId === creditId),
    (allocation) => allocation.debitId
  );
  const debits = Array.from(allocationsByDebitId).flatMap(([debitId, allocations]) => {
    const debit = entriesById.get(debitId);
    const allocatedPaise = sumItems(allocations, (allocation) => allocation.amountPaise);
    const duePaise = getRemainingPaise(ledger.openDebits, debitId);
    return debit ? [{ debit, allocatedPaise, duePaise }] : [];
  });
  const unallocatedPaise = getRemainingPaise(ledger.openCredits, creditId);
  return { debits, unallocatedPaise, outstandingPaise: ledger.outstandingPaise };
}

function getRemainingPaise(items: readonly OpenItem[], id: string): number {
  return items.find((item) => item.id === id)?.remainingPaise ?? 0;
}
