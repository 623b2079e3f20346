export { getBatchStock } from './api/getBatchStock';
export { readBatchMovements, type BatchMovement } from './api/readBatchMovements';
export { stockProjection } from './api/stockProjection';
export { listStockChanges, type StockChange } from './model/listStockChanges';
export { saleCountTable, stockTable } from './model/stockTables';
