import type { BatchRecord } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

export function getBatch(store: ShopStore, batchId: string): BatchRecord {
  const batch = store.catalogue.batch.get(batchId);
  if (!batch) throw new Error(`No batch has id ${batchId}`);
  return batch;
}
