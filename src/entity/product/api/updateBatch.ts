import type { ShopStore } from '~/shared/storage/core';

import type { BatchFields } from '../model/createReceiptRecords';
import { requireBatch } from './requireBatch';

export async function updateBatch(
  store: ShopStore,
  batchId: string,
  fields: BatchFields
): Promise<void> {
  await store.save(() => [{ ...requireBatch(store, batchId), ...fields }]);
}
