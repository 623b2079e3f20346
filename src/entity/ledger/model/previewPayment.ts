import type { PaymentRecord } from '~/shared/api';

import { createAccount, type Account } from './Account';
import type { LedgerEntry } from './LedgerEntry';
import { summarizeCredit, type CreditSummary } from './summarizeCredit';

/** Replays `account` with the payment as its last entry, which is what saving it will do. */
export function previewPayment(
  account: Account,
  { amountPaise, date }: Pick<PaymentRecord, 'amountPaise' | 'date'>
): CreditSummary {
  const payment: LedgerEntry = {
    type: 'payment',
    id: 'preview',
    recordedAt: Number.MAX_SAFE_INTEGER,
    date,
    amountPaise,
    mode: 'cash',
    billId: null,
  };
  const nextAccount = createAccount(account.openingBalance, [...account.entries, payment]);
  return summarizeCredit(nextAccount, payment.id);
}
