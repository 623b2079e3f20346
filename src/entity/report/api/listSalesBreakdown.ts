import type { ShopStore } from '~/shared/storage/core';

import { listPeriods, type Period } from '../model/period';
import type { Sales } from '../model/Sales';
import { getSales } from './getSales';

/** Returns the sales of each month of a year, or else of each day. Omits empty future periods. */
export function listSalesBreakdown(store: ShopStore, period: Period): Sales[] {
  const today = store.getToday();
  return listPeriods(period.kind === 'year' ? 'month' : 'day', period)
    .map((subperiod) => getSales(store, subperiod))
    .filter((sales) => sales.period.startDate <= today || sales.netPaise !== 0);
}
