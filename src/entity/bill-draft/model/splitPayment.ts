import type { PaymentMode } from '~/shared/api';

import type { DraftPayment } from './BillDraft';

export type PaiseByMode = Record<PaymentMode, number>;

/** Returns what `payment` receives in each mode on a bill of `totalPaise`. */
export function splitPayment(
  payment: Omit<DraftPayment, 'upiReference'>,
  totalPaise: number
): PaiseByMode {
  const amountPaise = payment.amountPaise ?? totalPaise;
  const cashLimitsPaise = { cash: amountPaise, upi: 0, split: payment.splitCashPaise };
  const cash = Math.min(cashLimitsPaise[payment.mode], amountPaise);
  return { cash, upi: amountPaise - cash };
}
