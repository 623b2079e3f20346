export { PurchaseHistoryView } from './ui/PurchaseHistoryView';
