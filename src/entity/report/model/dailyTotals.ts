import type { CalendarDate } from '~/shared/lib';
import { defineTable, type ImmutableRecord } from '~/shared/storage/core';

/** One day's sums, without cancelled bills, the returns on them, and voided payments. */
export interface DailyTotals {
  date: CalendarDate;
  billCount: number;
  gstBillsPaise: number;
  nonGstBillsPaise: number;
  /** A return counts on its own date, under the type of its bill. */
  gstReturnsPaise: number;
  nonGstReturnsPaise: number;
  cashReceivedPaise: number;
  upiReceivedPaise: number;
  refundsPaise: number;
}

/** By date. */
export const dailyTotalsTable = defineTable<DailyTotals>('dailyTotals');

export function createEmptyTotals(date: CalendarDate): DailyTotals {
  return {
    date,
    billCount: 0,
    gstBillsPaise: 0,
    nonGstBillsPaise: 0,
    gstReturnsPaise: 0,
    nonGstReturnsPaise: 0,
    cashReceivedPaise: 0,
    upiReceivedPaise: 0,
    refundsPaise: 0,
  };
}

/** Returns `totals` with `record` added (`sign` 1) or subtracted (`sign` -1). */
export function addToTotals(
  totals: DailyTotals,
  record: ImmutableRecord,
  sign: 1 | -1
): DailyTotals {
  const sums = { ...totals };
  if (record.type === 'bill') {
    sums.billCount += sign;
    sums[record.billType === 'GST' ? 'gstBillsPaise' : 'nonGstBillsPaise'] +=
      sign * record.totalPaise;
  } else if (record.type === 'salesReturn') {
    sums[record.billType === 'GST' ? 'gstReturnsPaise' : 'nonGstReturnsPaise'] +=
      sign * record.totalPaise;
  } else if (record.type === 'payment') {
    sums[record.mode === 'cash' ? 'cashReceivedPaise' : 'upiReceivedPaise'] +=
      sign * record.amountPaise;
  } else if (record.type === 'refund') {
    sums.refundsPaise += sign * record.amountPaise;
  }
  return sums;
}

export function getNetSalesPaise(totals: DailyTotals): number {
  const { gstBillsPaise, nonGstBillsPaise, gstReturnsPaise, nonGstReturnsPaise } = totals;
  return gstBillsPaise + nonGstBillsPaise - gstReturnsPaise - nonGstReturnsPaise;
}

export function getReceivedPaise(totals: DailyTotals): number {
  return totals.cashReceivedPaise + totals.upiReceivedPaise;
}
