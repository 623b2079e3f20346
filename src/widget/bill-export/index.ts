export { billExportMessages } from './locales';
export { BillExportSheet } from './ui/BillExportSheet';
export { BillExportSummary } from './ui/BillExportSummary';
export { useBillExport } from './ui/useBillExport';
