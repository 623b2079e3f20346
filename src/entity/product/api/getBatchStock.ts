import type { DatabaseReader } from '~/shared/storage/core';

import { stockTable } from '../model/stockTables';

/** Returns the batch's stock in thousandths. */
export function getBatchStock(reader: DatabaseReader, batchId: string): number {
  return reader.getRow(stockTable, batchId) ?? 0;
}
