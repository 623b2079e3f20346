import {
  getPeriod,
  getPreviousPeriod,
  getSales,
  hasSales,
  type Period,
} from '~/entity/report/core';
import type { ShopStore } from '~/shared/storage/core';

/** Returns last month, whose return is the one due, unless it had no sales. */
export function getDefaultPeriod(store: ShopStore): Period {
  const currentMonth = getPeriod('month', store.getToday());
  const previousMonth = getPreviousPeriod(currentMonth);
  return hasSales(getSales(store, previousMonth)) ? previousMonth : currentMonth;
}
