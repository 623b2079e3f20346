export { dailyTotalsProjection } from './api/dailyTotalsProjection';
export { getDailyTotals } from './api/getDailyTotals';
export { getSales, hasSales, type Sales } from './api/getSales';
export { listDues } from './api/listDues';
export { listSalesBreakdown } from './api/listSalesBreakdown';
export { monthlySummaryProjection } from './api/monthlySummaryProjection';
export * from './api/readDaySummary';
export { readProductSales } from './api/readProductSales';
export * from './api/readPurchaseHistory';
export * from './api/readPurchaseSummary';
export { readSaleDocuments } from './api/readSaleDocuments';
export { readSalesReport } from './api/readSalesReport';
export { readStockRegister } from './api/readStockRegister';
export { reportMessages } from './locales';
export { getNetSalesPaise, getReceivedPaise, type DailyTotals } from './model/dailyTotals';
export type { CounterTotals } from './model/daySummary';
export * from './model/dues';
export { formatPeriod } from './model/formatPeriod';
export { getSalesPath } from './model/getSalesPath';
export { mergeLines } from './model/mergeLines';
export * from './model/period';
export { getMarginPercent, sumMargins, type ProductSales } from './model/productSales';
export * from './model/Report';
export { negateAmount, type DocumentLine, type SaleDocument } from './model/SaleDocument';
export {
  getStockValue,
  STOCK_QUANTITY_FIELDS,
  type BatchStockRow,
  type ProductStockRow,
  type StockQuantities,
} from './model/stockRegister';
