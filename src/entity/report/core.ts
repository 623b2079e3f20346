export { dailyTotalsProjection } from './api/dailyTotalsProjection';
export { getDailyTotals } from './api/getDailyTotals';
export { getSales } from './api/getSales';
export { hasSales, type Sales } from './model/Sales';
export { listDues } from './api/listDues';
export { listSalesBreakdown } from './api/listSalesBreakdown';
export { monthlySummaryProjection } from './api/monthlySummaryProjection';
export { readDaySummary, type DaySummary, type MemberTotals } from './api/readDaySummary';
export { readProductSales } from './api/readProductSales';
export { readPurchaseHistory, type PurchaseHistory } from './api/readPurchaseHistory';
export {
  readPurchaseSummary,
  type CustomerPurchases,
  type PurchaseSummary,
} from './api/readPurchaseSummary';
export { readSaleDocuments } from './api/readSaleDocuments';
export { readSalesReport } from './api/readSalesReport';
export { readStockRegister } from './api/readStockRegister';
export { reportMessages } from './locales';
export { getNetSalesPaise, getReceivedPaise } from './model/dailyTotals';
export type { CounterTotals } from './model/daySummary';
export {
  AGE_BANDS,
  filterDues,
  getAgeBand,
  listVillageDues,
  type AgeBand,
  type CustomerDues,
  type DuesFilter,
  type VillageDues,
} from './model/dues';
export { formatPeriod } from './model/formatPeriod';
export { getSalesPath } from './model/getSalesPath';
export { mergeLines } from './model/mergeLines';
export {
  changePeriodKind,
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  listPeriods,
  type Period,
} from './model/period';
export { getMarginPercent, sumMargins, type ProductSales } from './model/productSales';
export {
  createReportFileName,
  createReportTable,
  type Report,
  type ReportColumn,
  type ReportTable,
} from './model/Report';
export { negateAmount, type DocumentLine, type SaleDocument } from './model/SaleDocument';
export {
  getStockValue,
  STOCK_QUANTITY_FIELDS,
  type BatchStockRow,
  type ProductStockRow,
  type StockQuantities,
} from './model/stockRegister';
