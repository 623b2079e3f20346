export { SalesDetailView } from './ui/SalesDetailView';
