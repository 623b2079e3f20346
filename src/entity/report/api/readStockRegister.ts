import { addCalendarDays, compareStrings, sortByKey, type DateRange } from '~/shared/lib';
import type { ScanOptions, ShopStore } from '~/shared/storage/core';

import { batchSummary, getStockChangeMilli } from '../model/batchSummary';
import {
  createBatchStockRow,
  createProductStockRow,
  hasStockOrMovement,
  type ProductStockRow,
} from '../model/stockRegister';
import { resolveProductBatches } from './resolveProductBatches';
import { readSums } from './readSums';

const EARLIEST_DATE = '0000-01-01';

/** Returns the products that had stock or a movement in `range`, by name. */
export async function readStockRegister(
  store: ShopStore,
  range: DateRange,
  options?: ScanOptions
): Promise<ProductStockRow[]> {
  const earlierRange = { startDate: EARLIEST_DATE, endDate: addCalendarDays(range.startDate, -1) };
  const earlierSums = await readSums(store, batchSummary, earlierRange, options);
  const rangeSums = await readSums(store, batchSummary, range, options);
  const { emptySums } = batchSummary;

  const batchIds = new Set([...earlierSums.keys(), ...rangeSums.keys()]);
  const rows = resolveProductBatches(store, batchIds)
    .map(({ product, batches }) => {
      const batchRows = batches
        .map((batch) => {
          const openingMilli = getStockChangeMilli(earlierSums.get(batch.id) ?? emptySums);
          return createBatchStockRow(batch, openingMilli, rangeSums.get(batch.id) ?? emptySums);
        })
        .filter(hasStockOrMovement)
        .sort((left, right) => compareStrings(left.batch.batchNumber, right.batch.batchNumber));
      return createProductStockRow(product, batchRows);
    })
    .filter(({ batches }) => batches.length > 0);
  return sortByKey(rows, ({ product }) => product.name.toLowerCase());
}
