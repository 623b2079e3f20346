import { isDateInRange, sumItems } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { dailyTotalsTable, getNetSalesPaise } from '../model/dailyTotals';
import type { Period } from '../model/period';

/** Amounts are net of returns and without cancelled bills. */
export interface Sales {
  period: Period;
  billCount: number;
  gstPaise: number;
  nonGstPaise: number;
  returnsPaise: number;
  netPaise: number;
}

/** Sums the daily totals of `period`, without reading history. */
export function getSales(store: ShopStore, period: Period): Sales {
  const allDays = store.getTable(dailyTotalsTable).list();
  const days = allDays.filter(({ date }) => isDateInRange(date, period));
  return {
    period,
    billCount: sumItems(days, (day) => day.billCount),
    gstPaise: sumItems(days, (day) => day.gstBillsPaise - day.gstReturnsPaise),
    nonGstPaise: sumItems(days, (day) => day.nonGstBillsPaise - day.nonGstReturnsPaise),
    returnsPaise: sumItems(days, (day) => day.gstReturnsPaise + day.nonGstReturnsPaise),
    netPaise: sumItems(days, getNetSalesPaise),
  };
}

export function hasSales({ billCount, returnsPaise }: Sales): boolean {
  return billCount > 0 || returnsPaise !== 0;
}
