import memoizeOne from 'memoize-one';

import type { BatchRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

import { groupBatchesByProduct } from '../model/sortCatalogue';

const getBatchesByProductId = memoizeOne(groupBatchesByProduct);

/** Returns the product's batches, earliest expiry first. */
export function listProductBatches(store: ShopStore, productId: string): readonly BatchRecord[] {
  return getBatchesByProductId(store.catalogue.batch.list()).get(productId) ?? [];
}
