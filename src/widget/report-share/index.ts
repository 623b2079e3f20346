export { writeCsvFiles } from './api/writeCsvFiles';
export { ShareReportButton } from './ui/ShareReportButton';
export { writeWorkbookFile } from './api/writeWorkbookFile';
