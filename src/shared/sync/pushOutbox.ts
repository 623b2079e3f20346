import type { ApiClient } from '~/shared/api';
import type { ShopStore } from '~/shared/storage/core';

import { canPushRecord } from './canPushRecord';
import { pushRecords } from './pushRecords';

/** Pushes the pending records, and those that wait for a record that the server lacked. */
export async function pushOutbox(store: ShopStore, client: ApiClient): Promise<void> {
  // A record stored in one round may be the missing reference of a record rejected in that round.
  let storedCount: number;
  do {
    storedCount = 0;
    const records = store.outbox
      .listUnsentRecords()
      .filter(({ rejectionCode }) => !rejectionCode || rejectionCode === 'missing_reference')
      .map(({ record }) => record)
      .filter((record) => canPushRecord(store.session, record));
    await pushRecords(client, records, async ({ storedRecords, outdatedRecords, rejections }) => {
      storedCount += storedRecords.length;
      // An earlier pull may have skipped the later version while this one was pending.
      if (outdatedRecords.length > 0) await store.applyPull([], { cursor: 0 });
      await store.updateOutbox((outbox) => {
        rejections.forEach((code, record) => outbox.setRejection(record, code));
        outbox.acknowledge([...storedRecords, ...outdatedRecords]);
      });
    });
  } while (storedCount > 0);
}
