import { isDateInRange, sumItems } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

import { dailyTotalsTable, getNetSalesPaise } from '../model/dailyTotals';
import type { Period } from '../model/period';
import type { Sales } from '../model/Sales';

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
