export { ExportBillsView } from './ui/ExportBillsView';
