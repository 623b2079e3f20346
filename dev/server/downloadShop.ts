import type { ApiClient, SyncRecord } from '~/shared/api';
import { getRecordKey, type ServerSums } from '~/shared/storage/core';
import { collectSums, requestPull } from '~/shared/sync';

export interface ServerShop extends ServerSums {
  recordsByKey: Map<string, SyncRecord>;
  cursor: number;
}

/** Returns the server's records and sums that changed after `since`. */
export async function downloadShop(client: ApiClient, since = 0): Promise<ServerShop> {
  const shop: ServerShop = {
    recordsByKey: new Map(),
    outstandingPaiseByCustomerId: new Map(),
    quantityMilliByBatchId: new Map(),
    cursor: since,
  };
  for (;;) {
    const page = await requestPull(client, shop.cursor);
    for (const record of page.records) shop.recordsByKey.set(getRecordKey(record), record);
    collectSums(shop, page);
    shop.cursor = page.cursor;
    if (!page.hasMore) return shop;
  }
}
