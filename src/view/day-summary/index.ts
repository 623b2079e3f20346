export { DaySummaryView } from './ui/DaySummaryView';
