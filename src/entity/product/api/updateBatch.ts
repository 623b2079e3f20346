import type { ShopStore } from '~/shared/storage/core';

import type { BatchFields } from '../model/createReceiptRecords';
import { getBatch } from './getBatch';

export async function updateBatch(
  store: ShopStore,
  batchId: string,
  fields: BatchFields
): Promise<void> {
  await store.save(() => [{ ...getBatch(store, batchId), ...fields }]);
}
