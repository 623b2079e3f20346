export { addStock } from './api/addStock';
export { adjustStock } from './api/adjustStock';
export { deleteCategory } from './api/deleteCategory';
export { getBatchStock } from './api/getBatchStock';
export { getInventory, type Inventory } from './api/getInventory';
export { getProductKey, hasDuplicateProduct } from './api/hasDuplicateProduct';
export { isProductBilled } from './api/isProductBilled';
export { countCategoryProducts, listCategories } from './api/listCategories';
export { listProductBatches } from './api/listProductBatches';
export { readBatchDates, readBatchMovements, type BatchMovement } from './api/readBatchMovements';
export { removeProduct } from './api/removeProduct';
export { restoreProduct } from './api/restoreProduct';
export { saveCategory } from './api/saveCategory';
export { saveProduct } from './api/saveProduct';
export { searchProducts } from './api/searchProducts';
export { stockProjection } from './api/stockProjection';
export { updateBatch } from './api/updateBatch';
export { batchMessages } from './locales/batch';
export { stockStatusMessages } from './locales/status';
export { findBatch } from './model/batchIdentity';
export { CATEGORY_DEFAULTS, getCategoryName } from './model/category';
export { createProductRecord, type ProductFields } from './model/createProductRecord';
export * from './model/createReceiptRecords';
export { getExpiryState, type ExpiryState } from './model/expiry';
export * from './model/formatProduct';
export { listStockChanges, type StockChange } from './model/listStockChanges';
export * from './model/productSchemas';
export {
  STOCK_STATUSES,
  type BatchStock,
  type ProductStock,
  type StockStatus,
} from './model/ProductStock';
export * from './model/stockAdjustment';
export { saleCountTable, stockTable } from './model/stockTables';
