import type { BatchRecord, ProductRecord } from '~/shared/api';
import { groupItems } from '~/shared/lib';
import type { ShopStore } from '~/shared/storage/core';

interface ProductBatches {
  product: ProductRecord;
  batches: BatchRecord[];
}

/** Resolves `batchIds` in the catalogue. Omits a batch or product that is not downloaded yet. */
export function resolveProductBatches(
  { catalogue }: ShopStore,
  batchIds: Iterable<string>
): ProductBatches[] {
  const allBatches = Array.from(batchIds).flatMap((id) => catalogue.batch.get(id) ?? []);
  const groups = Array.from(groupItems(allBatches, (batch) => batch.productId));
  return groups.flatMap(([productId, batches]) => {
    const product = catalogue.product.get(productId);
    return product ? [{ product, batches }] : [];
  });
}
