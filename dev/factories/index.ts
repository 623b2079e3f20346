export { buildBillWithTotal } from './buildBillWithTotal';
export { buildOpeningBalance } from './buildOpeningBalance';

export {
  buildBill,
  buildBillCancellation,
  buildInitialPayment,
  type BillOptions,
} from './buildBillRecords';
export { buildDraft, buildDraftLine } from './buildDraft';
export {
  buildBatch,
  buildCategory,
  buildCustomer,
  buildPayment,
  buildProduct,
  buildShop,
  buildStockMovement,
  DEFAULT_DATE,
  type Overrides,
} from './buildRecords';
export { buildSyncRecords } from './buildSyncRecords';
export { createTestAccount } from './createTestAccount';
export { createTestShop, type TestShopOptions } from './createTestShop';

export { buildFirstLineReturn, buildSalesReturn } from './buildSalesReturn';
