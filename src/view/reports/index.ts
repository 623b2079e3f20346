export { ReportsView } from './ui/ReportsView';
