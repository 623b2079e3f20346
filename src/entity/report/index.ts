export * from './core';
export { NoSales } from './ui/NoSales';
export { PeriodPicker } from './ui/PeriodPicker';
export { PeriodStepper } from './ui/PeriodStepper';
export { ReportResult } from './ui/ReportResult';
export { SaleDocumentRow } from './ui/SaleDocumentRow';
export { SalesLegend } from './ui/SalesLegend';
export { SummaryCard } from './ui/SummaryCard';
export { useReportQuery } from './ui/useReportQuery';
