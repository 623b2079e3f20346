export { CustomerDetailView } from './ui/CustomerDetailView';
