import { array } from 'zod';

import {
  ApiError,
  syncRecordSchema,
  zPullResponse,
  zPushResponse,
  type ApiClient,
  type PullResponse,
  type RejectionCode,
  type SyncRecord,
} from '~/shared/api';

/** Long enough for a full request or page on a 2G connection. */
const SYNC_TIMEOUT_MILLISECONDS = 90_000;

const pullResponseSchema = zPullResponse.extend({ records: array(syncRecordSchema) });

/** Pushes `records` as one transaction. If any rejection is returned, none of them is stored. */
export async function requestPush(
  client: ApiClient,
  records: SyncRecord[]
): Promise<Map<SyncRecord, RejectionCode>> {
  const rejections = new Map<SyncRecord, RejectionCode>();
  try {
    await client.request(zPushResponse, {
      method: 'POST',
      url: '/sync/push',
      data: { records },
      timeout: SYNC_TIMEOUT_MILLISECONDS,
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    for (const { index, code } of error.details.rejections ?? []) {
      const record = records[index];
      if (record) rejections.set(record, code);
    }
    if (rejections.size === 0) throw error;
  }
  return rejections;
}

export function requestPull(client: ApiClient, since: number): Promise<PullResponse> {
  return client.request(pullResponseSchema, {
    url: '/sync/pull',
    params: { since },
    timeout: SYNC_TIMEOUT_MILLISECONDS,
  });
}
