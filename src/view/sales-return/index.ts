export { SalesReturnView } from './ui/SalesReturnView';
