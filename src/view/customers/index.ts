export { CustomersView } from './ui/CustomersView';
