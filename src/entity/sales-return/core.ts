export { getRefundableAmount } from './api/getRefundableAmount';
export { overReturnProjection } from './api/overReturnProjection';
export { listOverReturnedBills } from './api/listOverReturnedBills';
export { saveSalesReturn } from './api/saveSalesReturn';
export { deriveRefundId } from './model/deriveRefundId';
export { hasReturnableLines } from './model/hasReturnableLines';
export { listRemainingQuantities, prorateReturn, type ReturnTotals } from './model/prorateReturn';
