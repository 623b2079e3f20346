import type { DatabaseReader } from '~/shared/storage/core';

import { saleCountTable } from '../model/stockTables';

/** Returns whether any bill, a cancelled one included, has a line for `productId`. */
export function isProductBilled(reader: DatabaseReader, productId: string): boolean {
  return reader.getRow(saleCountTable, productId) !== undefined;
}
