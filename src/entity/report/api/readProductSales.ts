import type { DateRange } from '~/shared/lib';
import type { ScanOptions, ShopStore } from '~/shared/storage/core';

import { batchSummary } from '../model/batchSummary';
import { createProductSales, type ProductSales } from '../model/productSales';
import { resolveProductBatches } from './resolveProductBatches';
import { readSums } from './readSums';

/** Returns the products sold or returned in `range`, the highest gross margin first. */
export async function readProductSales(
  store: ShopStore,
  range: DateRange,
  options?: ScanOptions
): Promise<ProductSales[]> {
  const sumsByBatchId = await readSums(store, batchSummary, range, options);
  const soldBatchIds = Array.from(sumsByBatchId)
    .filter(([, sums]) => sums.soldMilli > 0 || sums.returnedMilli > 0)
    .map(([batchId]) => batchId);
  return resolveProductBatches(store, soldBatchIds)
    .map(({ product, batches }) =>
      createProductSales(
        product,
        batches.map((batch) => ({
          batch,
          ...(sumsByBatchId.get(batch.id) ?? batchSummary.emptySums),
        }))
      )
    )
    .sort((left, right) => (right.marginPaise ?? 0) - (left.marginPaise ?? 0));
}
