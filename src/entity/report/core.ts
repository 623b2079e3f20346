export { dailyTotalsProjection } from './api/dailyTotalsProjection';
export { getDailyTotals } from './api/getDailyTotals';
export { getNetSalesPaise, getReceivedPaise, type DailyTotals } from './model/dailyTotals';
