import type { CalendarDate } from '~/shared/lib';
import { readList, type DatabaseReader } from '~/shared/storage/core';
import { batchDateIndex } from '../model/stockTables';

/** Returns the dates on which the batch's stock changed, oldest first. */
export async function readBatchDates(
  reader: DatabaseReader,
  batchId: string
): Promise<CalendarDate[]> {
  return [...(await readList(reader, batchDateIndex, batchId))].sort();
}
