import { syncRecordSchema, type Session, type SyncRecord } from '~/shared/api';
import { createId } from '~/shared/lib';
import type { RecordInput } from '~/shared/storage/core';

/** Completes `inputs` for a direct push or pull, with timestamps that rise from `firstTimestamp`. */
export function buildSyncRecords(
  { memberId, deviceLetter }: Pick<Session, 'memberId' | 'deviceLetter'>,
  inputs: readonly RecordInput[],
  firstTimestamp = Date.now()
): SyncRecord[] {
  return inputs.map((input, index) => {
    const timestamp = firstTimestamp + index;
    // The schema drops the metadata that the record's type does not have.
    const metadata = { updatedAt: timestamp, recordedAt: timestamp, mutationId: createId() };
    return syncRecordSchema.parse({ authorId: memberId, deviceLetter, ...input, ...metadata });
  });
}
