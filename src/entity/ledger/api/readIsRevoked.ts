import type { CalendarDate } from '~/shared/lib';
import { findRevokedIds, readRelatedRecords, type DatabaseReader } from '~/shared/storage/core';

/** Resolves to true for a cancelled bill or a voided payment. */
export async function readIsRevoked(
  reader: DatabaseReader,
  target: { id: string; date: CalendarDate }
): Promise<boolean> {
  return findRevokedIds(await readRelatedRecords(reader, target)).has(target.id);
}
