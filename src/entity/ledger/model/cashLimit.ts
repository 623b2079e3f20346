import { sumItems, type CalendarDate } from '~/shared/lib';

import type { Account } from './Account';

/** Income-tax law prohibits taking this much or more in cash from one person in a day. */
export const CASH_LIMIT_PAISE = 2_00_000_00;

/** Returns the cash received on `date`, without voided payments. */
export function sumCashReceived({ entries, ledger }: Account, date: CalendarDate): number {
  const payments = entries
    .filter((entry) => entry.type === 'payment')
    .filter((payment) => payment.mode === 'cash' && payment.date === date)
    .filter((payment) => !ledger.revokedIds.has(payment.id));
  return sumItems(payments, (payment) => payment.amountPaise);
}

export function isCashLimitReached(receivedPaise: number, newCashPaise: number): boolean {
  return newCashPaise > 0 && receivedPaise + newCashPaise >= CASH_LIMIT_PAISE;
}
