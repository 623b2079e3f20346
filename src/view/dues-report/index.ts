export { DuesReportView } from './ui/DuesReportView';
