import type { ApiClient, SyncRecord } from '~/shared/api';
import {
  catalogueTables,
  listHistoryDates,
  scanHistory,
  type ShopStore,
} from '~/shared/storage/core';

import { canPushRecord, pushRecords, type PushResult } from './pushRecords';

/** History is uploaded in groups of whole days, each with at least this many records. */
const MIN_UPLOAD_RECORD_COUNT = 500;

/** Uploads all that this device may push, because a restored server may lack any of it. */
export async function uploadStoredRecords(store: ShopStore, client: ApiClient): Promise<void> {
  const uploadRecords = (records: readonly SyncRecord[]) =>
    pushRecords(
      client,
      // The outbox pushes its own records.
      records.filter(
        (record) =>
          canPushRecord(store.session, record) && store.outbox.getSyncState(record) === 'synced'
      ),
      (result) => moveRejectionsToOutbox(store, result)
    );

  for (const table of Object.values(catalogueTables)) {
    await uploadRecords(store.getTable<SyncRecord>(table).list());
  }
  const queuedRecords: SyncRecord[] = [];
  await scanHistory(store, listHistoryDates(store), async ({ records }) => {
    queuedRecords.push(...records);
    if (queuedRecords.length >= MIN_UPLOAD_RECORD_COUNT)
      await uploadRecords(queuedRecords.splice(0));
  });
  await uploadRecords(queuedRecords);
}

async function moveRejectionsToOutbox(store: ShopStore, { rejections }: PushResult): Promise<void> {
  for (const [record, code] of rejections) {
    await store.updateOutbox(async (outbox) => {
      // An edit made during the upload supersedes the rejected version.
      if (outbox.getSyncState(record) !== 'synced') return;
      await outbox.append([record]);
      outbox.setRejection(record, code);
    });
  }
}
