import type { ApiClient, SyncRecord } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';
import {
  catalogueTables,
  listHistoryDates,
  scanHistory,
  type ShopStore,
} from '~/shared/storage/core';

import { canPushRecord } from './canPushRecord';
import { pushRecords, type PushResult } from './pushRecords';

/** History is uploaded in groups of whole days, each with at least this many records. */
const MIN_UPLOAD_RECORD_COUNT = 500;
const PROGRESS_VALUE_NAME = 'uploadProgress';

/** The catalogue and the history up to `lastDate` are uploaded to the server of `syncEpoch`. */
interface UploadProgress {
  syncEpoch: string;
  lastDate: CalendarDate;
}

/**
 * Uploads all that this device may push, because the restored server of `syncEpoch` may lack any of
 * it. After a failure or a restart it resumes from the last group of days.
 */
export async function uploadStoredRecords(
  store: ShopStore,
  client: ApiClient,
  syncEpoch: string
): Promise<void> {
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

  const storedProgress = await store.localValues.read<UploadProgress>(PROGRESS_VALUE_NAME);
  const progress = storedProgress?.syncEpoch === syncEpoch ? storedProgress : null;
  const saveProgress = (lastDate: CalendarDate) =>
    store.localValues.write(PROGRESS_VALUE_NAME, { syncEpoch, lastDate } satisfies UploadProgress);

  if (!progress) {
    for (const table of Object.values(catalogueTables)) {
      await uploadRecords(store.getTable<SyncRecord>(table).list());
    }
    await saveProgress('');
  }
  const dates = listHistoryDates(store).filter((date) => !progress || date > progress.lastDate);
  const queuedRecords: SyncRecord[] = [];
  await scanHistory(store, dates, async ({ date, records }) => {
    queuedRecords.push(...records);
    if (queuedRecords.length < MIN_UPLOAD_RECORD_COUNT) return;
    await uploadRecords(queuedRecords.splice(0));
    await saveProgress(date);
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
