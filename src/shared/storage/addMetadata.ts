import { syncRecordSchema, type Session, type SyncRecord } from '~/shared/api';
import { createId } from '~/shared/lib';

import { getCatalogueTable, isMutableType } from './catalogue';
import type { DatabaseReader } from './definitions';
import type { RecordInput } from './records';
import { getShopState } from './shopState';

const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Replaces NUL and unpaired surrogates, which PostgreSQL cannot store, with U+FFFD. */
function replaceInvalidCharacters(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value.replace(SURROGATE_OR_NUL_PATTERN, (match) =>
    match.length === 2 ? match : '\ufffd'
  );
}

function parseRecord(fields: object): SyncRecord {
  return syncRecordSchema.parse(JSON.parse(JSON.stringify(fields, replaceInvalidCharacters)));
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
