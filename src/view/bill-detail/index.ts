export { BillDetailView } from './ui/BillDetailView';
