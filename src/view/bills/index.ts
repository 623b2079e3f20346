export { BillsView } from './ui/BillsView';
