import type { ApiClient, RejectionCode, SyncRecord } from '~/shared/api';

import { requestPush } from './syncRequests';

const MAX_PUSH_RECORD_COUNT = 500;
/** In characters of JSON. A request is not compressed, and must not time out at 12 kbit/s. */
const MAX_PUSH_LENGTH = 100_000;

export interface PushResult {
  storedRecords: SyncRecord[];
  /** Customers that staff added and that a restored server already has in a later version. */
  outdatedRecords: SyncRecord[];
  rejections: Map<SyncRecord, RejectionCode>;
}

/** Pushes `records` in order, and reports the result of each batch before sending the next. */
export async function pushRecords(
  client: ApiClient,
  records: readonly SyncRecord[],
  handleResult: (result: PushResult) => Promise<void>
): Promise<void> {
  for (const batch of splitIntoPushBatches(records)) {
    await handleResult(await pushBatch(client, batch));
  }
}

/** Withholds rejected records and resends the rest, until the server stores a request. */
async function pushBatch(client: ApiClient, batch: SyncRecord[]): Promise<PushResult> {
  const rejections = new Map<SyncRecord, RejectionCode>();
  const outdatedRecords: SyncRecord[] = [];
  let records = batch;
  while (records.length > 0) {
    const newRejections = await requestPush(client, records);
    if (newRejections.size === 0) break;
    for (const [record, code] of newRejections) {
      // Staff never edit a customer, so this code can only mean that the customer exists.
      if (record.type === 'customer' && code === 'forbidden_for_role') outdatedRecords.push(record);
      else rejections.set(record, code);
    }
    records = records.filter((record) => !newRejections.has(record));
  }
  return { storedRecords: records, outdatedRecords, rejections };
}

function splitIntoPushBatches(records: readonly SyncRecord[]): SyncRecord[][] {
  const batches: SyncRecord[][] = [];
  let batchLength = 0;
  for (const record of records) {
    const recordLength = JSON.stringify(record).length;
    const batch = batches.at(-1);
    batchLength += recordLength;
    if (batch && batch.length < MAX_PUSH_RECORD_COUNT && batchLength <= MAX_PUSH_LENGTH) {
      batch.push(record);
    } else {
      batches.push([record]);
      batchLength = recordLength;
    }
  }
  return batches;
}
