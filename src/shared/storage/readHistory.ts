import { isDateInRange, yieldToEventLoop, type CalendarDate, type DateRange } from '~/shared/lib';

import { readList, type DatabaseReader } from './definitions';
import { dateTable, dayIndex } from './history';
import { filterRecordsByType, findRevokedIds, type ImmutableRecord } from './records';
import type { ShopStore } from './ShopStore';

/** A scan yields to the UI after this many records. */
const RECORDS_PER_YIELD = 500;

export interface HistoryDay {
  date: CalendarDate;
  /** The records dated `date`, in no defined order, revoked ones included. */
  records: ImmutableRecord[];
  /** The ids in `records` of cancelled bills, returns on cancelled bills and voided payments. */
  revokedIds: Set<string>;
}

export interface ScanOptions {
  signal?: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

/** Returns the dates that have records, oldest first. */
export function listHistoryDates(store: ShopStore, range?: DateRange): CalendarDate[] {
  const dates = store.getTable(dateTable).list();
  return dates.filter((date) => !range || isDateInRange(date, range)).sort();
}

export async function readHistoryDay(
  reader: DatabaseReader,
  date: CalendarDate
): Promise<HistoryDay> {
  const storedRecords = await readList(reader, dayIndex, date);
  const records = storedRecords.filter((record) => record.date === date);
  // The cancellation that revokes a return is listed under the date of the return's bill.
  const billDates = new Set(
    filterRecordsByType(records, 'salesReturn').map(({ billDate }) => billDate)
  );
  const billDays = await reader.readLists(dayIndex, billDates);
  const revokedIds = findRevokedIds(storedRecords.concat(...billDays.values()));
  return { date, records, revokedIds };
}

/** Visits `dates` in order with flat memory use. Throws when `signal` is aborted. */
export async function scanHistory(
  reader: DatabaseReader,
  dates: readonly CalendarDate[],
  visitDay: (day: HistoryDay) => void | Promise<void>,
  { signal, onProgress }: ScanOptions = {}
): Promise<void> {
  let recordCount = 0;
  for (const [index, date] of dates.entries()) {
    if (signal?.aborted) throw new Error(`History scan aborted before date ${date}`);
    const day = await readHistoryDay(reader, date);
    await visitDay(day);
    recordCount += day.records.length;
    if (recordCount < RECORDS_PER_YIELD) continue;
    recordCount = 0;
    onProgress?.(index + 1, dates.length);
    await yieldToEventLoop();
  }
}

/** Returns the bill or payment `id` of `date`, followed by every record that refers to it. */
export async function readRelatedRecords(
  reader: DatabaseReader,
  { id, date }: { id: string; date: CalendarDate }
): Promise<ImmutableRecord[]> {
  const records = await readList(reader, dayIndex, date);
  const isReference = (record: ImmutableRecord) =>
    ('billId' in record && record.billId === id) ||
    ('paymentId' in record && record.paymentId === id);
  return [...records.filter((record) => record.id === id), ...records.filter(isReference)];
}
