export { writeCsvFiles } from './api/writeReportFiles';
export { ShareReportButton } from './ui/ShareReportButton';
export { writeWorkbookFile } from './api/writeReportFiles';
