import { syncRecordSchema, type Session, type SyncRecord } from '~/shared/api';
import { createId, replaceInvalidCharacters } from '~/shared/lib';

import { getCatalogueTable, isMutableType } from './catalogue';
import type { DatabaseReader } from './definitions';
import type { RecordInput } from './records';
import { getShopState } from './shopState';

/** The server rejects a record with an invalid character, and every bill that copies its text. */
function parseRecord(fields: object): SyncRecord {
  const text = JSON.stringify(fields, (_key, value: unknown) =>
    typeof value === 'string' ? replaceInvalidCharacters(value) : value
  );
  return syncRecordSchema.parse(JSON.parse(text));
}

/**
 * Completes `inputs` to records and validates them against the server's schema. Timestamps that
 * decide order are raised above the stored ones, so a slow clock cannot reorder cause and effect.
 */
export function addMetadata(
  reader: DatabaseReader,
  session: Session,
  now: number,
  inputs: readonly RecordInput[]
): SyncRecord[] {
  const author = { deviceLetter: session.deviceLetter, authorId: session.memberId };
  const firstRecordedAt = Math.max(now, getShopState(reader).lastRecordedAt + 1);
  return inputs.map((input, index) => {
    if (!isMutableType(input.type)) {
      const metadata = { ...author, updatedAt: now, recordedAt: firstRecordedAt + index };
      return parseRecord({ ...input, ...metadata });
    }
    const previous = reader.getRow(getCatalogueTable(input.type), input.id);
    const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
    return parseRecord({ ...input, ...author, updatedAt, mutationId: createId() });
  });
}
