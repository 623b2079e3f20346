import { groupItems, type CalendarDate } from '~/shared/lib';

import { defineIndex, defineTable } from './definitions';
import { findRevokedIds, getTargetDate, type ImmutableRecord } from './records';
import type { Transaction } from './Transaction';

/**
 * Immutable records by day. A record is listed under its own date and under its target date, so
 * one list holds a bill together with its payments, cancellation, returns and refunds.
 */
export const dayIndex = defineIndex<ImmutableRecord>('day');

/** The keys of `dayIndex`. */
export const dateTable = defineTable<CalendarDate>('date');

/** `record` starts to count in sums (`sign` 1) or stops, having been revoked (`sign` -1). */
export interface RecordEffect {
  record: ImmutableRecord;
  sign: 1 | -1;
}

export interface HistoryChange {
  addedRecords: ImmutableRecord[];
  effects: RecordEffect[];
}

/** Adds the `records` that are not stored yet. The sum of effects is independent of their order. */
export async function addToHistory(
  transaction: Transaction,
  records: ImmutableRecord[]
): Promise<HistoryChange> {
  const change: HistoryChange = { addedRecords: [], effects: [] };
  const recordsByDate = groupItems(records, getTargetDate);
  for (const [date, storedRecords] of await transaction.readLists(dayIndex, recordsByDate.keys())) {
    const newRecords = omitStoredRecords(recordsByDate.get(date) ?? [], storedRecords);
    if (newRecords.length === 0) continue;
    const dayRecords = storedRecords.concat(newRecords);
    transaction.setList(dayIndex, date, dayRecords);
    const revokedIds = findRevokedIds(dayRecords);
    for (const record of findNewlyRevokedRecords(storedRecords, revokedIds)) {
      if (getTargetDate(record) === date) change.effects.push({ record, sign: -1 });
    }
    for (const record of newRecords) {
      change.addedRecords.push(record);
      if (!revokedIds.has(record.id)) change.effects.push({ record, sign: 1 });
    }
  }

  const laterRecords = change.addedRecords.filter(
    (record) => getTargetDate(record) !== record.date
  );
  const laterRecordsByDate = groupItems(laterRecords, (record) => record.date);
  await transaction.appendItems(dayIndex, laterRecordsByDate);
  for (const date of [...recordsByDate.keys(), ...laterRecordsByDate.keys()]) {
    if (!transaction.getRow(dateTable, date)) transaction.setRow(dateTable, date, date);
  }
  return change;
}

function omitStoredRecords(
  records: ImmutableRecord[],
  storedRecords: readonly ImmutableRecord[]
): ImmutableRecord[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { id } of storedRecords) recordsById.delete(id);
  return Array.from(recordsById.values());
}

function findNewlyRevokedRecords(
  storedRecords: readonly ImmutableRecord[],
  revokedIds: Set<string>
): ImmutableRecord[] {
  if (revokedIds.size === 0) return [];
  const previousIds = findRevokedIds(storedRecords);
  return storedRecords.filter(({ id }) => revokedIds.has(id) && !previousIds.has(id));
}
