import type { BillRecord } from '~/shared/api';

export type BillStatus = 'unpaid' | 'partial' | 'paid' | 'cancelled';

export interface BillEntry {
  bill: BillRecord;
  isCancelled: boolean;
}

export interface BillBalance {
  status: BillStatus;
  /** Settled by payments, an advance or returned goods. */
  paidPaise: number;
  duePaise: number;
}

export function computeBillBalance(
  { bill, isCancelled }: BillEntry,
  duePaise: number
): BillBalance {
  if (isCancelled) return { status: 'cancelled', paidPaise: 0, duePaise: 0 };
  const paidPaise = bill.totalPaise - duePaise;
  if (duePaise === 0) return { status: 'paid', paidPaise, duePaise };
  return { status: paidPaise === 0 ? 'unpaid' : 'partial', paidPaise, duePaise };
}
