export * from './core';
export { parseCustomerQuery } from './model/parseCustomerQuery';
export { CustomerFields } from './ui/CustomerFields';
export { CustomerGuard } from './ui/CustomerGuard';
export { CustomerPicker } from './ui/CustomerPicker';
export { CustomerPickerSheet } from './ui/CustomerPickerSheet';
export { CustomerRow } from './ui/CustomerRow';
export { useCustomerForm } from './ui/useCustomerForm';
export { useRestoreCustomer } from './ui/useRestoreCustomer';
