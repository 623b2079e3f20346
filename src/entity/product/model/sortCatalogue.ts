import type { BatchRecord, ProductRecord } from '~/shared/api';
import { compareStrings, groupItems } from '~/shared/lib';

const MAX_DATE = '9999-12-31';

/** Sorts by code unit: `localeCompare` is a native call for each comparison on Android. */
export function sortProductsByName(products: readonly ProductRecord[]): ProductRecord[] {
  return products
    .map((product) => ({ product, sortKey: `${product.name.toLowerCase()}\n${product.id}` }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ product }) => product);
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
