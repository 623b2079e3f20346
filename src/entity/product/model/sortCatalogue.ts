import type { BatchRecord, ProductRecord } from '~/shared/api';
import { compareStrings, groupItems, sortByKey } from '~/shared/lib';

const MAX_DATE = '9999-12-31';

/** The id breaks ties, so that equal names have the same order on every device. */
export function sortProductsByName(products: readonly ProductRecord[]): ProductRecord[] {
  return sortByKey(products, ({ name, id }) => `${name.toLowerCase()}\n${id}`);
}

function compareBatches(left: BatchRecord, right: BatchRecord): number {
  return (
    compareStrings(left.expiryDate ?? MAX_DATE, right.expiryDate ?? MAX_DATE) ||
    compareStrings(left.batchNumber, right.batchNumber) ||
    compareStrings(left.id, right.id)
  );
}

/** Groups `batches` by product id, earliest expiry first. */
export function groupBatchesByProduct(batches: readonly BatchRecord[]): Map<string, BatchRecord[]> {
  const batchesByProductId = groupItems(batches, (batch) => batch.productId);
  for (const productBatches of batchesByProductId.values()) productBatches.sort(compareBatches);
  return batchesByProductId;
}
