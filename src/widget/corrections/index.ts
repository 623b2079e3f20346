export { CancelBillSheet } from './ui/CancelBillSheet';
export { RefundSheet } from './ui/RefundSheet';
export { VoidPaymentSheet } from './ui/VoidPaymentSheet';
