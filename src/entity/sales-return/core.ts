export { getRefundableAmount } from './api/getRefundableAmount';
export {
  listOverReturnedBills,
  overReturnProjection,
  type OverReturnedBill,
} from './api/overReturnProjection';
export { saveSalesReturn } from './api/saveSalesReturn';
export { deriveRefundId } from './model/deriveRefundId';
export { hasReturnableLines } from './model/hasReturnableLines';
export * from './model/prorateReturn';
