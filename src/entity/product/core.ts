export { getBatchStock } from './api/getBatchStock';
export { getInventory, type Inventory } from './api/getInventory';
export { hasSales } from './api/hasSales';
export { countCategoryProducts, listCategories } from './api/listCategories';
export { listProductBatches } from './api/listProductBatches';
export { readBatchMovements, type BatchMovement } from './api/readBatchMovements';
export { stockProjection } from './api/stockProjection';
export { stockStatusMessages } from './locales/status';
export { findBatch } from './model/batchIdentity';
export { CATEGORY_DEFAULTS, getCategoryName } from './model/category';
export { createProductRecord, type ProductFields } from './model/createProductRecord';
export * from './model/createReceiptRecords';
export { getExpiryState, type ExpiryState } from './model/expiry';
export * from './model/formatProduct';
export { listStockChanges, type StockChange } from './model/listStockChanges';
export {
  STOCK_STATUSES,
  type BatchStock,
  type ProductStock,
  type StockStatus,
} from './model/ProductStock';
export { saleCountTable, stockTable } from './model/stockTables';
