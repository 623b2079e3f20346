export { QuickPaySheet } from './ui/QuickPaySheet';
export { ReceiptButton } from './ui/ReceiptButton';
