import {
  getSales,
  listPeriods,
  listSalesBreakdown,
  type Period,
  type Sales,
} from '~/entity/report/core';
import { addCalendarDays, countDaysBetween } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

const DAYS_PER_WEEK = 7;

/** A day is shown among seven, counted back from today so that a step does not shift the bars. */
export function listChartSales(store: ShopStore, period: Period): Sales[] {
  if (period.kind !== 'day') return listSalesBreakdown(store, period);
  const dayOffset = countDaysBetween(period.startDate, store.getToday()) % DAYS_PER_WEEK;
  const endDate = addCalendarDays(period.startDate, Math.max(dayOffset, 0));
  const startDate = addCalendarDays(endDate, 1 - DAYS_PER_WEEK);
  return listPeriods('day', { startDate, endDate }).map((day) => getSales(store, day));
}
