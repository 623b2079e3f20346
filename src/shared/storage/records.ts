import type { SyncRecord } from '~/shared/api';
import type { CalendarDate } from '~/shared/lib';

export type MutableRecord = Extract<SyncRecord, { mutationId: string }>;
export type ImmutableRecord = Exclude<SyncRecord, MutableRecord>;
export type RecordOfType<Type> = Extract<SyncRecord, { type: Type }>;
export type NumberedRecord = RecordOfType<'bill' | 'salesReturn'>;

type MetadataField = 'updatedAt' | 'deviceLetter' | 'authorId' | 'mutationId' | 'recordedAt';

/** A record without the metadata that `ShopStore.save` adds. */
export type RecordInput<Source = SyncRecord> = Source extends unknown
  ? Omit<Source, MetadataField>
  : never;

export function isMutableRecord(record: SyncRecord): record is MutableRecord {
  return 'mutationId' in record;
}

export function isImmutableRecord(record: SyncRecord): record is ImmutableRecord {
  return !isMutableRecord(record);
}

export function isNumberedRecord(record: SyncRecord): record is NumberedRecord {
  return 'sequence' in record;
}

export function filterRecordsByType<Type extends SyncRecord['type']>(
  records: readonly SyncRecord[],
  type: Type
): RecordOfType<Type>[] {
  return records.filter((record): record is RecordOfType<Type> => record.type === type);
}

/** Returns a key that is unique in a shop. An opening balance shares its customer's `id`. */
export function getRecordKey(record: Pick<SyncRecord, 'type' | 'id'>): string {
  return `${record.type}/${record.id}`;
}

/** Returns the date of the bill or payment that `record` refers to, or else its own date. */
export function getTargetDate(record: ImmutableRecord): CalendarDate {
  if (record.type === 'paymentVoid') return record.paymentDate;
  return ('billDate' in record ? record.billDate : null) ?? record.date;
}

/** Returns the ids of cancelled bills, of the returns on them, and of voided payments. */
export function findRevokedIds(records: readonly ImmutableRecord[]): Set<string> {
  const revokedIds = new Set<string>();
  for (const record of records) {
    if (record.type === 'billCancellation') revokedIds.add(record.billId);
    if (record.type === 'paymentVoid') revokedIds.add(record.paymentId);
  }
  for (const record of records) {
    if (record.type === 'salesReturn' && revokedIds.has(record.billId)) revokedIds.add(record.id);
  }
  return revokedIds;
}
