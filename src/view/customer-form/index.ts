export { EditCustomerView } from './ui/EditCustomerView';
export { NewCustomerView } from './ui/NewCustomerView';
