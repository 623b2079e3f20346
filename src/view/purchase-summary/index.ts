export { PurchaseSummaryView } from './ui/PurchaseSummaryView';
