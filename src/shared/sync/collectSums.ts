import type { PullResponse } from '~/shared/api';
import type { ServerSums } from '~/shared/storage/core';

export function collectSums(sums: ServerSums, page: PullResponse): void {
  for (const { customerId, outstandingPaise } of page.outstandingSums) {
    sums.outstandingPaiseByCustomerId.set(customerId, outstandingPaise);
  }
  for (const { batchId, quantityMilli } of page.stockSums) {
    sums.quantityMilliByBatchId.set(batchId, quantityMilli);
  }
}
