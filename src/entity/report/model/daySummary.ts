import type { BillRecord, PaymentMode } from '~/shared/api';
import { groupItems, sumItems } from '~/shared/lib';
import { filterRecordsByType, type ImmutableRecord } from '~/shared/storage/core';

export interface CounterTotals {
  billCount: number;
  /** Net of returns. */
  salesPaise: number;
  cashReceivedPaise: number;
  upiReceivedPaise: number;
  cashRefundsPaise: number;
  upiRefundsPaise: number;
  /** The part of the bills that neither a payment at the sale nor an advance covered. */
  creditGivenPaise: number;
  /** Cash received less cash refunded. */
  drawerPaise: number;
}

function sumByMode(records: { mode: PaymentMode; amountPaise: number }[], mode: PaymentMode) {
  return sumItems(records, (record) => (record.mode === mode ? record.amountPaise : 0));
}

/** Sums one day's `records`, none of which may be revoked. */
export function computeCounterTotals(records: readonly ImmutableRecord[]): CounterTotals {
  const bills = filterRecordsByType(records, 'bill');
  const returns = filterRecordsByType(records, 'salesReturn');
  const payments = filterRecordsByType(records, 'payment');
  const refunds = filterRecordsByType(records, 'refund');
  const paymentsByBillId = groupItems(payments, ({ billId }) => billId);

  function getCreditGiven({ id, totalPaise, previousBalancePaise }: BillRecord): number {
    const paidPaise = sumItems(paymentsByBillId.get(id) ?? [], ({ amountPaise }) => amountPaise);
    const advancePaise = Math.max(0, -previousBalancePaise);
    return Math.max(0, totalPaise - paidPaise - advancePaise);
  }

  const cashReceivedPaise = sumByMode(payments, 'cash');
  const cashRefundsPaise = sumByMode(refunds, 'cash');
  return {
    billCount: bills.length,
    salesPaise:
      sumItems(bills, ({ totalPaise }) => totalPaise) -
      sumItems(returns, ({ totalPaise }) => totalPaise),
    cashReceivedPaise,
    upiReceivedPaise: sumByMode(payments, 'upi'),
    cashRefundsPaise,
    upiRefundsPaise: sumByMode(refunds, 'upi'),
    creditGivenPaise: sumItems(bills, getCreditGiven),
    drawerPaise: cashReceivedPaise - cashRefundsPaise,
  };
}
