export { addStock } from './api/addStock';
export { adjustStock } from './api/adjustStock';
export { deleteCategory } from './api/deleteCategory';
export { getBatchStock } from './api/getBatchStock';
export { getInventory, type Inventory } from './api/getInventory';
export { hasDuplicateProduct } from './api/hasDuplicateProduct';
export { getProductKey } from './model/getProductKey';
export { isProductBilled } from './api/isProductBilled';
export { listCategories } from './api/listCategories';
export { countCategoryProducts } from './api/countCategoryProducts';
export { listProductBatches } from './api/listProductBatches';
export { readBatchMovements, type BatchMovement } from './api/readBatchMovements';
export { readBatchDates } from './api/readBatchDates';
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
export {
  createReceiptRecords,
  type BatchFields,
  type StockReceipt,
} from './model/createReceiptRecords';
export { getExpiryState } from './model/expiry';
export { formatBatchLabel, formatPriceLabel } from './model/formatProduct';
export { createProductSchema } from './model/createProductSchema';
export { batchSchema, createBatchInput, receiptSchema } from './model/batchSchemas';
export { parseHsn } from './model/parseHsn';
export { STOCK_STATUSES, type BatchStock, type ProductStock } from './model/ProductStock';
export { ADJUSTMENT_REASONS, computeAdjustedStock } from './model/stockAdjustment';
export { saleCountTable, stockTable } from './model/stockTables';
