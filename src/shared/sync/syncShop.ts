import type { ApiClient } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

import { pullChanges, type PageListener } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { uploadStoredRecords } from './uploadStoredRecords';

/** Pushes the outbox, then pulls. Safe to repeat after any failure; run one at a time. */
export async function syncShop(
  store: ShopStore,
  client: ApiClient,
  onPage: PageListener = () => undefined
): Promise<void> {
  // Without a known epoch, a restore between a push and the next pull would go unnoticed.
  if (store.state.syncEpoch === null) await pullChanges(store, client, onPage);
  for (;;) {
    await pushOutbox(store, client);
    const outcome = await pullChanges(store, client, onPage);
    if (outcome.isComplete) return;
    await uploadStoredRecords(store, client, outcome.newSyncEpoch);
    await store.applyPull([], { cursor: 0, syncEpoch: outcome.newSyncEpoch });
  }
}
